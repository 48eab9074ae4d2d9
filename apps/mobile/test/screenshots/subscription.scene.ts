import { DAY_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import {
  cancelSubscription,
  openPaywall,
  refreshSubscription,
  setStoreBehavior,
  startTrial,
  subscribeAsAnotherAccount,
} from '../support/browser/billing';
import { getRow, openSettings } from '../support/browser/settings';

test('paywall', async ({ couple: { alice } }) => {
  await setStoreBehavior(alice, 'unresponsive');
  await openPaywall(alice);
  await alice.capture('paywall-loading');

  await setStoreBehavior(alice, 'unavailable');
  await alice.capture('paywall-store-unavailable');

  await setStoreBehavior(alice, 'purchased');
  await alice.getButton('common.retry').click();
  await alice.capture('paywall-trial');

  await alice.setOffline(true);
  await alice.capture('paywall-offline');
  await alice.setOffline(false);

  await setStoreBehavior(alice, 'unresponsive');
  await alice.getButton('subscription.restore').click();
  await alice.capture('paywall-restoring');

  await setStoreBehavior(alice, 'purchased');
  await alice.capture('paywall-nothing-to-restore');

  await setStoreBehavior(alice, 'unresponsive');
  await alice.getButton('subscription.startTrial').click();
  await alice.capture('paywall-purchasing');

  await setStoreBehavior(alice, 'failed');
  await alice.capture('paywall-failed');

  await setStoreBehavior(alice, 'pending');
  await alice.getButton('subscription.startTrial').click();
  await alice.capture('paywall-pending');
});

test('purchase of another account', async ({ createPhone }) => {
  const [alice, bob] = await Promise.all([
    createPhone('Alice'),
    createPhone('Maximiliane Featherstonehaugh-Okonkwo'),
  ]);
  await subscribeAsAnotherAccount(alice);
  await Promise.all([alice.signIn(), bob.signIn()]);
  await alice.pairWith(bob);
  await openPaywall(alice);
  await alice.getButton('subscription.restore').click();
  await expect(alice.getText('subscription.outcomes.otherAccount')).toBeVisible();
  await alice.capture('paywall-other-account');
});

test('status', async ({ couple: { alice }, advanceClocks }) => {
  await startTrial(alice);
  await openSettings(alice, 'subscription.title');
  await alice.capture('status-trial');

  await advanceClocks(31 * DAY_MS);
  await refreshSubscription(alice);
  await alice.capture('status-active');

  await cancelSubscription(alice);
  await alice.capture('status-cancelled');

  await alice.getButton('subscription.manage').click();
  await advanceClocks(31 * DAY_MS);
  await refreshSubscription(alice);
  await alice.capture('status-expired');

  await getRow(alice, 'subscription.title').click();
  await alice.capture('paywall-no-trial');

  await alice.page.route('/subscription', (route) => route.abort());
  await alice.getButton('subscription.subscribe').click();
  await expect(alice.getText('subscription.outcomes.unverified')).toBeVisible();
  await alice.capture('paywall-unverified');

  await alice.page.unrouteAll();
  await refreshSubscription(alice);
  await expect(alice.getText('subscription.outcomes.unlocked')).toBeVisible();
  await alice.capture('unlocked');
});
