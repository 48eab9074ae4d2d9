import { DAY_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { seedMessages } from '../support/browser/chat';
import { openSearch } from '../support/browser/search';

test('search', async ({ couple: { alice } }) => {
  await seedMessages(alice, [
    { body: 'First date idea: that tiny café by the river?', sentAt: Date.now() - 700 * DAY_MS },
    {
      body: 'I walked all the way from the station in the rain, past the market and the old cinema, and the cafe was closed. Of course it was. Next time we call first.',
      fromMe: 1,
      sentAt: Date.now() - 40 * DAY_MS,
    },
    { body: 'CAFÉ. NOW. ☕', sentAt: Date.now() - 3 * DAY_MS },
    { body: 'Café Flore or Café Luna?', fromMe: 1 },
  ]);
  await openSearch(alice, '');
  await alice.capture('intro');

  await alice.getField('search.placeholder').fill('cafe');
  await expect(alice.page.getByTestId('search-result')).toHaveCount(4);
  await alice.capture('results');

  await alice.getField('search.placeholder').fill('zeppelin');
  await expect(alice.getText('search.noResultsBody')).toBeVisible();
  await alice.capture('no-results');
});
