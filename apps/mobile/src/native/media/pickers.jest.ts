import { moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPickers } from './pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(async () => []),
  stat: async () => ({ size: 2048 }),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const pickers = createPickers();
const OPTIONS = { includesVideos: true, maxCount: 30 };

describe('the media picker', () => {
  it('moves a video among the temporary files and keeps its extension', async () => {
    const asset = { uri: 'file:///tmp/My%20trip.mov', type: 'video/quicktime', duration: 1.5 };
    launchImageLibrary.mockResolvedValue({ assets: [asset] });

    const [video] = await pickers.pickMedia(OPTIONS);

    expect(video).toMatchObject({ type: 'video', size: 2048, durationMs: 1500 });
    expect(video.path).toMatch(/^\/caches\/media\/.+\.mov$/);
    expect(moveFile).toHaveBeenCalledWith('/tmp/My trip.mov', video.path);
  });

  it('deletes the copies that Android leaves in the cache', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] });
    readdir.mockResolvedValueOnce(['media', 'rn_image_picker_lib_temp_1.mp4']);

    await pickers.pickMedia(OPTIONS);

    expect(unlink.mock.calls).toEqual([['/caches/rn_image_picker_lib_temp_1.mp4']]);
  });

  it('resolves to nothing on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await expect(pickers.pickMedia(OPTIONS)).resolves.toEqual([]);
  });
});

describe('the document picker', () => {
  it('copies under a fixed name, whatever the document is called', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: '../account.db', type: null, size: 5 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/document' }]);

    const [picked] = await pickers.pickDocuments();
    await picked.copyToTemporaryFile();

    expect(picked.name).toBe('../account.db');
    expect(keepLocalCopy.mock.calls[0][0].files).toEqual([
      { uri: 'content://1', fileName: 'document' },
    ]);
  });

  it('resolves to nothing on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(pickers.pickDocuments()).resolves.toEqual([]);
  });
});
