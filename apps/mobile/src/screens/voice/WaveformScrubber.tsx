import type { ReactElement } from 'react';
import { resampleLevels } from '../../attachments/voice/waveform';
import type { AttachmentDescriptor } from '../../database/attachment';
import type { ContentColors } from '../attachments/content-props';
import { Scrubber } from '../attachments/Scrubber';
import type { VoicePlayback } from './use-voice-playback';
import { countBars, WaveformBars } from './WaveformBars';

interface WaveformScrubberProps {
  attachment: AttachmentDescriptor;
  playback: VoicePlayback;
  colors: ContentColors;
}

export function WaveformScrubber({
  attachment,
  playback,
  colors,
}: WaveformScrubberProps): ReactElement {
  const { waveform = [], durationMs = 0 } = attachment;
  return (
    <Scrubber
      positionMs={playback.positionMs}
      durationMs={durationMs}
      onSeek={playback.seekTo}
      renderTrack={(fraction, width) => (
        <WaveformBars
          levels={resampleLevels(waveform, countBars(width))}
          playedFraction={fraction}
          colors={colors}
        />
      )}
    />
  );
}
