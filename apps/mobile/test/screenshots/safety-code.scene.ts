import { expect, test } from '../support/browser';
import {
  MISMATCHED_QR_TEXT,
  showImageToCamera,
  showQrCodeToCamera,
} from '../support/browser/safety-code';
import { openSettings } from '../support/browser/settings';

test('code', async ({ couple: { alice, bob }, createPhone }) => {
  await openSettings(alice, 'safety.title');
  await alice.capture('unverified');

  await alice.getButton('safety.mark').click();
  await expect(alice.getButton('safety.unmark')).toBeVisible();
  await alice.capture('verified');

  await (await createPhone('Bob', bob.login.email)).signIn();
  await alice.getButton('safety.accept').scrollIntoViewIfNeeded();
  await alice.capture('key-changed');
});

test('scanner', async ({ couple: { alice } }) => {
  await openSettings(alice, 'safety.title');
  await alice.setPermission('camera', 'blocked');
  await alice.getButton('safety.scan').click();
  await expect(alice.getButton('common.openSettings')).toBeVisible();
  await alice.capture('camera-denied');

  await alice.getButton('common.notNow').click();
  await alice.setPermission('camera', 'granted');
  await showQrCodeToCamera(alice, 'https://example.com/menu');
  await alice.getButton('safety.scan').click();
  await expect(alice.getText('safety.scanner.unrelated')).toBeVisible();
  await alice.capture('scanner');

  await showQrCodeToCamera(alice, MISMATCHED_QR_TEXT);
  await expect(alice.getText('safety.scanner.mismatchTitle')).toBeVisible();
  await alice.capture('scanner-mismatch');
});

test('scanner without a camera', async ({ couple: { alice } }) => {
  await openSettings(alice, 'safety.title');
  await showImageToCamera(alice, 'image/png', new Uint8Array());
  await alice.getButton('safety.scan').click();
  await expect(alice.getText('safety.scanner.cameraFailedBody')).toBeVisible();
  await alice.capture('scanner-camera-failed');
});
