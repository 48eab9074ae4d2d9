import { observeStore } from '../../../src/utils/store';
import type { FakeCallAudio } from '../../stand-ins/fake-call-audio';
import type { FakeCallUi } from '../../stand-ins/fake-call-ui';

const VOLUME = 0.08;

const TONES = {
  ringtone: { frequencyHz: 880, beepSec: 0.25, periodSec: 1.2, beepCount: 40 },
  ringback: { frequencyHz: 425, beepSec: 1, periodSec: 4, beepCount: 12 },
  busy: { frequencyHz: 425, beepSec: 0.5, periodSec: 1, beepCount: 3 },
};

type ToneName = keyof typeof TONES;

function startTone(name: ToneName): AudioContext {
  const { frequencyHz, beepSec, periodSec, beepCount } = TONES[name];
  const context = new AudioContext();
  const gain = new GainNode(context, { gain: VOLUME });
  gain.connect(context.destination);
  for (let index = 0; index < beepCount; index++) {
    const oscillator = new OscillatorNode(context, { frequency: frequencyHz });
    oscillator.connect(gain);
    oscillator.start(index * periodSec);
    oscillator.stop(index * periodSec + beepSec);
  }
  return context;
}

function createTonePlayer(): (name: ToneName | null) => void {
  let context: AudioContext | null = null;
  return (name) => {
    void context?.close();
    context = name && startTone(name);
  };
}

/** Makes the stand-ins' ringtone, ringback and busy tone audible. */
export function playCallTones(callUi: FakeCallUi, callAudio: FakeCallAudio): void {
  observeStore(callAudio.store, ({ tone }) => tone, createTonePlayer());
  observeStore(
    callUi.store,
    ({ call }) => (call?.status === 'ringing' ? 'ringtone' : null),
    createTonePlayer(),
  );
}
