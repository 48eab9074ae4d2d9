import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LOCATION_TAGS = [
  '-GPSLatitude=48.8584',
  '-GPSLatitudeRef=N',
  '-GPSLongitude=2.2945',
  '-GPSLongitudeRef=E',
  '-XMP:GPSLatitude=48.8584',
  '-XMP:City=Paris',
  '-IPTC:City=Paris',
  '-Keys:GPSCoordinates=48.8584 2.2945',
  '-UserData:GPSCoordinates=48.8584 2.2945',
];

function runTool(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

function runWithFile<Result>(content: Uint8Array, task: (path: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), 'twonook-media-'));
  try {
    const path = join(directory, 'input');
    writeFileSync(path, content);
    return task(path);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** In `options`, INPUT stands for a file that holds `input`. */
export function runFfmpeg(
  options: string,
  extension: string,
  input: Uint8Array = Buffer.of(),
): Buffer {
  return runWithFile(input, (path) => {
    const args = options.split(' ').map((option) => (option === 'INPUT' ? path : option));
    runTool('ffmpeg', ['-v', 'error', ...args, `${path}.${extension}`]);
    return readFileSync(`${path}.${extension}`);
  });
}

/** A test pattern of 320 by 240 pixels. */
export function createPicture(extension = 'jpg'): Buffer {
  return runFfmpeg('-f lavfi -i testsrc=size=320x240 -frames:v 1 -cpu-used 8', extension);
}

/** Two seconds of a test pattern of 320 by 240 pixels, with a tone. */
export function createVideo(extension = 'mp4'): Buffer {
  return runFfmpeg(
    '-f lavfi -i testsrc=size=320x240:rate=10 -f lavfi -i sine -t 2 -pix_fmt yuv420p',
    extension,
  );
}

export function writeTags(content: Uint8Array, tags: string[]): Buffer {
  return runWithFile(content, (path) => {
    runTool('exiftool', ['-overwrite_original', ...tags, path]);
    return readFileSync(path);
  });
}

/** Writes a location in every form that the file's format has. */
export function addLocation(content: Uint8Array, otherTags: string[] = []): Buffer {
  return writeTags(content, [...LOCATION_TAGS, ...otherTags]);
}

/** Returns every tag that ExifTool finds, including those of embedded files and tracks. */
export function readTags(content: Uint8Array): Record<string, unknown> {
  return runWithFile(
    content,
    (path) => JSON.parse(runTool('exiftool', ['-j', '-n', '-ee', path]))[0],
  );
}

export function listLocationTags(content: Uint8Array): string[] {
  return Object.keys(readTags(content)).filter((name) => /GPS|Location|City/.test(name));
}

/** Hashes the decoded and rotated pictures and the decoded sound. */
export function hashDecodedContent(content: Uint8Array): string {
  return runFfmpeg('-xerror -i INPUT -f md5', 'txt', content).toString();
}

/** Returns FFprobe's description of the container and its streams. */
export function probeVideo(content: Uint8Array): string {
  return runWithFile(content, (path) =>
    runTool('ffprobe', ['-v', 'error', '-show_format', '-show_streams', path]),
  );
}
