import { expect, test } from '../support/browser';
import { submitEmail } from '../support/browser/screens';

const convertDigits = (code, zeroCodePoint) =>
  code.replace(/\d/g, (digit) => String.fromCodePoint(zeroCodePoint + Number(digit)));

async function requestCode(phone, server, email = phone.login.email) {
  await submitEmail(phone, email);
  await expect(phone.getText('onboarding.code.title')).toBeVisible();
  return server.fetchSignInCode(phone.login.email);
}

test('an address with a display name, capitals and spaces receives the code', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('Alice');

  const code = await requestCode(phone, server, ` Alice <${phone.login.email.toUpperCase()}> `);
  await phone.getField('onboarding.code.label').fill(code);

  await expect(phone.getText('onboarding.name.title')).toBeVisible();
});

const pastedCodeFormats = {
  'with a space and a line break': (code) => `${code.slice(0, 3)} ${code.slice(3)}\n`,
  'in full-width digits': (code) => convertDigits(code, 0xff10),
};

for (const [description, formatCode] of Object.entries(pastedCodeFormats)) {
  test(`a sign-in code pasted ${description} signs in`, async ({ createPhone, server }) => {
    const phone = await createPhone('Alice');
    const code = await requestCode(phone, server);

    await phone.pasteText(phone.getField('onboarding.code.label'), formatCode(code));

    await expect(phone.getText('onboarding.name.title')).toBeVisible();
  });
}

test('a sign-in code typed on an Arabic keypad signs in', async ({ createPhone, server }) => {
  const phone = await createPhone('Alice');
  const code = await requestCode(phone, server);

  await phone.getField('onboarding.code.label').pressSequentially(convertDigits(code, 0x660));

  await expect(phone.getText('onboarding.name.title')).toBeVisible();
});

test('the correct code pasted after a wrong one signs in', async ({ createPhone, server }) => {
  const phone = await createPhone('Alice');
  const code = await requestCode(phone, server);
  const field = phone.getField('onboarding.code.label');
  await field.pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(phone.getText('errors.codeIncorrectWithTries', { count: 4 })).toBeVisible();

  await phone.pasteText(field, code);

  await expect(phone.getText('onboarding.name.title')).toBeVisible();
});
