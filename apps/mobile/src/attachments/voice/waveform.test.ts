import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attachmentDescriptorSchema } from '../../database/attachment';
import { buildWaveform, convertDecibelsToLevel, resampleLevels } from './waveform';

test('resampling averages a long recording and stretches a short one', () => {
  expect(resampleLevels([0, 10, 40, 60], 2)).toEqual([5, 50]);
  expect(resampleLevels([10, 40], 4)).toEqual([10, 10, 40, 40]);
});

test('a quiet recording is scaled to the full height', () => {
  expect(new Set(buildWaveform([5, 10]))).toEqual(new Set([50, 100]));
});

test('any input levels give a waveform that the partner accepts', () => {
  const property = fc.property(fc.array(fc.double({ noNaN: true })), (decibels) => {
    const waveform = buildWaveform(decibels.map(convertDecibelsToLevel));
    expect(attachmentDescriptorSchema.shape.waveform.parse(waveform)).toHaveLength(48);
  });
  fc.assert(property, { seed: 4 });
});
