import './system-call.css';

import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneControl } from '../phone-control';

/** The operating system's full-screen call, shown while the app itself is not on screen. */
export function SystemCallScreen({ control }: { control: PhoneControl }): ReactElement | null {
  const { callUi, appState } = control.platform;
  const { call } = useStore(callUi.store);
  const { services } = useStore(control.app);
  const { status } = useStore(appState);
  if (!call || (services && status !== 'background')) return null;

  const isRinging = call.status === 'ringing';
  return (
    <section className="system-call" aria-label="System call screen">
      <p>
        Twonook {call.kind} call{isRinging ? '' : ` · ${call.status}`}
      </p>
      <h1>{call.displayName}</h1>
      <div className="system-call-actions">
        <button type="button" className="end" onClick={() => callUi.pressEnd()}>
          <PhoneOff size={30} />
          {isRinging ? 'Decline' : 'End'}
        </button>
        {isRinging ? (
          <button type="button" className="accept" onClick={() => callUi.pressAnswer()}>
            <Phone size={30} />
            Accept
          </button>
        ) : (
          <button type="button" aria-pressed={call.isMuted} onClick={() => callUi.pressMute()}>
            <MicOff size={30} />
            Mute
          </button>
        )}
      </div>
    </section>
  );
}
