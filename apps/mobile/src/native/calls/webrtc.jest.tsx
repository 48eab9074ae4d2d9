import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { MediaStreamTrack } from 'react-native-webrtc';
import { createWebRtc } from './webrtc';

// Runs the library's own JavaScript over a mock of its native module.
jest.mock('react-native-webrtc', () => {
  jest.requireActual('react-native').NativeModules.WebRTCModule = {
    addListener: jest.fn(),
    getUserMedia: jest.fn(({ video }, resolve) =>
      resolve('stream', [{ id: 'track', kind: video ? 'video' : 'audio', enabled: true }]),
    ),
    mediaStreamAddTrack: jest.fn(),
    mediaStreamCreate: jest.fn(),
    mediaStreamRelease: jest.fn(),
    mediaStreamRemoveTrack: jest.fn(),
    mediaStreamTrackRelease: jest.fn(),
    mediaStreamTrackSetEnabled: jest.fn(),
    peerConnectionInit: jest.fn(() => true),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(async () => true),
  };
  return jest.requireActual('react-native-webrtc');
});

const { WebRTCModule: nativeModule } = NativeModules;
const { createPeerConnection, captureCamera, captureMicrophone, VideoView } = createWebRtc();

function openConnection() {
  const listeners = { onIceCandidate: jest.fn(), onConnectionStateChange: jest.fn() };
  const connection = createPeerConnection({ iceServers: [], ...listeners });
  const [, pcId] = nativeModule.peerConnectionInit.mock.lastCall;
  return { connection, pcId, ...listeners };
}

describe('WebRTC', () => {
  it('reports each candidate as plain data, and not the end of gathering', () => {
    const { pcId, onIceCandidate } = openConnection();
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
    const sdp = { type: 'offer', sdp: 'v=0' };

    DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, sdp, candidate });
    DeviceEventEmitter.emit('peerConnectionIceGatheringChanged', {
      pcId,
      sdp,
      iceGatheringState: 'complete',
    });

    expect(onIceCandidate.mock.calls).toEqual([[candidate]]);
  });

  it('reports a change of the connection state', () => {
    const { connection, pcId, onConnectionStateChange } = openConnection();

    DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });

    expect(onConnectionStateChange).toHaveBeenCalledTimes(1);
    expect(connection.connectionState).toBe('connected');
  });

  it('opens the requested camera', async () => {
    await captureCamera('environment');

    expect(nativeModule.getUserMedia.mock.lastCall[0].video.facingMode).toBe('environment');
  });

  it('frees the native track when a capture is released', async () => {
    (await captureMicrophone()).release();

    expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track');
  });

  it('renders a captured track without adding it to a second stream', async () => {
    const { track } = await captureCamera('user');

    const view = await render(<VideoView track={track} />);

    expect(view.toJSON().props.streamURL).toBe('stream');
    expect(nativeModule.mediaStreamAddTrack).not.toHaveBeenCalled();
  });

  it('releases the stream of an unmounted remote view, but not its track', async () => {
    const trackInfo = { id: 'track', kind: 'video', remote: true, peerConnectionId: 7 };
    const track = new MediaStreamTrack(trackInfo);
    const view = await render(<VideoView track={track} />);
    const { streamURL } = view.toJSON().props;

    await view.unmount();

    expect(nativeModule.mediaStreamAddTrack).toHaveBeenCalledWith(streamURL, 7, 'track');
    expect(nativeModule.mediaStreamRelease).toHaveBeenCalledWith(streamURL);
    expect(nativeModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
  });
});
