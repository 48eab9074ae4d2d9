import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer, createAudioRecorder } from './audio';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const REQUEST = { path: '/note.m4a', positionMs: 1200, speed: 1.5, onProgress() {}, onEnd() {} };

function mockSound() {
  const sound = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  createSound.mockReturnValue(sound);
  return sound;
}

describe('audio', () => {
  it('records with metering into a temporary file', async () => {
    const sound = mockSound();
    const onLevel = jest.fn();

    const { path } = await createAudioRecorder().startRecording(onLevel);
    sound.addRecordBackListener.mock.calls[0][0]({ currentMetering: -12 });

    expect(path).toMatch(/^\/caches\/media\/.+\.m4a$/);
    expect(sound.startRecorder).toHaveBeenCalledWith(path, expect.anything(), true);
    expect(onLevel).toHaveBeenCalledWith(-12);
  });

  it('plays from the requested position at the requested speed', async () => {
    const sound = mockSound();

    await createAudioPlayer().startPlayback(REQUEST);

    expect(sound.seekToPlayer).toHaveBeenCalledWith(1200);
    expect(sound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
  });

  it('stops a player that it could not configure', async () => {
    const sound = mockSound();
    sound.setPlaybackSpeed.mockRejectedValue(new Error('unsupported speed'));

    await expect(createAudioPlayer().startPlayback(REQUEST)).rejects.toThrow('unsupported speed');
    expect(sound.stopPlayer).toHaveBeenCalled();
  });
});
