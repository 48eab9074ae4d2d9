import { expect, test } from '../support/browser';
import {
  MISMATCHED_QR_TEXT,
  showImageToCamera,
  showQrCodeToCamera,
} from '../support/browser/safety-code';
import { openSettings } from '../support/browser/settings';

function isPartnerVerified(phone) {
  return phone.page.evaluate(
    () => window.phone.chat.conversation.store.getState().isPartnerVerified,
  );
}

async function openScanner(phone) {
  await openSettings(phone, 'safety.title');
  await phone.getButton('safety.scan').click();
}

test('scanning the QR code on the partner’s screen verifies the partner', async ({
  couple: { alice, bob },
}) => {
  await openSettings(bob, 'safety.title');
  await showImageToCamera(
    alice,
    'image/png',
    await bob.getByRole('img', 'safety.qrLabel').screenshot(),
  );

  await openScanner(alice);

  await expect(alice.getButton('safety.unmark')).toBeVisible();
});

test('scanning a different safety code shows the mismatch warning', async ({
  couple: { alice },
}) => {
  await showQrCodeToCamera(alice, MISMATCHED_QR_TEXT);

  await openScanner(alice);

  await expect(alice.getText('safety.scanner.mismatchTitle')).toBeVisible();
  expect(await isPartnerVerified(alice)).toBe(false);
});

test('scanning an unrelated QR code is not a mismatch', async ({ couple: { alice } }) => {
  await showQrCodeToCamera(alice, 'https://example.com/menu');

  await openScanner(alice);

  await expect(alice.getText('safety.scanner.unrelated')).toBeVisible();
  expect(await isPartnerVerified(alice)).toBe(false);
});

test('a verified partner can be marked as not verified', async ({ couple: { alice } }) => {
  await openSettings(alice, 'safety.title');
  await alice.getButton('safety.mark').click();

  await alice.getButton('safety.unmark').click();

  await expect.poll(() => isPartnerVerified(alice)).toBe(false);
});

test('after a key change the screen shows the code of the partner’s new phone', async ({
  couple: { alice, bob },
  createPhone,
}) => {
  await openSettings(alice, 'safety.title');
  const newPhone = await createPhone('Bob', bob.login.email);
  await newPhone.signIn();
  await openSettings(newPhone, 'safety.title');

  await expect(alice.getButton('safety.accept')).toBeVisible();
  await expect(alice.page.getByTestId('safety-code')).toHaveText(
    await newPhone.page.getByTestId('safety-code').textContent(),
  );
});
