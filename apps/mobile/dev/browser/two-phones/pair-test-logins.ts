import { createTestLogin } from '../../test-logins';
import type { PhoneControl } from '../phone-control';

async function signInAsNewAccount(phone: PhoneControl, name: string): Promise<void> {
  phone.device.setState({ isOffline: false, isLocked: false });
  phone.platform.permissions.setStatus('notifications', 'granted');
  await phone.services.account.signOut({ eraseData: false });
  await phone.signIn(createTestLogin(name).email);
}

/** Signs both phones in to new accounts and pairs them. Earlier accounts keep their data. */
export async function pairTestLogins(first: PhoneControl, second: PhoneControl): Promise<void> {
  await Promise.all([signInAsNewAccount(first, 'Alice'), signInAsNewAccount(second, 'Bob')]);
  // Names come last: with a name, the pairing screen opens and replaces this code with its own.
  const { code } = await first.session.pairing.createCode();
  await second.session.pairing.joinPair(code);
  await Promise.all([first.exchangeNames('Alice'), second.exchangeNames('Bob')]);
}
