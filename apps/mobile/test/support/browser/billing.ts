import { expect } from '@playwright/test';
import type { StoreBehavior } from '../../../dev/stand-ins/fake-billing';
import { createTestLogin } from '../../../dev/test-logins';
import type { TestPhone } from './test-phone';

export async function setStoreBehavior(phone: TestPhone, behavior: StoreBehavior): Promise<void> {
  await phone.page.evaluate((value) => window.phone.platform.billing.setBehavior(value), behavior);
}

export async function openPaywall(phone: TestPhone): Promise<void> {
  await phone.getButton('calls.lockedVoiceCall').click();
}

/** Subscribes through the services, without the Paywall. */
export async function startTrial({ page }: TestPhone): Promise<void> {
  expect(await page.evaluate(() => window.phone.session.subscription.purchase())).toBe('unlocked');
}

/** Cancels in the store, and returns to the app. */
export async function cancelSubscription(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(async () => {
    await window.phone.platform.billing.cancelSubscription();
    await window.phone.session.subscription.openManagement();
  });
}

export async function refreshSubscription(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(() => window.phone.session.subscription.refresh());
}

/** Leaves the signed-out `phone` with a store subscription that another account bought. */
export async function subscribeAsAnotherAccount(phone: TestPhone): Promise<void> {
  await phone.page.evaluate((email) => window.phone.signIn(email), createTestLogin('Carol').email);
  await startTrial(phone);
  await phone.page.evaluate(() => window.phone.services.account.signOut({ eraseData: true }));
}
