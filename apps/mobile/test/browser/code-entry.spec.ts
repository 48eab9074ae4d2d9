import { MINUTE_MS } from '../../src/utils/time';
import { expect, test as baseTest } from '../support/browser';
import { submitEmail } from '../support/browser/screens';

const test = baseTest.extend({
  codeScreen: async ({ createPhone, server }, provide) => {
    const phone = await createPhone('Sam');
    await submitEmail(phone);
    const field = phone.getField('onboarding.code.label');
    await expect(field).toBeFocused();
    await provide({ phone, field, code: await server.fetchSignInCode(phone.login.email) });
  },
});

test('a code pasted within a sentence signs in', async ({ codeScreen: { phone, code } }) => {
  await phone.page.keyboard.insertText(`Your code is ${code.slice(0, 3)} ${code.slice(3)}.`);

  await expect(phone.getField('onboarding.name.label')).toBeVisible();
});

test('typing after an incorrect code replaces it', async ({
  codeScreen: { phone, field, code },
}) => {
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(phone.page.getByRole('alert')).toBeVisible();

  await phone.page.keyboard.type(code);

  await expect(phone.getField('onboarding.name.label')).toBeVisible();
});

test('a code entered offline is kept for a retry', async ({
  codeScreen: { phone, field, code },
}) => {
  await phone.setOffline(true);
  await field.fill(code);
  await expect(phone.getText('errors.network')).toBeVisible();

  await phone.setOffline(false);
  await phone.getButton('common.retry').click();

  await expect(phone.getField('onboarding.name.label')).toBeVisible();
});

test('a resent code signs in after the first has expired', async ({
  codeScreen: { phone, field },
  server,
  advanceClocks,
}) => {
  await advanceClocks(11 * MINUTE_MS);
  await phone.getButton('onboarding.code.resend').click();
  await expect(phone.getText('onboarding.code.resent')).toBeVisible();

  await field.fill(await server.fetchSignInCode(phone.login.email));

  await expect(phone.getField('onboarding.name.label')).toBeVisible();
});
