import { clampNumber } from '../../utils/geometry';

export const MAX_LEVEL = 100;
export const WAVEFORM_LENGTH = 48;

const SILENCE_DECIBELS = -50;

/** Maps dBFS to an integer from 0 to MAX_LEVEL. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.round(clampNumber(1 - decibels / SILENCE_DECIBELS, 0, 1) * MAX_LEVEL);
}

/** Returns exactly `count` levels, each the mean of its share of `levels`. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    const sum = levels.slice(start, end).reduce((total, level) => total + level, 0);
    return Math.round(sum / (end - start));
  });
}

/** Scales the loudest part to MAX_LEVEL, so that a whisper also has a visible shape. */
export function buildWaveform(levels: readonly number[]): number[] {
  const resampledLevels = resampleLevels(levels, WAVEFORM_LENGTH);
  const peakLevel = Math.max(1, ...resampledLevels);
  return resampledLevels.map((level) => Math.round((level / peakLevel) * MAX_LEVEL));
}
