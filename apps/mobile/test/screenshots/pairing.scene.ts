import { MINUTE_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { readPairingCode } from '../support/browser/screens';
import { suspendTimers } from '../support/browser/timers';

test('show code', async ({ createPhone, advanceClocks }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await readPairingCode(phone);
  await advanceClocks(1.5 * MINUTE_MS);
  await phone.capture('show-code');

  await advanceClocks(9 * MINUTE_MS);
  await expect(phone.getText('pairing.expired')).toBeVisible();
  await phone.capture('show-code-expired');

  await phone.setOffline(true);
  await phone.getButton('pairing.newCode').click();
  await expect(phone.getText('errors.network')).toBeVisible();
  await phone.capture('show-code-offline');

  await phone.setOffline(false);
  await expect(phone.getButton('pairing.share')).toBeEnabled();
});

test('enter code', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  const ownCode = await readPairingCode(phone);
  await phone.getByRole('tab', 'pairing.enterTab').click();
  const field = phone.getField('pairing.codeLabel');
  await field.fill('k7m');
  await phone.capture('enter-code');

  for (const [name, code, errorKey] of [
    ['excluded-character', 'K7MO4X', 'pairing.excludedCharacter'],
    ['own', ownCode, 'errors.ownCode'],
    ['unknown', 'K7MQ4X', 'errors.codeUnknown'],
  ]) {
    await field.fill(code);
    await expect(phone.getText(errorKey)).toBeVisible();
    await phone.capture(`enter-code-${name}`);
  }

  for (const lastCharacter of 'ABCDEF') {
    await field.fill(`K7MQ4${lastCharacter}`);
    await expect(phone.page.getByRole('alert')).toBeVisible();
  }
  await expect(phone.getText('errors.rateLimited')).toBeVisible();
  await phone.capture('enter-code-rate-limited');
});

test('partner joins', async ({ createPhone }) => {
  const [sam, robin] = await Promise.all([createPhone('Sam'), createPhone('Robin')]);
  await Promise.all([sam.signIn(), robin.signIn()]);
  const code = await readPairingCode(sam);
  await suspendTimers(sam);
  await robin.getByRole('tab', 'pairing.enterTab').click();
  await robin.getField('pairing.codeLabel').fill(code);
  await expect(sam.getText('pairing.paired')).toBeVisible();
  await sam.page.waitForTimeout(1000);
  await sam.capture('paired');
});

test('partner already paired', async ({ createPhone }) => {
  const phones = await Promise.all(['Sam', 'Robin', 'Kim'].map((name) => createPhone(name)));
  const [sam, robin, kim] = phones;
  await Promise.all(phones.map((phone) => phone.signIn()));
  const code = await readPairingCode(robin);
  await kim.pairWith(robin);

  await sam.getByRole('tab', 'pairing.enterTab').click();
  await sam.getField('pairing.codeLabel').fill(code);
  await expect(sam.getText('errors.partnerAlreadyPaired')).toBeVisible();
  await sam.capture('enter-code-already-paired');
});
