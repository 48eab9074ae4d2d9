import { createTestLogin } from '../../test-logins';
import type { PhoneControl } from '../phone-control';

async function signInAsNewAccount(phone: PhoneControl, name: string): Promise<void> {
  phone.device.setState({ isOffline: false, isLocked: false });
  await phone.services.account.signOut({ eraseData: false });
  await phone.signIn(createTestLogin(name));
}

/** Signs both phones in to new accounts and pairs them. Earlier accounts keep their data. */
export async function pairTestLogins(first: PhoneControl, second: PhoneControl): Promise<void> {
  await Promise.all([signInAsNewAccount(first, 'Alice'), signInAsNewAccount(second, 'Bob')]);
  const { code } = await first.session.pairing.createCode();
  await second.session.pairing.joinPair(code);
  await Promise.all([first.waitForPartner(), second.waitForPartner()]);
}
