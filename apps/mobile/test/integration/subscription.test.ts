import { describe, expect, vi } from 'vitest';
import { createTestLogin } from '../../dev/test-logins';
import { DAY_MS } from '../../src/utils/time';
import { test as baseTest, type TestClient, waitForState } from '../support';

const test = baseTest.extend<{ alice: TestClient }>({
  alice: async ({ environment }, provide) => {
    const client = await environment.createSignedInClient('Alice');
    await client.session.subscription.refresh();
    await provide(client);
  },
});

function getState(client: TestClient) {
  return client.session.subscription.store.getState();
}

function getStatus(client: TestClient) {
  return getState(client).entitlement?.status;
}

/** Cuts the network between the store's payment and the server's verification. */
function goOfflineDuringPayment(client: TestClient) {
  const { billing } = client.device;
  const purchase = billing.purchase.bind(billing);
  vi.spyOn(billing, 'purchase').mockImplementation((accountId) => {
    client.setOffline(true);
    return purchase(accountId);
  });
}

describe('purchase', () => {
  test('a new account cannot place calls', ({ alice }) => {
    expect(getState(alice)).toMatchObject({
      entitlement: { status: 'none' },
      canPlaceCalls: false,
    });
  });

  test('the first purchase starts the trial', async ({ alice }) => {
    expect(await alice.session.subscription.purchase()).toBe('unlocked');
    expect(getState(alice)).toMatchObject({
      entitlement: { status: 'trial' },
      canPlaceCalls: true,
    });
  });

  test.for(['cancelled', 'failed', 'pending'] as const)(
    'a %s purchase unlocks nothing',
    async (behavior, { alice }) => {
      await alice.device.billing.setBehavior(behavior);

      expect(await alice.session.subscription.purchase()).toBe(behavior);
      expect(getState(alice).canPlaceCalls).toBe(false);
    },
  );

  test('a pending purchase unlocks calls when it is approved', async ({ alice }) => {
    await alice.device.billing.setBehavior('pending');
    await alice.session.subscription.purchase();

    await alice.device.billing.setBehavior('purchased');

    await expect.poll(() => getStatus(alice)).toBe('trial');
  });

  test('a purchase that the store does not confirm unlocks nothing', async ({ alice }) => {
    const proof = { store: 'google', token: 'unknown' } as const;
    vi.spyOn(alice.device.billing, 'purchase').mockResolvedValue({ status: 'purchased', proof });

    expect(await alice.session.subscription.purchase()).toBe('failed');
    expect(getState(alice).canPlaceCalls).toBe(false);
  });

  test('a purchase is finished only after the server has accepted it', async ({ alice }) => {
    goOfflineDuringPayment(alice);
    expect(await alice.session.subscription.purchase()).toBe('unverified');
    expect(alice.device.billing.finishedTokens.size).toBe(0);

    alice.setOffline(false);

    await expect.poll(() => alice.device.billing.finishedTokens.size).toBe(1);
    expect(getStatus(alice)).toBe('trial');
  });

  test('an unverified purchase survives a kill of the app', async ({ alice }) => {
    goOfflineDuringPayment(alice);
    await alice.session.subscription.purchase();

    await alice.relaunch();
    alice.setOffline(false);

    await expect.poll(() => getStatus(alice)).toBe('trial');
  });

  test('a failure to finish a purchase is made up for at the next refresh', async ({ alice }) => {
    vi.spyOn(alice.device.billing, 'finishPurchase').mockRejectedValueOnce(new Error('No store'));
    await alice.session.subscription.purchase();

    await alice.session.subscription.refresh();

    expect(alice.device.billing.finishedTokens.size).toBe(1);
  });
});

describe('restore', () => {
  test('finds nothing before a purchase', async ({ alice }) => {
    expect(await alice.session.subscription.restore()).toBe('noSubscription');
  });

  test('reports an unavailable store', async ({ alice }) => {
    await alice.device.billing.setBehavior('unavailable');

    expect(await alice.session.subscription.restore()).toBe('storeUnavailable');
  });

  test.for(['restore', 'purchase'] as const)(
    '%s refuses the subscription of another account on the same phone',
    async (action, { alice }) => {
      await alice.session.subscription.purchase();
      await alice.services.account.signOut({ eraseData: false });
      await alice.signIn(createTestLogin('Carol'));

      expect(await alice.session.subscription[action]()).toBe('otherAccount');
    },
  );

  test('moves the subscription of a deleted account to the new one', async ({ alice }) => {
    await alice.session.subscription.purchase();
    await alice.services.account.deleteAccount();
    await alice.signIn(createTestLogin('Alice'));

    expect(await alice.session.subscription.restore()).toBe('unlocked');
  });
});

describe('entitlement', () => {
  test('follows the account to a phone with another store', async ({ alice, environment }) => {
    await alice.session.subscription.purchase();

    const newPhone = await environment.createSignedInClient('Alice', alice.login.email);

    await expect.poll(() => getStatus(newPhone)).toBe('trial');
  });

  test('does not lock a subscriber who launches the app offline', async ({ alice }) => {
    await alice.session.subscription.purchase();
    alice.setOffline(true);

    await alice.relaunch();

    expect(getState(alice).canPlaceCalls).toBe(true);
  });

  test('shows a cancellation on return from the store', async ({ alice }) => {
    await alice.session.subscription.purchase();
    await alice.session.subscription.openManagement();
    alice.setAppStatus('background');
    await waitForState(alice.session.socket.store, () => !alice.session.socket.isConnected);

    await alice.device.billing.cancelSubscription();
    alice.setAppStatus('active');

    await expect.poll(() => getState(alice).entitlement?.willRenew).toBe(false);
  });

  test('renews after the trial', async ({ alice, environment }) => {
    await alice.session.subscription.purchase();

    await environment.advanceClocks(31 * DAY_MS);
    await alice.relaunch();

    await expect.poll(() => getStatus(alice)).toBe('active');
  });

  test('expires after a cancellation', async ({ alice, environment }) => {
    await alice.session.subscription.purchase();
    await alice.device.billing.cancelSubscription();

    await environment.advanceClocks(31 * DAY_MS);
    await alice.relaunch();

    await expect.poll(() => getStatus(alice)).toBe('expired');
  });
});
