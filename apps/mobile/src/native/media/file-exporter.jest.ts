import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import Share from 'react-native-share';
import { createFileExporter } from './file-exporter';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const exporter = createFileExporter();

describe('the file exporter', () => {
  it.each([
    ['image', 'photo'],
    ['video', 'video'],
  ])('saves type %s to the gallery as a %s', async (type, expectedType) => {
    await exporter.saveToGallery('/caches/Trip #1', type);

    expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith('file:///caches/Trip%20%231', {
      type: expectedType,
    });
  });

  it('opens a share sheet whose dismissal is no error', async () => {
    await exporter.shareFile('/caches/100% done.pdf', 'application/pdf');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/100%25%20done.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});
