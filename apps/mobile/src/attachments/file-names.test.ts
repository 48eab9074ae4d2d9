import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDecryptedFileName, sanitizeFileName } from './file-names';

test.each(['report.pdf', 'Umzug: Liste #2 (100%).txt', '契約書.docx', '.profile', 'README'])(
  'the ordinary name %s is unchanged',
  (name) => expect(sanitizeFileName(name)).toBe(name),
);

test.each([
  ['../../databases/account.db', '.._.._databases_account.db'],
  ['..', 'file'],
  ['', 'file'],
  ['photo\u202egpj.apk', 'photo_gpj.apk'],
])('the name %j becomes %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('a name over 255 bytes is shortened and keeps its extension', () => {
  expect(sanitizeFileName(`${'契'.repeat(200)}.pdf`)).toBe(`${'契'.repeat(83)}.pdf`);
});

test('any name becomes one path component', () => {
  const property = fc.property(fc.string({ unit: 'binary', size: 'large' }), (name) => {
    const safeName = sanitizeFileName(name);
    expect(safeName).toMatch(/^(?!\.\.?$)[^/\\\0]+$/);
    expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 4 });
});

test.each([
  ['image', 'image/heic', 'heic'],
  ['image', 'constructor', 'jpg'],
  ['video', 'video/quicktime', 'mov'],
  ['voice', 'audio/mp4', 'm4a'],
])('a decrypted %s of type %s gets the extension %s', (type, mimeType, extension) => {
  const file = { id: '12345678-9abc', type, attachment: { name: 'ignored.bin', mimeType } };
  expect(getDecryptedFileName(file)).toBe(`Twonook-12345678.${extension}`);
});
