import { EDIT_WINDOW_MS, UNSEND_WINDOW_MS } from '../../src/messaging/message-rules';
import { expect, test, type TestPhone } from '../support/browser';
import {
  getComposer,
  getMessage,
  openMessageSheet,
  sendFromComposer,
} from '../support/browser/chat';

async function swipeMessage(phone: TestPhone, text: string, distance: number) {
  const bubble = getMessage(phone, text).getByText(text);
  await bubble.hover({ position: { x: 4, y: 8 } });
  const { x = 0, y = 0 } = (await bubble.boundingBox()) ?? {};
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + distance, y + 8, { steps: 12 });
  await phone.page.mouse.up();
}

test('a swipe replies, and the partner sees the quote', async ({ couple: { alice, bob } }) => {
  await alice.sendText('Dinner at eight?');

  await swipeMessage(bob, 'Dinner at eight?', 120);
  await expect(bob.page.getByTestId('composer-target')).toContainText('Dinner at eight?');
  await sendFromComposer(bob, 'Make it nine');

  await expect(getMessage(alice, 'Make it nine').getByTestId('message-quote')).toContainText(
    'Dinner at eight?',
  );
  await expect(bob.page.getByTestId('composer-target')).toBeHidden();
});

test('an unsent message leaves its quotes, also the one being composed', async ({
  couple: { alice, bob },
}) => {
  const id = await alice.sendText('The ring is in the drawer');
  await openMessageSheet(bob, 'The ring');
  await bob.getButton('chat.actions.reply').click();
  await alice.page.evaluate(
    (replyToId) => window.phone.chat.messages.sendText('Oops', replyToId),
    id,
  );
  await expect(getMessage(bob, 'Oops')).toContainText('The ring');

  await alice.page.evaluate((messageId) => window.phone.chat.messages.unsendMessage(messageId), id);

  await expect(getMessage(bob, 'Oops')).toContainText(bob.t('chat.removed'));
  await expect(bob.page.getByText('The ring')).toHaveCount(0);
});

test('a double tap sends a heart, and the quick row removes it', async ({
  couple: { alice, bob },
}) => {
  await alice.sendText('Miss you');

  await getMessage(bob, 'Miss you').getByText('Miss you').dblclick();
  await expect(alice.page.getByTestId('message-reactions')).toHaveText('❤️');

  await openMessageSheet(bob, 'Miss you');
  await bob.page.getByRole('checkbox', { name: '❤️', checked: true }).click();
  await expect(alice.page.getByTestId('message-reactions')).toBeHidden();
});

test('any emoji can be picked as a reaction while offline', async ({ couple: { alice, bob } }) => {
  await alice.sendText('What shall we eat?');
  await openMessageSheet(bob, 'What shall we eat?');
  await bob.setOffline(true);

  await bob.getButton('chat.reactions.more').click();
  await bob.getByRole('tab', 'chat.emoji.food').click();
  await bob.page.getByRole('button', { name: '🥑' }).click();
  await bob.setOffline(false);

  await expect(alice.page.getByTestId('message-reactions')).toHaveText('🥑');
});

test('up to three emoji are drawn large', async ({ couple: { alice, bob } }) => {
  await alice.sendText('😘😘😘');
  await alice.sendText('🎉🎉🎉🎉');

  await expect(getMessage(bob, '🎉')).toBeVisible();
  await expect(bob.page.getByTestId('large-emoji')).toContainText('😘😘😘');
});

test('an edit reaches the partner and gives the draft back', async ({ couple: { alice, bob } }) => {
  await alice.sendText('See you on Friday');
  await getComposer(alice).fill('Also');

  await openMessageSheet(alice, 'See you on Friday');
  await alice.getButton('chat.actions.edit').click();
  await expect(getComposer(alice)).toHaveValue('See you on Friday');
  await getComposer(alice).fill('See you on Saturday');
  await alice.getButton('common.save').click();

  await expect(getMessage(bob, 'See you on Saturday')).toContainText(bob.t('chat.edited'));
  await expect(getComposer(alice)).toHaveValue('Also');
});

test('an edit that is saved too late is refused and keeps its text', async ({
  couple: { alice },
  advanceClocks,
}) => {
  await alice.sendText('See you on Friday');
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();
  await openMessageSheet(alice, 'See you on Friday');
  await alice.getButton('chat.actions.edit').click();
  await getComposer(alice).fill('See you on Saturday');

  await advanceClocks(EDIT_WINDOW_MS);
  await alice.getButton('common.save').click();

  await expect(alice.page.getByRole('alert')).toHaveText(alice.t('chat.editExpired'));
  await expect(getComposer(alice)).toHaveValue('See you on Saturday');
});

test('a refused unsend is reported until the user dismisses it', async ({
  couple: { alice },
  advanceClocks,
}) => {
  await alice.sendText('Wrong chat');
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();
  await alice.setOffline(true);
  await openMessageSheet(alice, 'Wrong chat');
  await alice.page.getByTestId('action-unsend').click();
  await expect(alice.getText('chat.removed')).toBeVisible();

  await advanceClocks(UNSEND_WINDOW_MS);
  await alice.setOffline(false);

  const sheet = alice.getByRole('dialog', 'chat.unsendRefusedTitle');
  await expect(sheet).toBeVisible();
  await alice.launch();
  await sheet.getByText(alice.t('common.close')).click();
  await expect(sheet).toBeHidden();
});

test('a message that cannot be saved stays in the composer', async ({ couple: { alice } }) => {
  await alice.page.evaluate(() => {
    window.phone.chat.messages.sendText = () => Promise.reject(new Error('database is full'));
  });

  await sendFromComposer(alice, 'A long letter');

  await expect(alice.page.getByRole('alert')).toHaveText(alice.t('chat.saveFailed'));
  await expect(getComposer(alice)).toHaveValue('A long letter');
});
