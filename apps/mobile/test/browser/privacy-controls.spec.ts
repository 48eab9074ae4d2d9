import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { getMessage, openMessageSheet } from '../support/browser/chat';
import { getMessages, selectChatMenuItem, sendUntilVisible } from '../support/browser/screens';

async function sendUntilRead(phone, text) {
  await sendUntilVisible(phone, text);
  await expect(getMessage(phone, text).getByTestId('tick-read')).toBeVisible();
}

async function readSafetyCode(phone) {
  await selectChatMenuItem(phone, 'chat.menu.safetyCode');
  return (await phone.page.getByTestId('safety-code').textContent()).replace(/\s/g, '');
}

test('acceptance 5: a message unsent after 90 s disappears on both phones', async ({
  couple: { alice, bob },
  advanceClocks,
}) => {
  await sendUntilRead(alice, 'The surprise is on Saturday');
  await advanceClocks(90 * SECOND_MS);

  await openMessageSheet(alice, 'surprise');
  await alice.page.getByTestId('action-unsend').click();

  for (const phone of [alice, bob]) {
    await expect(phone.getText('chat.removed')).toBeVisible();
    await expect(getMessage(phone, 'surprise')).toHaveCount(0);
  }
});

test('acceptance 6: three minutes after sending, Unsend is absent', async ({
  couple: { alice },
  advanceClocks,
}) => {
  await sendUntilRead(alice, 'Too late');
  await advanceClocks(3 * MINUTE_MS);

  await openMessageSheet(alice, 'Too late');

  await expect(alice.getButton('chat.actions.deleteForMe')).toBeVisible();
  await expect(alice.page.getByTestId('action-unsend')).toHaveCount(0);
});

test('acceptance 7: with a 30 s timer, a message is gone on both phones 30 s after it is read', async ({
  couple: { alice, bob },
  advanceClocks,
}) => {
  await selectChatMenuItem(alice, 'chat.menu.timer');
  await alice.getByRole('radio', 'format.seconds', { count: 30 }).click();
  await expect(bob.page.getByTestId('system-line')).toBeVisible();
  await sendUntilRead(alice, 'The door code is 4711');
  await expect(getMessage(bob, '4711').getByTestId('message-timer')).toBeVisible();

  await advanceClocks(30 * SECOND_MS);

  await expect(getMessages(alice)).toHaveCount(0);
  await expect(getMessages(bob)).toHaveCount(0);
});

test('acceptance 10: both phones show one safety code, and marking it verifies the badge', async ({
  couple: { alice, bob },
}) => {
  const aliceCode = await readSafetyCode(alice);
  expect(aliceCode).toMatch(/^\d{60}$/);
  expect(await readSafetyCode(bob)).toBe(aliceCode);

  await alice.getButton('safety.mark').click();
  await alice.getButton('common.back').click();

  await expect(alice.page.getByTestId('badge-verified')).toBeVisible();
});
