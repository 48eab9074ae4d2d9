import { type ReactElement, useEffect, useState } from 'react';
import { DevApi, type SignInEmail } from '../../dev-api';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_EMAIL_COUNT = 3;

/** Returns the newest sign-in e-mails, or null while the server does not answer. */
function useSignInEmails(): SignInEmail[] | null {
  const [emails, setEmails] = useState<SignInEmail[] | null>([]);
  useEffect(() => {
    const api = new DevApi(location.origin);
    const interval = setInterval(() => {
      api.fetchSignInEmails().then(setEmails, () => setEmails(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return emails;
}

export function DevInbox(): ReactElement {
  const emails = useSignInEmails();
  return (
    <section className="inbox" aria-label="Dev inbox" aria-live="polite">
      <h2>Dev inbox</h2>
      {emails === null && <p role="alert">The server does not answer. Check the terminal.</p>}
      {emails?.length === 0 && <p>Sign-in codes appear here. No e-mail leaves this computer.</p>}
      {emails?.slice(0, VISIBLE_EMAIL_COUNT).map(({ email, code }) => (
        <button
          key={email + code}
          title="Copy the code"
          onClick={() => void navigator.clipboard.writeText(code)}
        >
          <span>{email}</span>
          <code>{code}</code>
        </button>
      ))}
    </section>
  );
}
