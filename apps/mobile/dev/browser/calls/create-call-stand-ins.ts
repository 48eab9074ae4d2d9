import { FakeCallAudio } from '../../stand-ins/fake-call-audio';
import { FakeCallUi } from '../../stand-ins/fake-call-ui';
import { BrowserWebRtc } from './browser-webrtc';
import { playCallTones } from './call-tones';

export interface CallStandIns {
  callAudio: FakeCallAudio;
  callUi: FakeCallUi;
  webRtc: BrowserWebRtc;
}

export function createCallStandIns(): CallStandIns {
  const callAudio = new FakeCallAudio();
  const callUi = new FakeCallUi();
  playCallTones(callUi, callAudio);
  return { callAudio, callUi, webRtc: new BrowserWebRtc() };
}
