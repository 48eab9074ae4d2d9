import { exists, mkdir, moveFile, read, unlink } from '@dr.pogodin/react-native-fs';
import { createFileStorage } from './file-storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(async () => 'AQID'),
  unlink: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => Buffer.from(text, 'base64'),
}));

const files = createFileStorage();

describe('file storage', () => {
  it('reads a range, whose length the library takes before its offset', async () => {
    expect([...(await files.readBytes('/blob', 100, 3))]).toEqual([1, 2, 3]);
    expect(read).toHaveBeenCalledWith('/blob', 3, 100, 'base64');
  });

  it('prepares the destination of a move', async () => {
    await files.moveFile('/caches/blob', '/documents/account/1');

    expect(mkdir).toHaveBeenCalledWith('/documents/account');
    expect(unlink).toHaveBeenCalledWith('/documents/account/1');
    expect(moveFile).toHaveBeenCalledWith('/caches/blob', '/documents/account/1');
  });

  it('does not unlink an absent path, which the library rejects', async () => {
    exists.mockResolvedValueOnce(false);
    await files.deletePath('/absent');

    expect(unlink).not.toHaveBeenCalled();
  });

  it('escapes a file name in its URI', () => {
    expect(files.getFileUri('/caches/50% #1?.pdf')).toBe('file:///caches/50%25%20%231%3F.pdf');
  });
});
