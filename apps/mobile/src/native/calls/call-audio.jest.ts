import { NativeModules, Platform } from 'react-native';
import { createCallAudio } from './call-audio';

// Runs the library's own JavaScript over a mock of its native module.
jest.mock('react-native-incall-manager', () => {
  jest.requireActual('react-native').NativeModules.InCallManager = {
    setForceSpeakerphoneOn: jest.fn(),
    setKeepScreenOn: jest.fn(),
    start: jest.fn(),
    startProximitySensor: jest.fn(),
    startRingback: jest.fn(),
    stop: jest.fn(),
    stopProximitySensor: jest.fn(),
    stopRingback: jest.fn(),
  };
  return jest.requireActual('react-native-incall-manager');
});

const { InCallManager: nativeModule } = NativeModules;

afterEach(() => jest.restoreAllMocks());

describe('call audio on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('returns from the speaker to the default route, not to the earpiece', () => {
    const callAudio = createCallAudio();

    callAudio.setSpeakerEnabled(true);
    callAudio.setSpeakerEnabled(false);

    expect(nativeModule.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);
  });

  it.each([
    [true, '_DTMF_'],
    [false, ''],
  ])('stops with playsBusyTone %s', (playsBusyTone, expectedTone) => {
    createCallAudio().stopSession({ playsBusyTone });

    expect(nativeModule.stop).toHaveBeenCalledWith(expectedTone);
  });
});

describe('call audio on iOS', () => {
  it('leaves the audio session to CallKit', () => {
    const callAudio = createCallAudio();

    callAudio.startSession();
    callAudio.stopSession({ playsBusyTone: false });

    expect(nativeModule.start).not.toHaveBeenCalled();
    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  it('stops the proximity sensor on the speaker', () => {
    createCallAudio().setSpeakerEnabled(true);

    expect(nativeModule.stopProximitySensor).toHaveBeenCalled();
  });

  it('plays the bundled tones', () => {
    const callAudio = createCallAudio();

    callAudio.startRingback();
    callAudio.stopSession({ playsBusyTone: true });

    expect(nativeModule.startRingback).toHaveBeenCalledWith('_BUNDLE_');
    expect(nativeModule.stop).toHaveBeenCalledWith('_BUNDLE_');
  });
});
