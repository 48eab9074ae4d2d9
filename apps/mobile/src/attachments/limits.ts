import { HOUR_MS, MINUTE_MS } from '../utils/time';

export const MAX_FILE_SIZE = 100_000_000;
export const MAX_SELECTION_COUNT = 30;
export const MAX_VOICE_DURATION_MS = HOUR_MS;
export const MAX_VIDEO_DURATION_MS = 3 * MINUTE_MS;
/** In bits per second. The longest video then takes about 80 MB, and its audio fits in the rest. */
export const VIDEO_BIT_RATE = 3_500_000;
/** An encoder that overshoots its bit rate stops here, with room left for the file's index. */
export const MAX_RECORDING_SIZE = 97_000_000;
