import { expect, test } from '../support/browser';
import { renderPhoto } from '../support/browser/media';
import {
  getRow,
  openProfile,
  openSettings,
  setAuthenticationResult,
} from '../support/browser/settings';

test('list and sheets', async ({ couple: { alice } }) => {
  await openSettings(alice);
  await alice.capture('list');

  for (const [name, row] of [
    ['timer', getRow(alice, 'settings.timer.title')],
    ['appearance', getRow(alice, 'settings.appearance.title')],
    ['sign-out', alice.getButton('settings.signOut.action')],
    ['unpair', alice.getButton('settings.unpair.action', { name: 'Bob' })],
    ['delete-account', alice.getButton('settings.deleteAccount.action')],
  ]) {
    await row.click();
    await alice.capture(name);
    await alice.getButton('common.close').click({ position: { x: 20, y: 30 } });
    await expect(alice.page.getByRole('dialog')).toBeHidden();
  }
  await alice.capture('list-end');
});

test('unpaired pages', async ({ createPhone }) => {
  const phone = await createPhone('Maximiliane Featherstonehaugh-Okonkwo');
  await phone.signIn();
  await openSettings(phone);
  await phone.capture('list-unpaired');

  await getRow(phone, 'settings.howItWorks.title').click();
  await phone.capture('how-it-works');

  await phone.getButton('common.back').click();
  await getRow(phone, 'settings.language.title').click();
  await phone.capture('language');
  await phone.page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await phone.capture('language-end');
});

test('profile', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openProfile(phone);
  await phone.capture('profile');

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('settings.profile.choosePhoto').click();
  await (await fileChooser).setFiles(await renderPhoto(phone, 'balloons'));
  await expect(phone.getButton('settings.profile.removePhoto')).toBeVisible();
  await phone.capture('profile-photo');

  await phone.getField('onboarding.name.label').fill('Sammy');
  await phone.getButton('common.back').click();
  await phone.capture('profile-discard');
});

test('privacy and app lock', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openSettings(phone, 'settings.privacy.title');
  await getRow(phone, 'lock.setting', 'switch').click();
  await phone.capture('privacy');

  await getRow(phone, 'lock.delay').click();
  await phone.capture('lock-delay');

  await setAuthenticationResult(phone, 'failed');
  await phone.setDeviceState({ appStatus: 'background' });
  await phone.setDeviceState({ appStatus: 'active' });
  await expect(phone.getText('lock.failed')).toBeVisible();
  await phone.capture('locked');
});

test('app lock without a passcode', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openSettings(phone, 'settings.privacy.title');
  await setAuthenticationResult(phone, 'unavailable');
  await getRow(phone, 'lock.setting', 'switch').click();
  await expect(phone.getText('lock.unavailable')).toBeVisible();
  await phone.capture('lock-unavailable');
});
