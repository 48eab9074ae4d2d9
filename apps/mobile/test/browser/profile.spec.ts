import { MAX_NAME_LENGTH } from '../../src/account/profile-service';
import { expect, test } from '../support/browser';
import { getRow, openProfile, openSettings } from '../support/browser/settings';

function getPartnerProfile(phone) {
  return phone.page.evaluate(() => window.phone.chat.conversation.store.getState().partnerProfile);
}

function getPhotos(phone) {
  return phone.page.locator('img[src^="data:image/jpeg"]');
}

async function choosePhoto(phone) {
  const buffer = await phone.page.screenshot();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('settings.profile.choosePhoto').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('the partner sees a new name', async ({ couple: { alice, bob } }) => {
  await openProfile(alice);

  await alice.getField('onboarding.name.label').fill('  Ali  & <3 ');
  await alice.getButton('common.save').click();

  await expect(bob.page.getByText('Ali & <3', { exact: true })).toBeVisible();
});

test('a name over the limit is refused and stays in the field', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openProfile(phone);
  const name = 'a'.repeat(MAX_NAME_LENGTH + 1);

  await phone.getField('onboarding.name.label').fill(name);
  await phone.getButton('common.save').click();

  await expect(phone.getText('onboarding.name.tooLong', { count: MAX_NAME_LENGTH })).toBeVisible();
  await expect(phone.getField('onboarding.name.label')).toHaveValue(name);
});

test('leaving with an unsaved name needs a confirmation', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await openProfile(phone);
  await phone.getField('onboarding.name.label').fill('Sammy');

  await phone.getButton('common.back').click();
  await phone.getButton('settings.profile.discard').click();

  await expect(phone.getByRole('heading', 'settings.title')).toBeVisible();
  await expect(phone.page.getByText('Sammy')).toBeHidden();
});

test('the partner sees a profile photo until it is removed', async ({ couple: { alice, bob } }) => {
  await openProfile(alice);

  await choosePhoto(alice);
  await expect(getPhotos(bob)).toHaveCount(1);

  await alice.getButton('settings.profile.removePhoto').click();
  await expect(getPhotos(bob)).toHaveCount(0);
});

test('the partner has the time zone only while sharing is on', async ({
  couple: { alice, bob },
}) => {
  expect(await getPartnerProfile(bob)).toMatchObject({ timeZone: null });
  await openSettings(alice, 'settings.privacy.title');
  const sharingSwitch = getRow(alice, 'settings.privacy.localTime', 'switch');

  await sharingSwitch.click();
  await expect.poll(() => getPartnerProfile(bob)).toMatchObject({ timeZone: expect.any(String) });

  await sharingSwitch.click();
  await expect.poll(() => getPartnerProfile(bob)).toMatchObject({ timeZone: null });
});
