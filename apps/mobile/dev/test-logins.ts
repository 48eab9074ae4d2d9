import { v4 as generateUuid } from 'uuid';
import type { ChatServices, Services, SessionServices } from '../src/services';
import { DevApi } from './dev-api';
import { waitForState } from './wait-for-state';

export interface TestLogin {
  name: string;
  email: string;
}

/** Returns a login whose address has no account yet. */
export function createTestLogin(name: string): TestLogin {
  const mailboxName =
    name
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 20) || 'user';
  return { name, email: `${mailboxName}.${generateUuid().slice(0, 8)}@example.com` };
}

export function getSession(services: Services): SessionServices {
  const session = services.session.getState();
  if (!session) throw new Error('session is unavailable: the phone is signed out');
  return session;
}

export function getChat(services: Services): ChatServices {
  const chat = getSession(services).chat.getState();
  if (!chat) throw new Error('chat is unavailable: the phone is not paired');
  return chat;
}

export function waitForSession(services: Services): Promise<SessionServices> {
  return waitForState(services.session, (session) => session);
}

export async function waitForChat(services: Services): Promise<ChatServices> {
  const session = await waitForSession(services);
  const chat = await waitForState(session.chat, (chatServices) => chatServices);
  await waitForState(chat.timeline.store, (timeline) => timeline.isLoaded);
  return chat;
}

/** Resolves when the partner's encrypted name has arrived. */
export async function waitForPartner(services: Services): Promise<void> {
  const chat = await waitForChat(services);
  await waitForState(chat.conversation.store, (record) => record.partnerProfile?.name);
}

/** Signs in with the code from the dev inbox, and resolves when the device key is uploaded. */
export async function signIn(services: Services, email: string): Promise<void> {
  await services.account.requestCode(email, 'en');
  const code = await new DevApi(services.platform.config.apiUrl).fetchSignInCode(email);
  await services.account.verifyCode(email, code);

  const session = await waitForSession(services);
  await waitForState(session.pairing.store, (pairing) => pairing.status !== 'loading');
}
