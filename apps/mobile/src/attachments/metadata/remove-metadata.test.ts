import { encodeUint32 } from '@twonook/crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addLocation,
  createPicture,
  createVideo,
  hashDecodedContent,
  listLocationTags,
  probeVideo,
  readTags,
  runFfmpeg,
  writeTags,
} from '../../../test/support/media/media-tools';
import { createMemorySource } from '../byte-source';
import { removeMetadata } from './remove-metadata';

async function cleanFile(content: Uint8Array, type: 'image' | 'video') {
  const source = await removeMetadata(createMemorySource(content), type);
  return source && Buffer.from(await source.readBytes(0, source.size));
}

// AVIF has the container of HEIC, which FFmpeg cannot write.
describe.each([
  ['jpg', 'image'],
  ['png', 'image'],
  ['avif', 'image'],
  ['mp4', 'video'],
  ['mov', 'video'],
] as const)('a %s file', (extension, type) => {
  const original = addLocation(
    type === 'image' ? createPicture(extension) : createVideo(extension),
  );

  test('loses its location', async () => {
    const cleaned = await cleanFile(original, type);
    expect(listLocationTags(original)).toContain('GPSLatitude');
    expect(listLocationTags(cleaned)).toEqual([]);
    expect(cleaned.toString('latin1')).not.toMatch(/Paris|48\.8584/);
  });

  test('stays valid and decodes as before', async () => {
    const cleaned = await cleanFile(original, type);
    expect(readTags(cleaned).Warning).toBeUndefined();
    expect(hashDecodedContent(cleaned)).toBe(hashDecodedContent(original));
  });

  test('is cleaned or reported as malformed when its structure is damaged', async () => {
    const edgeLength = Math.min(1500, original.length);
    const changes = fc.array(
      fc.tuple(fc.integer({ min: -edgeLength, max: edgeLength - 1 }), fc.nat(255)),
    );
    const property = fc.asyncProperty(changes, async (byteChanges) => {
      const damaged = Buffer.from(original);
      for (const [offset, byte] of byteChanges) damaged.subarray(offset)[0] = byte;
      await expect(cleanFile(damaged, type)).resolves.toBeDefined();
    });
    await fc.assert(property, { seed: 4 });
  });
});

describe('a photo', () => {
  test.each([
    [3, 'II'],
    [6, 'II'],
    [6, 'MM'],
    [7, 'MM'],
  ])('keeps Exif orientation %i in byte order %s', async (orientation, byteOrder) => {
    const tags = [`-Orientation#=${orientation}`, `-ExifByteOrder=${byteOrder}`];
    const cleaned = await cleanFile(addLocation(createPicture(), tags), 'image');
    expect(readTags(cleaned).Orientation).toBe(orientation);
  });

  test('loses the video that a motion photo appends', async () => {
    const photo = runFfmpeg(
      '-f lavfi -i testsrc=size=1600x1200,noise=alls=60 -frames:v 1 -q:v 2',
      'jpg',
    );
    const motionPhoto = Buffer.concat([photo, addLocation(createVideo())]);
    const cleaned = await cleanFile(motionPhoto, 'image');
    expect(cleaned.includes('ftyp')).toBe(false);
    expect(hashDecodedContent(cleaned)).toBe(hashDecodedContent(photo));
  });

  test('loses the video that a HEIF motion photo holds in a box', async () => {
    const photo = createPicture('avif');
    const video = addLocation(createVideo());
    const boxHeader = [encodeUint32(8 + video.length), Buffer.from('mpvd')];
    const original = Buffer.concat([photo, ...boxHeader, video]);
    const cleaned = await cleanFile(original, 'image');
    expect(original.includes('Paris')).toBe(true);
    expect(cleaned.includes('Paris')).toBe(false);
    expect(hashDecodedContent(cleaned)).toBe(hashDecodedContent(photo));
  });

  test('keeps the frames of an animated AVIF', async () => {
    const animation = runFfmpeg('-f lavfi -i testsrc=size=64x64 -frames:v 3 -cpu-used 8', 'avif');
    expect(await cleanFile(animation, 'image')).toEqual(animation);
  });

  test('keeps the bytes of a GIF without metadata, and so its animation', async () => {
    const gif = createPicture('gif');
    expect(await cleanFile(gif, 'image')).toEqual(gif);
  });

  test.each([
    ['a GIF with a location', () => addLocation(createPicture('gif'))],
    [
      'a PNG that its Exif data rotates',
      () => writeTags(createPicture('png'), ['-Orientation#=6']),
    ],
    ['a TIFF', () => addLocation(createPicture('tiff'))],
    ['a truncated JPEG', () => addLocation(createPicture()).subarray(0, -100)],
    ['an empty file', () => Buffer.of()],
  ])('is left to conversion when it is %s', async (_, createContent) => {
    expect(await cleanFile(createContent(), 'image')).toBeNull();
  });
});

describe('a video', () => {
  test('keeps its rotation', async () => {
    const cleaned = await cleanFile(addLocation(createVideo(), ['-Rotation=90']), 'video');
    expect(probeVideo(cleaned)).toContain('rotation=-90');
    expect(probeVideo(cleaned)).not.toMatch(/TAG:.*location/);
  });

  test('loses a track that records the route', async () => {
    const route =
      '1\n00:00:00,000 --> 00:00:01,000\nlatitude 48.85\n\n2\n00:00:01,000 --> 00:00:02,000\nlatitude 48.8584\n';
    const original = runFfmpeg(
      '-f lavfi -i testsrc=duration=2 -f srt -i INPUT -c:s mov_text',
      'mp4',
      Buffer.from(route),
    );
    const cleaned = await cleanFile(original, 'video');
    expect(original.includes('latitude')).toBe(true);
    expect(cleaned.includes('latitude')).toBe(false);
    expect(hashDecodedContent(cleaned)).toBe(hashDecodedContent(original));
  });

  test('in another container is not passed through', async () => {
    expect(await cleanFile(createVideo('mkv'), 'video')).toBeNull();
  });
});
