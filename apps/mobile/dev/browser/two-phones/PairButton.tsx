import { type ReactElement, useActionState } from 'react';
import type { PhoneControl } from '../phone-control';
import { pairTestLogins } from './pair-test-logins';

interface PairButtonProps {
  firstPhone: PhoneControl | null;
  secondPhone: PhoneControl | null;
}

export function PairButton({ firstPhone, secondPhone }: PairButtonProps): ReactElement {
  async function pairPhones(): Promise<string | null> {
    try {
      if (firstPhone && secondPhone) await pairTestLogins(firstPhone, secondPhone);
      return null;
    } catch (error) {
      return `Pairing failed. Check the terminal, then try again. ${String(error)}`;
    }
  }
  const [errorText, submitAction, isPending] = useActionState(pairPhones, null);

  return (
    <form action={submitAction}>
      <button className="primary-button" disabled={isPending || !firstPhone || !secondPhone}>
        {isPending ? 'Pairing…' : 'Pair two test logins'}
      </button>
      {errorText && <p role="alert">{errorText}</p>}
    </form>
  );
}
