import { MINUTE_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { startTrial } from '../support/browser/billing';
import { expectMediaToArrive, getCallScreen, placeCall } from '../support/browser/calls';
import { getRow, openSettings, setAuthenticationResult } from '../support/browser/settings';

async function enableAppLock(phone) {
  await openSettings(phone, 'settings.privacy.title');
  await getRow(phone, 'lock.setting', 'switch').click();
  await expect(getRow(phone, 'lock.setting', 'switch')).toBeChecked();
  await setAuthenticationResult(phone, 'cancelled');
}

async function relaunchLocked(phone) {
  await phone.kill();
  await setAuthenticationResult(phone, 'cancelled');
  await phone.page.evaluate(() => window.phone.launchApp());
  await expect(phone.getText('lock.title')).toBeVisible();
}

async function simulateBackgroundPeriod(phone, durationMs) {
  await phone.setDeviceState({ appStatus: 'background' });
  await phone.advanceClock(durationMs);
  await phone.setDeviceState({ appStatus: 'active' });
}

function getLastMessageState(phone) {
  return phone.page.evaluate(
    () => window.phone.chat.timeline.store.getState().messages.at(-1)?.state,
  );
}

test('the lock screen exposes no other control', async ({ couple: { alice } }) => {
  await enableAppLock(alice);

  await simulateBackgroundPeriod(alice, 0);

  await expect(alice.page.getByRole('button')).toHaveText([alice.t('lock.unlock')]);
});

test('a message is marked read only after unlocking', async ({ couple: { alice, bob } }) => {
  await enableAppLock(alice);
  await relaunchLocked(alice);

  await bob.sendText('Secret');
  await expect(alice.page.getByText('Secret')).toBeAttached();
  await expect.poll(() => getLastMessageState(bob)).toBe('delivered');
  expect(await getLastMessageState(alice)).not.toBe('read');

  await setAuthenticationResult(alice, 'success');
  await alice.getButton('lock.unlock').click();
  await expect.poll(() => getLastMessageState(bob)).toBe('read');
});

test('the app locks only after the chosen delay', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await enableAppLock(phone);
  await getRow(phone, 'lock.delay').click();
  await phone.getByRole('radio', 'format.minutes', { count: 15 }).click();

  await simulateBackgroundPeriod(phone, 10 * MINUTE_MS);
  await expect(getRow(phone, 'lock.delay')).toBeVisible();

  await simulateBackgroundPeriod(phone, 15 * MINUTE_MS);
  await expect(phone.getText('lock.title')).toBeVisible();
});

test('a call can be answered while the app stays locked', async ({ couple: { alice, bob } }) => {
  await enableAppLock(alice);
  await relaunchLocked(alice);
  await startTrial(bob);

  await placeCall(bob, 'voice');
  await alice.getButton('calls.answer').click();

  await expect(getCallScreen(alice)).toBeVisible();
  await expectMediaToArrive([alice, bob], ['audio']);
  await alice.getButton('calls.end').click();
  await expect(alice.getButton('lock.unlock')).toBeVisible();
});
