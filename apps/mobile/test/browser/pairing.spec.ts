import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import { openPairingCodeField, readPairingCode, submitEmail } from '../support/browser/screens';

async function completeOnboarding(phone, server) {
  await submitEmail(phone);
  const codeField = phone.getField('onboarding.code.label');
  await codeField.waitFor();
  await codeField.pressSequentially(await server.fetchSignInCode(phone.login.email));
  await phone.getField('onboarding.name.label').fill(phone.login.name);
  await phone.getButton('common.continue').click();
}

async function createUnpairedPhones(createPhone) {
  const phones = await Promise.all([createPhone('Alice'), createPhone('Bob')]);
  await Promise.all(phones.map((phone) => phone.signIn()));
  return phones;
}

test('acceptance 1: two fresh accounts pair by code and land on an unverified chat', async ({
  createPhone,
  server,
}) => {
  const [alice, bob] = await Promise.all([createPhone('Alice'), createPhone('Bob')]);
  await Promise.all([completeOnboarding(alice, server), completeOnboarding(bob, server)]);

  const field = await openPairingCodeField(bob);
  await field.pressSequentially(await readPairingCode(alice));

  for (const [phone, partnerName] of [
    [alice, 'Bob'],
    [bob, 'Alice'],
  ]) {
    await expect(phone.getField('chat.placeholder', { name: partnerName })).toBeVisible();
    await expect(phone.page.getByTestId('badge-unverified')).toBeVisible();
  }
});

test('acceptance 2: a code older than 10 minutes shows "Code expired"', async ({
  createPhone,
  advanceClocks,
}) => {
  const [alice, bob] = await createUnpairedPhones(createPhone);
  const code = await readPairingCode(alice);
  const field = await openPairingCodeField(bob);

  await advanceClocks(10 * MINUTE_MS + SECOND_MS);
  await field.pressSequentially(code);

  await expect(bob.page.getByRole('alert')).toContainText('Code expired');
});

const pastedCodeFormats = {
  'in lower case with a dash and spaces': (code) =>
    ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
  'inside the shared invitation': (code, phone) => phone.t('pairing.shareText', { code }),
};

for (const [description, formatCode] of Object.entries(pastedCodeFormats)) {
  test(`a pairing code pasted ${description} pairs`, async ({ createPhone }) => {
    const [alice, bob] = await createUnpairedPhones(createPhone);
    const pastedText = formatCode(await readPairingCode(alice), alice);

    await bob.pasteText(await openPairingCodeField(bob), pastedText);

    await expect(bob.getField('chat.placeholder', { name: 'Alice' })).toBeVisible();
  });
}
