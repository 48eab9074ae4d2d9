import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import { createPicture, writeTags } from '../../../test/support/media/media-tools';
import { createImageProcessor } from './image-processor';

jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const OPTIONS = { maxDimension: 160, quality: 55 };
const rotatedPhoto = writeTags(createPicture(), ['-Orientation#=6']);
const files = {
  getFileSize: async () => rotatedPhoto.length,
  readBytes: async (_, offset, length) => rotatedPhoto.subarray(offset, offset + length),
  deletePath: jest.fn(),
};
const processor = createImageProcessor(files);

function mockImage(width, height) {
  const image = {
    width,
    height,
    resizeAsync: jest.fn(async () => image),
    rotateAsync: jest.fn(async () => image),
    toEncodedImageDataAsync: async () => ({ buffer: new ArrayBuffer(4) }),
    dispose: jest.fn(),
  };
  Images.loadFromFileAsync.mockResolvedValue(image);
  return image;
}

describe('the image processor', () => {
  it('applies the Exif orientation on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const image = mockImage(320, 240);

    const jpeg = await processor.renderJpeg({ type: 'image', path: '/photo.jpg' }, OPTIONS);

    expect(image.resizeAsync).toHaveBeenCalledWith(160, 120);
    expect(image.rotateAsync).toHaveBeenCalledWith(90);
    expect(jpeg).toMatchObject({ sourceWidth: 240, sourceHeight: 320 });
  });

  it('does not rotate a second time on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const image = mockImage(240, 320);

    const jpeg = await processor.renderJpeg({ type: 'image', path: '/photo.jpg' }, OPTIONS);

    expect(image.rotateAsync).not.toHaveBeenCalled();
    expect(jpeg).toMatchObject({ sourceWidth: 240, sourceHeight: 320 });
  });

  it('deletes the frame that it extracts from a video', async () => {
    createThumbnail.mockResolvedValue({ path: 'file:///caches/thumbnails/1' });
    mockImage(320, 240);

    await processor.renderJpeg({ type: 'video', path: '/video.mp4' }, OPTIONS);

    expect(files.deletePath).toHaveBeenCalledWith('/caches/thumbnails/1');
  });
});
