import type { Locator } from '@playwright/test';
import type { TestPhone } from './test-phone';

/** Locks the phone once it can receive pushes. */
export async function lockPhone(phone: TestPhone): Promise<void> {
  await phone.page.waitForFunction(() => window.phone.platform.push.store.getState().isConnected);
  await phone.setDeviceState({ isLocked: true });
}

export function getNotifications(phone: TestPhone): Locator {
  return phone.page.getByLabel('Lock screen').getByRole('button', { name: 'Twonook' });
}

export async function leaveAndReopenApp(phone: TestPhone): Promise<void> {
  await phone.setDeviceState({ appStatus: 'background' });
  await phone.setDeviceState({ appStatus: 'active' });
}

/** Returns a phone that has just paired with Bob and has not been asked for notifications. */
export async function createUnaskedPhone(
  createPhone: (name: string) => Promise<TestPhone>,
): Promise<TestPhone> {
  const [alice, bob] = await Promise.all([createPhone('Alice'), createPhone('Bob')]);
  await alice.setPermission('notifications', 'requestable');
  await Promise.all([alice.signIn(), bob.signIn()]);
  await alice.pairWith(bob);
  return alice;
}
