import ar from '../../src/i18n/locales/ar.json';
import de from '../../src/i18n/locales/de.json';
import ja from '../../src/i18n/locales/ja.json';
import { expect, test } from '../support/browser';
import { getMessage } from '../support/browser/chat';
import { openSettings } from '../support/browser/settings';

test('acceptance 12: the phone’s language localizes the app, including the Paywall', async ({
  couple: { alice },
}) => {
  const { page } = alice;

  await alice.setDeviceState({ languageTags: ['de-DE'] });

  await expect(page.getByText(de.chat.empty.body)).toBeVisible();
  await page.getByRole('button', { name: de.calls.lockedVoiceCall }).click();
  await expect(page.getByRole('button', { name: de.subscription.startTrial })).toBeVisible();
  await expect(page.getByText(/\d,\d\d\s€/)).toBeVisible();
});

test('a language from Settings overrides the phone’s, also after a restart', async ({
  couple: { alice },
}) => {
  await openSettings(alice, 'settings.language.title');
  await alice.page.getByRole('radio', { name: '日本語' }).click();
  await expect(alice.page.getByRole('radio', { name: ja.settings.language.system })).toBeVisible();

  await alice.launch();

  await expect(alice.page.getByText(ja.chat.empty.body)).toBeVisible();
});

test('Arabic puts the user’s own messages on the left', async ({ couple: { alice, bob } }) => {
  await alice.setDeviceState({ languageTags: ['ar'] });
  await expect(alice.page.getByText(ar.chat.empty.body)).toBeVisible();

  await alice.sendText('mine');
  await bob.sendText('theirs');

  const ownBox = await getMessage(alice, 'mine').getByText('mine').boundingBox();
  const partnerBox = await getMessage(alice, 'theirs').getByText('theirs').boundingBox();
  expect(ownBox.x).toBeLessThan(partnerBox.x);
});
