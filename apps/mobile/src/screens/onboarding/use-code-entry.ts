import { useState } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { useAsyncAction, useServices } from '../../hooks';

interface CodeEntryOptions {
  length: number;
  normalizeCode: (input: string) => string;
  /** Returns the text for a complete code that need not be sent to be refused, else null. */
  validateCode?: (code: string) => string | null;
  submitCode: (code: string) => Promise<void>;
}

export interface CodeEntry {
  inputProps: {
    length: number;
    value: string;
    errorText: string | null;
    onChangeText: (text: string) => void;
  };
  isPending: boolean;
  /** True for a complete code that has not been refused as wrong or expired. */
  canSubmit: boolean;
  submitCode: () => void;
}

/** The state of a code field that submits itself when it is complete. */
export function useCodeEntry({
  length,
  normalizeCode,
  validateCode,
  submitCode,
}: CodeEntryOptions): CodeEntry {
  const { haptics } = useServices().platform;
  const [code, setCode] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const submission = useAsyncAction('submitCode', submitCode, (_errorText, error) => {
    haptics.playEffect('error');
    setIsRefused(
      hasErrorCode(
        error,
        'code_incorrect',
        'code_expired',
        'too_many_attempts',
        'code_unknown',
        'own_code',
        'partner_already_paired',
      ),
    );
  });
  const isComplete = code.length === length;
  const validationText = isComplete ? validateCode?.(code) : null;
  const errorText = validationText ?? submission.errorText;

  function handleChangeText(text: string): void {
    // Typing or pasting after a failed code replaces it, so nobody has to delete it first.
    const isAppended = errorText !== null && text.length > length && text.startsWith(code);
    const nextCode = normalizeCode(isAppended ? text.slice(length) : text);
    if (submission.isPending || nextCode === code) return;
    setCode(nextCode);
    setIsRefused(false);
    submission.clearError();
    if (nextCode.length === length && !validateCode?.(nextCode)) submission.run(nextCode);
  }

  return {
    inputProps: { length, value: code, errorText, onChangeText: handleChangeText },
    isPending: submission.isPending,
    canSubmit: isComplete && !validationText && !isRefused,
    submitCode: () => submission.run(code),
  };
}
