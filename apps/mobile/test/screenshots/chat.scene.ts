import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/utils/time';
import { expect, test, type TestPhone } from '../support/browser';
import {
  getComposer,
  getMessage,
  markVerified,
  openMessageSheet,
  seedMessages,
  sendFromComposer,
} from '../support/browser/chat';

async function seedConversation(phone: TestPhone) {
  const trainId = randomUUID();
  await markVerified(phone);
  await seedMessages(phone, [
    { body: 'Sleep well, you', fromMe: 1, sentAt: Date.now() - DAY_MS },
    { body: 'The sun is going down over the bay' },
    { body: 'Wish you were here', ownReaction: '❤️' },
    { body: 'Oh, that light. Save me a spot on those rocks', fromMe: 1 },
    { body: '🥰' },
    { body: 'Train gets in at 7:10 on Friday', id: trainId },
    { body: 'I’ll be on the platform', fromMe: 1, replyToId: trainId, state: 'delivered' },
  ]);
}

test('conversation', async ({ couple: { alice, bob } }) => {
  await expect(alice.getText('chat.empty.body')).toBeVisible();
  await alice.capture('empty');

  await seedConversation(alice);
  await getComposer(alice).fill('With coffee');
  await getComposer(bob).fill('Bring');
  await expect(alice.getText('chat.typing')).toBeVisible();
  await alice.capture('conversation');

  await sendFromComposer(alice, 'The surprise is on Saturday');
  await openMessageSheet(alice, 'The surprise is on Saturday');
  await expect(alice.page.getByTestId('action-unsend')).toContainText(/\d:\d\d/);
  await alice.capture('message-sheet');
  await alice.getButton('chat.reactions.more').click();
  await expect(alice.getText('chat.emoji.smileys')).toBeVisible();
  await alice.capture('emoji-picker');
  await alice.page.getByRole('button', { name: '😉' }).click();

  await openMessageSheet(alice, 'The surprise is on Saturday');
  await alice.getButton('chat.actions.edit').click();
  await alice.capture('editing');

  await openMessageSheet(alice, 'The surprise is on Saturday');
  await alice.getButton('chat.actions.reply').click();
  await getComposer(alice).fill('I keep thinking about it. '.repeat(160));
  await alice.capture('reply-too-long');

  await openMessageSheet(alice, 'The surprise is on Saturday');
  await alice.getButton('chat.actions.deleteForMe').click();
  await alice.capture('delete');
});

test('message states', async ({ couple: { alice, bob } }) => {
  await markVerified(alice);
  await seedMessages(alice, [
    { state: 'unsent' },
    { type: 'undecryptable' },
    { type: 'unsupported' },
    { body: 'Can you sign it before noon? It’s at example.com/lease', expiresAfterSec: 86_400 },
    { body: 'أحبك كثيرًا يا حبيبتي، وأشتاق إليك في كل يوم وفي كل ساعة' },
    {
      body: 'Signed',
      fromMe: 1,
      state: 'sent',
      editedAt: 1,
      partnerReaction: '👍',
      ownReaction: '🎉',
    },
    { body: 'And the deposit is paid', fromMe: 1, state: 'failed' },
  ]);
  await bob.page.evaluate(() => window.phone.chat.messages.setTimer(86_400));
  await expect(alice.page.getByTestId('system-line')).toBeVisible();
  await alice.setOffline(true);
  await sendFromComposer(alice, 'In the tunnel, one sec');
  await expect(getMessage(alice, 'In the tunnel')).toBeInViewport();
  await alice.capture('offline');

  await alice.page.evaluate(() =>
    window.phone.chat.conversation.updateRecord({ hasRefusedUnsend: true }),
  );
  await alice.capture('unsend-refused');

  await bob.page.evaluate(() => window.phone.session.pairing.leavePair());
  await alice.setOffline(false);
  await alice.page.waitForFunction(() => window.phone.chat.conversation.store.getState().hasEnded);
  await alice.capture('unsend-refused-after-end');
});

test('unread messages', async ({ couple: { alice } }) => {
  await markVerified(alice);
  await alice.page.evaluate(() =>
    window.phone.chat.conversation.updateRecord({
      partnerProfile: {
        name: 'Maximiliane Featherstonehaugh',
        photo: null,
        timeZone: 'Asia/Kathmandu',
      },
    }),
  );
  const unreadTexts = [
    'Landed!',
    'You would love it here',
    'The whole street smells of cardamom and rain',
  ];
  await seedMessages(alice, [
    { body: 'Boarding now' },
    { body: 'Window seat?', fromMe: 1 },
    { body: 'Tell me when you land', fromMe: 1 },
    ...Array.from({ length: 24 }, (_, index) => ({
      body: unreadTexts[index % unreadTexts.length],
      state: 'delivered' as const,
    })),
  ]);
  await expect(alice.getByRole('heading', 'chat.newMessages')).toBeInViewport();
  await alice.capture('unread');
  await alice.getButton('chat.menu.open').click();
  await alice.capture('menu');
});

test('changed key and partner left', async ({ couple: { alice, bob }, createPhone }) => {
  await seedConversation(alice);
  const newPhone = await createPhone('Bob', bob.login.email);
  await newPhone.signIn();
  await expect(alice.getButton('chat.keyChange.accept')).toBeVisible();
  await alice.capture('changed-key');

  await newPhone.page.evaluate(() => window.phone.session.pairing.leavePair());
  await expect(alice.getText('chat.ended.body')).toBeVisible();
  await alice.capture('partner-left');
  await alice.getButton('chat.ended.startOver').click();
  await alice.capture('start-over');
});
