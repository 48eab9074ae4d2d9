import { describe, expect, vi } from 'vitest';
import { createTestLogin, waitForChat } from '../../dev/test-logins';
import { test, waitForState } from '../support';
import {
  deliverText,
  getRecord,
  hasTextOnDisk,
  waitUntilSettled,
} from '../support/messaging-steps';

function getAccountState(client) {
  return client.services.account.store.getState();
}

describe('signing out', () => {
  test('keeps the history and the key for the next sign-in', async ({ couple: { alice } }) => {
    await deliverText(alice, 'hello');
    const { ownKey } = alice.chat.conversation;

    await alice.services.account.signOut({ eraseData: false });
    await alice.signIn();
    await waitForChat(alice.services);

    expect(alice.getTexts()).toEqual(['hello']);
    expect(alice.chat.conversation.ownKey).toEqual(ownKey);
  });

  test('with erasing leaves no database and no secret', async ({ couple: { alice } }) => {
    await alice.services.account.signOut({ eraseData: true });

    expect(alice.device.databaseStorage.files.size).toBe(0);
    expect(alice.device.secureStorage.items.size).toBe(0);
  });

  test('hides the conversation from the next account', async ({ couple: { alice } }) => {
    await alice.services.account.signOut({ eraseData: false });

    await alice.signIn(createTestLogin('Carol'));

    await expect.poll(() => alice.session.pairing.store.getState().status).toBe('unpaired');
  });

  test('happens with a reason after a sign-in elsewhere', async ({ couple, environment }) => {
    await environment.createSignedInClient('Alice', couple.alice.login.email);

    const expected = { status: 'signedOut', signOutReason: 'replaced' };
    await expect.poll(() => getAccountState(couple.alice)).toMatchObject(expected);
  });
});

test('a replaced phone can erase its data without signing in', async ({ couple, environment }) => {
  const { alice } = couple;
  await environment.createSignedInClient('Alice', alice.login.email);
  await waitForState(alice.services.account.store, (state) => state.signOutReason);

  await alice.services.account.eraseRejectedAccount();

  expect(alice.device.databaseStorage.files.size).toBe(0);
  expect(alice.device.secureStorage.items.size).toBe(0);
});

test('an account deletion whose response is lost still erases the phone', async ({ couple }) => {
  const { alice, bob } = couple;
  await waitUntilSettled(alice, bob);
  alice.link.dropResponses();
  const deletion = alice.services.account.deleteAccount();
  await waitForState(bob.chat.conversation.store, (record) => record.hasEnded);

  alice.link.resetConnections();

  await expect(deletion).rejects.toThrow('no response');
  await expect.poll(() => alice.device.databaseStorage.files.size).toBe(0);
});

describe('at launch', () => {
  test('a failed keychain read loses nothing', async ({ couple: { alice } }) => {
    await deliverText(alice, 'hello');
    vi.spyOn(alice.device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await alice.relaunch();
    expect(getAccountState(alice).status).toBe('storageError');

    await alice.services.account.restoreSession();
    await waitForChat(alice.services);

    expect(alice.getTexts()).toEqual(['hello']);
  });

  test('a session that outlived an uninstall is discarded', async ({ couple: { alice } }) => {
    await alice.reinstall();
    expect(getAccountState(alice).status).toBe('signedOut');
  });
});

describe('ending the pair', () => {
  test("removes the text from the leaver's database bytes", async ({ couple: { alice } }) => {
    await deliverText(alice, 'our first message');

    await alice.session.pairing.leavePair();

    expect(await hasTextOnDisk(alice, 'our first message')).toBe(false);
  });

  test.for([
    ['unpairing', (client) => client.session.pairing.leavePair()],
    ['deleting the account', (client) => client.services.account.deleteAccount()],
  ])('by %s leaves the partner a read-only history', async ([, leave], { couple }) => {
    const { alice, bob } = couple;
    await deliverText(alice, 'hello');

    await leave(alice);
    await waitForState(bob.chat.conversation.store, (record) => record.hasEnded);

    expect(bob.getTexts()).toEqual(['hello']);
    await expect(bob.chat.messages.sendText('wait')).rejects.toThrow('ended');
  });

  test('allows the same two people to pair again', async ({ couple: { alice, bob } }) => {
    await deliverText(alice, 'before');
    await alice.session.pairing.leavePair();
    await bob.session.pairing.leavePair();

    await alice.pairWith(bob);
    await deliverText(alice, 'after');

    expect(bob.getTexts()).toEqual(['after']);
  });

  test('keeps queued text from a later partner', async ({
    couple: { alice, bob },
    environment,
  }) => {
    alice.setOffline(true);
    await alice.chat.messages.sendText('for Bob');
    await bob.session.pairing.leavePair();
    alice.setOffline(false);
    await expect.poll(() => getRecord(alice).hasEnded).toBe(true);
    await alice.session.pairing.leavePair();
    const carol = await environment.createSignedInClient('Carol');

    await alice.pairWith(carol);
    await waitUntilSettled(alice, carol);

    expect(carol.getMessages()).toEqual([]);
  });
});
