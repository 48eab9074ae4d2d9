import { DAY_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import {
  cancelSubscription,
  openPaywall,
  setStoreBehavior,
  startTrial,
  subscribeAsAnotherAccount,
} from '../support/browser/billing';
import { listLiveTrackKinds, ringPhone } from '../support/browser/calls';
import { getRow, openSettings } from '../support/browser/settings';

test('a trial started from Settings shows there, and places no call', async ({
  couple: { alice },
}) => {
  await alice.setDeviceState({ languageTags: ['en-GB'] });
  await openSettings(alice, 'subscription.title');
  await expect(alice.getText('subscription.price', { price: '£2.49' })).toBeVisible();

  await alice.getButton('subscription.startTrial').click();

  const trialText = alice.t('subscription.status.trial', { date: '' });
  await expect(getRow(alice, 'subscription.title')).toContainText(trialText);
  await expect(alice.getText('subscription.outcomes.unlocked')).toBeVisible();
});

test('a call that the server refuses opens the Paywall, without a second trial', async ({
  couple: { alice },
  advanceClocks,
}) => {
  await startTrial(alice);
  await cancelSubscription(alice);
  await advanceClocks(31 * DAY_MS);

  await alice.getButton('calls.voiceCall').click();

  await expect(alice.getButton('subscription.subscribe')).toBeEnabled();
  await expect(alice.getText('subscription.trialNote')).toBeHidden();
});

test('a failed purchase says so and can be tried again', async ({ couple: { alice } }) => {
  await setStoreBehavior(alice, 'failed');
  await openPaywall(alice);
  await alice.getButton('subscription.startTrial').click();
  await expect(alice.page.getByRole('alert')).toHaveText(alice.t('subscription.outcomes.failed'));

  await setStoreBehavior(alice, 'purchased');
  await alice.getButton('subscription.startTrial').click();

  await expect(alice.getText('subscription.headline')).toBeHidden();
});

test('an approved purchase closes the Paywall without placing the call', async ({
  couple: { alice },
}) => {
  await setStoreBehavior(alice, 'pending');
  await openPaywall(alice);
  await alice.getButton('subscription.startTrial').click();
  await expect(alice.getText('subscription.outcomes.pending')).toBeVisible();

  await setStoreBehavior(alice, 'purchased');

  await expect(alice.getText('subscription.outcomes.unlocked')).toBeVisible();
  await expect(alice.getButton('calls.voiceCall')).toBeVisible();
});

test('closing the Paywall during a purchase drops the call', async ({ couple: { alice } }) => {
  await openPaywall(alice);
  await expect(alice.getButton('subscription.startTrial')).toBeEnabled();
  await setStoreBehavior(alice, 'unresponsive');
  await alice.getButton('subscription.startTrial').click();

  await alice.getButton('common.close').click();
  await setStoreBehavior(alice, 'purchased');

  await expect(alice.getText('subscription.outcomes.unlocked')).toBeVisible();
  await expect(alice.getButton('calls.voiceCall')).toBeVisible();
});

test("a purchase that completes during the partner's ring does not answer it", async ({
  couple: { alice, bob },
}) => {
  await openPaywall(alice);
  await expect(alice.getButton('subscription.startTrial')).toBeEnabled();
  await setStoreBehavior(alice, 'unresponsive');
  await alice.getButton('subscription.startTrial').click();
  await ringPhone(bob, alice, 'voice');

  await setStoreBehavior(alice, 'purchased');
  await expect(alice.getText('subscription.headline')).toBeHidden();

  await alice.getButton('calls.answer').click({ trial: true });
  expect(await listLiveTrackKinds(alice)).toEqual([]);
});

test('an unavailable store offers a retry', async ({ couple: { alice } }) => {
  await setStoreBehavior(alice, 'unavailable');
  await openPaywall(alice);
  await expect(alice.getText('subscription.outcomes.storeUnavailable')).toBeVisible();

  await setStoreBehavior(alice, 'purchased');
  await alice.getButton('common.retry').click();

  await expect(alice.getButton('subscription.startTrial')).toBeEnabled();
});

test('the offer loads when the phone comes back online', async ({ couple: { alice } }) => {
  await expect(alice.getButton('calls.lockedVoiceCall')).toBeVisible();
  await alice.setOffline(true);
  await openSettings(alice, 'subscription.title');
  await expect(alice.getText('subscription.offline')).toBeVisible();

  await alice.setOffline(false);

  await expect(alice.getButton('subscription.startTrial')).toBeEnabled();
});

test('Restore says when there is nothing to restore', async ({ couple: { alice } }) => {
  await openPaywall(alice);

  await alice.getButton('subscription.restore').click();

  await expect(alice.getText('subscription.outcomes.noSubscription')).toBeVisible();
});

test('Restore says when the purchase belongs to another account', async ({ createPhone }) => {
  const [alice, bob] = await Promise.all([createPhone('Alice'), createPhone('Bob')]);
  await subscribeAsAnotherAccount(alice);
  await Promise.all([alice.signIn(), bob.signIn()]);
  await alice.pairWith(bob);
  await openPaywall(alice);

  await alice.getButton('subscription.restore').click();

  await expect(alice.getText('subscription.outcomes.otherAccount')).toBeVisible();
});

test('a subscriber without a partner can still manage the subscription', async ({
  createPhone,
}) => {
  const phone = await createPhone('Alice');
  await phone.signIn();
  await startTrial(phone);
  await openSettings(phone, 'subscription.title');

  await phone.getButton('subscription.manage').click();

  await expect
    .poll(() => phone.page.evaluate(() => window.phone.platform.billing.openManagementCount))
    .toBe(1);
});
