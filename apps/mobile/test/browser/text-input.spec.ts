import { expect, test } from '../support/browser';
import { getComposer } from '../support/browser/chat';
import { getMessages, sendUntilVisible } from '../support/browser/screens';

test('text of exactly 4,000 characters is delivered whole', async ({ couple: { alice, bob } }) => {
  const text = 'word '.repeat(799) + 'final';

  await sendUntilVisible(alice, text);

  await expect(getMessages(bob)).toContainText(text);
});

test('text over 4,000 characters is refused and stays in the composer', async ({
  couple: { alice },
}) => {
  const text = 'x'.repeat(4001);

  await alice.pasteText(getComposer(alice), text);
  await alice.getButton('chat.send').click();

  await expect(alice.getText('chat.tooLong')).toBeVisible();
  await expect(getMessages(alice)).toHaveCount(0);
  await expect(getComposer(alice)).toHaveValue(text);
});

test('a draft survives a relaunch', async ({ couple: { alice } }) => {
  await getComposer(alice).fill('Half a thought');
  await alice.page.waitForFunction(() => window.phone.chat.conversation.store.getState().draft);

  await alice.launch();

  await expect(getComposer(alice)).toHaveValue('Half a thought');
});

test('markup and placeholders in a message stay text', async ({ couple: { alice, bob } }) => {
  const text = `<b>{{name}}</b> $t(common.back) '); drop table messages; --`;

  await sendUntilVisible(alice, text);

  await expect(getMessages(bob)).toContainText(text);
});
