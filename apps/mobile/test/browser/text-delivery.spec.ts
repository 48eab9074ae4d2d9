import { expect, test } from '../support/browser';
import { getMessage } from '../support/browser/chat';
import { getMessages, readMessageTexts, sendUntilVisible } from '../support/browser/screens';

test('acceptance 3: the server holds only ciphertext, and the tick turns to read', async ({
  couple: { alice, bob },
  server,
}) => {
  await bob.setDeviceState({ appStatus: 'background' });
  await sendUntilVisible(alice, 'hello');
  await expect(getMessage(alice, 'hello').getByTestId(/^tick-(sent|delivered)$/)).toBeVisible();

  const { envelopes } = await server.fetchStoredData(await alice.getPairId());
  const messageRows = envelopes.filter(({ kind }) => kind === 'message');
  expect(messageRows).toHaveLength(1);
  expect(JSON.stringify(messageRows)).not.toContain('hello');
  expect(atob(messageRows[0].ciphertext)).not.toContain('hello');

  await bob.setDeviceState({ appStatus: 'active' });
  await expect(getMessage(bob, 'hello')).toBeVisible();
  await expect(getMessage(alice, 'hello').getByTestId('tick-read')).toBeVisible();
});

test('acceptance 11: two messages sent offline arrive in order after reconnecting', async ({
  couple: { alice, bob },
}) => {
  await alice.setOffline(true);
  await expect(alice.getText('common.waitingForNetwork')).toBeVisible();
  await sendUntilVisible(alice, 'first');
  await sendUntilVisible(alice, 'second');
  await expect(alice.page.getByTestId('tick-queued')).toHaveCount(2);
  await expect(getMessages(bob)).toHaveCount(0);

  await alice.setOffline(false);

  await expect
    .poll(() => readMessageTexts(bob))
    .toEqual([expect.stringContaining('first'), expect.stringContaining('second')]);
  await expect(alice.getText('common.waitingForNetwork')).toBeHidden();
});

test('a message queued offline is sent after a relaunch', async ({ couple: { alice, bob } }) => {
  await alice.setOffline(true);
  await sendUntilVisible(alice, 'from the tunnel');

  await alice.launch();
  await alice.setOffline(false);

  await expect(getMessage(bob, 'from the tunnel')).toHaveCount(1);
});
