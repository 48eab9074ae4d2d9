import { buffer } from 'node:stream/consumers';
import { expect, type Locator } from '@playwright/test';
import { runFfmpeg } from '../media/media-tools';
import { SAMPLE_PICTURES } from '../media/sample-pictures';
import type { TestPhone } from './test-phone';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type PictureName = keyof typeof SAMPLE_PICTURES;

export async function renderPhoto(phone: TestPhone, name: PictureName): Promise<ChosenFile> {
  const dataUrl = await phone.page.evaluate(async ({ url, width, height }) => {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, SAMPLE_PICTURES[name]);
  return {
    name: `${name}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

export async function renderVideo(phone: TestPhone, name: PictureName): Promise<ChosenFile> {
  const photo = await renderPhoto(phone, name);
  const options =
    '-loop 1 -framerate 1 -i INPUT -t 42 -vf scale=480:-2 -pix_fmt yuv420p -preset ultrafast';
  return {
    name: `${name}.mp4`,
    mimeType: 'video/mp4',
    buffer: runFfmpeg(options, 'mp4', photo.buffer),
  };
}

/** Picks through the attach sheet. A string is the path of a file. */
export async function chooseFiles(
  phone: TestPhone,
  origin: 'library' | 'files',
  files: ChosenFile[] | string,
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('media.attach').click();
  await phone.getButton(`media.${origin}`).click();
  await (await chooser).setFiles(files);
  await expect(phone.getByRole('dialog', 'media.attach')).toBeHidden();
}

async function sendWithCaption(phone: TestPhone, caption: string): Promise<void> {
  await phone.getField('media.caption').fill(caption);
  await phone.getButton('media.send').click();
  await expect(phone.getField('media.caption')).toBeHidden();
}

export async function sendFiles(
  phone: TestPhone,
  files: ChosenFile[],
  caption = '',
): Promise<void> {
  await chooseFiles(phone, 'files', files);
  await sendWithCaption(phone, caption);
}

export async function sendFromLibrary(
  phone: TestPhone,
  files: ChosenFile[],
  caption = '',
): Promise<void> {
  await chooseFiles(phone, 'library', files);
  await sendWithCaption(phone, caption);
}

/** Resolves when the phone has `count` attachments that are neither uploading nor downloading. */
export async function waitForTransfers(phone: TestPhone, count: number): Promise<void> {
  await phone.page.waitForFunction((expectedCount) => {
    const { messages } = window.phone.chat.timeline.store.getState();
    const completed = messages.filter(({ attachment }) => attachment?.transferState === 'complete');
    return completed.length === expectedCount;
  }, count);
}

/** Presses `button`, and returns what reaches the share sheet or the gallery. */
export async function exportFile(
  phone: TestPhone,
  button: Locator,
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), button.click()]);
  return {
    name: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('the locator has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function openAlbum(phone: TestPhone): Promise<void> {
  await phone.getButton('chat.menu.open').click();
  await phone.getButton('chat.menu.album').click();
}

/** Leaves the pointer down on the microphone, with at least a second recorded. */
export async function holdMicrophone(phone: TestPhone): Promise<{ x: number; y: number }> {
  const center = await getCenter(phone.getButton('voice.record'));
  await phone.page.mouse.move(center.x, center.y);
  await phone.page.mouse.down();
  await waitForRecordedSecond(phone);
  return center;
}

export async function waitForRecordedSecond(phone: TestPhone): Promise<void> {
  await expect(phone.page.getByRole('timer')).toHaveText(/[1-9]/);
}

export async function unsendLastMessage(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(() => {
    const { messages, timeline } = window.phone.chat;
    return messages.unsendMessage(String(timeline.store.getState().messages.at(-1)?.id));
  });
}
