import { expect, test } from '../support/browser';
import { getMessage, seedMessages } from '../support/browser/chat';
import { openSearch } from '../support/browser/search';

test('search highlights a message that has just arrived', async ({ couple: { alice, bob } }) => {
  await bob.sendText('Meet me at the Café Flore');
  await expect(getMessage(alice, 'Flore')).toBeVisible();

  await openSearch(alice, 'CAFE');

  await expect(alice.page.getByTestId('search-match')).toHaveText('Café');
});

test('a result jumps to its message in an old part of the history', async ({
  couple: { alice },
}) => {
  const notes = Array.from({ length: 400 }, () => ({ body: 'Good morning' }));
  await seedMessages(alice, [...notes, { body: '明日東京で会おう' }, ...notes]);
  await openSearch(alice, '東');

  await alice.page.getByTestId('search-result').click();

  await expect(getMessage(alice, '東京').getByTestId('message-highlight')).toBeInViewport();
});

test('a result disappears when the partner unsends it', async ({ couple: { alice, bob } }) => {
  await openSearch(alice, '');
  const id = await bob.sendText('The ring is in the drawer');
  await expect(bob.page.getByTestId('tick-delivered')).toBeVisible();
  await alice.getField('search.placeholder').fill('ring');
  await expect(alice.page.getByTestId('search-result')).toBeVisible();

  await bob.page.evaluate((messageId) => window.phone.chat.messages.unsendMessage(messageId), id);

  await expect(alice.getText('search.noResultsBody')).toBeVisible();
});
