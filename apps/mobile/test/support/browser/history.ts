import type { TestPhone } from './test-phone';

/** Signs `emptyPhone` in to the account of `oldPhone`, which is switched off first. */
export async function replacePhone(oldPhone: TestPhone, emptyPhone: TestPhone): Promise<void> {
  await oldPhone.kill();
  Object.assign(emptyPhone.login, oldPhone.login);
  await emptyPhone.signIn();
}

export async function openApprovalSheet(phone: TestPhone): Promise<void> {
  await phone.getButton('history.review').click();
  await phone.getButton('history.decline').waitFor();
}

/** Starts in the approval sheet, and returns to it. */
export async function verifyFromApprovalSheet(phone: TestPhone): Promise<void> {
  await phone.getButton('history.verify').click();
  await phone.getButton('safety.mark').click();
  await phone.getButton('common.back').click();
  await openApprovalSheet(phone);
  await phone.getButton('history.approve').waitFor();
}
