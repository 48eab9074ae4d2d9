import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type { CameraFacing, Capture, MediaTrack } from '../platform/webrtc';
import { logError, StoppedError } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import type { Unsubscribe } from '../utils/store';
import type { CallNotices } from './call-notices';

export interface LocalMediaState {
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** The user's choice. In the background the camera is released while this stays true. */
  isCameraOn: boolean;
  facing: CameraFacing;
  audioTrack: MediaTrack | null;
  videoTrack: MediaTrack | null;
}

interface LocalMediaOptions {
  platform: Pick<Platform, 'webRtc' | 'callUi' | 'callAudio' | 'appState'>;
  notices: CallNotices;
}

/** A call's microphone, camera and audio route. Choices made before `start` apply from then on. */
export class LocalMedia {
  readonly store = createStore<LocalMediaState>(() => ({
    isMuted: false,
    isSpeakerOn: false,
    isCameraOn: false,
    facing: 'user',
    audioTrack: null,
    videoTrack: null,
  }));

  private readonly platform: LocalMediaOptions['platform'];
  private readonly notices: CallNotices;
  private readonly cameraMutex = new Mutex();
  private readonly unsubscribe: Unsubscribe;
  private microphone: Capture | null = null;
  private camera: { capture: Capture; facing: CameraFacing } | null = null;
  /** Set from `start` to `stop`. */
  private callId: string | null = null;

  constructor({ platform, notices }: LocalMediaOptions) {
    this.platform = platform;
    this.notices = notices;
    this.unsubscribe = platform.appState.subscribe(() => void this.updateCamera());
  }

  /** Resolves once the microphone is open. The system call screen must have accepted the call. */
  async start(callId: string): Promise<void> {
    this.callId = callId;
    this.platform.callAudio.startSession();
    this.microphone = this.keepUnlessStopped(await this.platform.webRtc.captureMicrophone());
    if (this.store.getState().isMuted) this.setMuted(true);
    this.store.setState({ audioTrack: this.microphone.track });
    this.applyAudioRoute();
    void this.updateCamera();
  }

  stop(options: { playsBusyTone: boolean }): void {
    this.unsubscribe();
    this.releaseCamera();
    this.store.setState({ audioTrack: null });
    this.microphone?.release();
    this.microphone = null;
    // A busy reply can come before the session that plays its tone has started.
    if (!this.callId && options.playsBusyTone) this.platform.callAudio.startSession();
    if (this.callId || options.playsBusyTone) this.platform.callAudio.stopSession(options);
    this.callId = null;
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
    if (this.microphone) this.microphone.track.enabled = !isMuted;
    if (this.callId) this.platform.callUi.setMuted(this.callId, isMuted);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.store.setState({ isSpeakerOn });
    this.applyAudioRoute();
  }

  /** Video is watched at arm's length, so it uses the speaker unless a headset is connected. */
  async preferSpeaker(): Promise<void> {
    try {
      if (!(await this.platform.callUi.hasHeadset())) this.setSpeakerOn(true);
    } catch (error) {
      logError('hasHeadset', error);
    }
  }

  applyAudioRoute(): void {
    if (!this.callId) return;
    const { isSpeakerOn } = this.store.getState();
    this.platform.callAudio.setSpeakerEnabled(isSpeakerOn);
    this.platform.callUi.setSpeakerEnabled(this.callId, isSpeakerOn);
  }

  async setCameraOn(isCameraOn: boolean): Promise<void> {
    if (isCameraOn && !(await this.notices.requestPermission('camera'))) return;
    this.store.setState({ isCameraOn });
    if (isCameraOn) await this.preferSpeaker();
    await this.updateCamera();
  }

  switchCamera(): Promise<void> {
    this.store.setState(({ facing }) => ({ facing: facing === 'user' ? 'environment' : 'user' }));
    return this.updateCamera();
  }

  private async updateCamera(): Promise<void> {
    try {
      await this.cameraMutex.runExclusive(() => this.applyCameraState());
    } catch (error) {
      if (!this.callId) return;
      logError('captureCamera', error);
      this.store.setState({ isCameraOn: false, facing: 'user' });
      this.notices.showNotice('cameraFailed');
    }
  }

  private async applyCameraState(): Promise<void> {
    const { webRtc, callUi, appState } = this.platform;
    const { isCameraOn, facing } = this.store.getState();
    const isNeeded = isCameraOn && appState.getState().status !== 'background';
    const isUpToDate = isNeeded ? this.camera?.facing === facing : this.camera === null;
    if (!this.callId || isUpToDate) return;

    // A phone cannot open both cameras, so the old one is released first.
    this.releaseCamera();
    await callUi.setCameraEnabled(this.callId, isNeeded);
    if (!isNeeded || !this.callId) return;
    const capture = this.keepUnlessStopped(await webRtc.captureCamera(facing));
    this.camera = { capture, facing };
    this.store.setState({ videoTrack: capture.track });
  }

  private releaseCamera(): void {
    this.store.setState({ videoTrack: null });
    this.camera?.capture.release();
    this.camera = null;
  }

  /** The call can end while a device is opening. */
  private keepUnlessStopped(capture: Capture): Capture {
    if (this.callId) return capture;
    capture.release();
    throw new StoppedError();
  }
}
