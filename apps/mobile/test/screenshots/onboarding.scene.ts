import { MINUTE_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { submitEmail } from '../support/browser/screens';
import { suspendTimers } from '../support/browser/timers';

async function requestCode(phone) {
  await submitEmail(phone);
  await expect(phone.getField('onboarding.code.label')).toBeFocused();
}

test('welcome and e-mail', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await expect(phone.getButton('onboarding.welcome.continue')).toBeVisible();
  await phone.capture('welcome');

  await phone.getButton('onboarding.welcome.continue').click();
  await phone.capture('email');

  await phone.getField('onboarding.email.label').fill('sam@example');
  await phone.getButton('onboarding.email.send').click();
  await expect(phone.getText('errors.emailInvalid')).toBeVisible();
  await phone.capture('email-invalid');

  await phone.setOffline(true);
  await phone.getField('onboarding.email.label').fill('sam@example.com');
  await phone.getButton('onboarding.email.send').click();
  await expect(phone.getText('errors.network')).toBeVisible();
  await phone.capture('email-offline');
});

test('sign-in code', async ({ createPhone, server, advanceClocks }) => {
  const phone = await createPhone('Sam');
  await requestCode(phone);
  const code = await server.fetchSignInCode(phone.login.email);
  const field = phone.getField('onboarding.code.label');
  await field.fill('482');
  await phone.capture('code');

  await field.fill(code === '482917' ? '482918' : '482917');
  await expect(phone.getText('errors.codeIncorrectWithTries', { count: 4 })).toBeVisible();
  await phone.capture('code-incorrect');

  await advanceClocks(11 * MINUTE_MS);
  await field.fill(code);
  await expect(phone.getText('errors.codeExpired')).toBeVisible();
  await phone.capture('code-expired');
});

test('name and key setup', async ({ createPhone, server }) => {
  const phone = await createPhone('Sam');
  const keyUpload = new Promise(
    (resolve) => void phone.page.route('**/keys', resolve, { times: 1 }),
  );
  await requestCode(phone);
  await phone
    .getField('onboarding.code.label')
    .fill(await server.fetchSignInCode(phone.login.email));
  await phone.getField('onboarding.name.label').fill('Sam');
  await phone.capture('name');

  await phone.getButton('common.continue').click();
  await expect(phone.getText('onboarding.keys.body')).toBeVisible();
  await phone.capture('key-setup');

  await (await keyUpload).abort();
  await expect(phone.getButton('common.retry')).toBeVisible();
  await phone.capture('key-setup-failed');

  await phone.getButton('common.retry').click();
  await expect(phone.getText('pairing.title')).toBeVisible();
});

test('keys ready', async ({ createPhone, server }) => {
  const phone = await createPhone('Sam');
  await requestCode(phone);
  await phone
    .getField('onboarding.code.label')
    .fill(await server.fetchSignInCode(phone.login.email));
  await phone.getField('onboarding.name.label').fill('Sam');
  await phone.page.waitForFunction(
    () => window.phone.session.pairing.store.getState().status === 'unpaired',
  );
  await suspendTimers(phone);
  await phone.getButton('common.continue').click();
  await expect(phone.getText('onboarding.keys.readyTitle')).toBeVisible();
  await phone.capture('key-setup-ready');
});

test('session replaced', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await (await createPhone('Sam', phone.login.email)).signIn();
  await expect(phone.getText('onboarding.replaced.title')).toBeVisible();
  await phone.capture('session-replaced');

  await phone.getButton('onboarding.storage.erase').click();
  await phone.capture('session-replaced-erase');
});

test('launch and storage error', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.kill();
  await phone.page.evaluate(() => {
    window.keychainRead = Promise.withResolvers();
    window.phone.platform.secureStorage.getItem = () => window.keychainRead.promise;
    window.phone.launchApp();
  });
  await phone.capture('launch');

  await phone.page.evaluate(() => window.keychainRead.reject(new Error('Keychain read failed')));
  await expect(phone.getText('onboarding.storage.title')).toBeVisible();
  await phone.capture('storage-error');

  await phone.getButton('onboarding.storage.erase').click();
  await phone.capture('storage-erase');
});

test('render error', async ({ createPhone }) => {
  const phone = await createPhone('Sam');
  await phone.signIn();
  await phone.getButton('settings.title').click();
  await phone.page.evaluate(() => window.phone.session.profile.store.setState({ name: {} }));
  await expect(phone.getText('errors.crashBody')).toBeVisible();
  await phone.capture('render-error');

  await phone.getButton('common.continue').click();
  await expect(phone.getText('pairing.title')).toBeVisible();
});
