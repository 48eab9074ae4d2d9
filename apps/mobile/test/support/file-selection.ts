import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns `requestedStems`, or every file name in `directory` without `suffix` when it is empty. */
export function selectFileStems(
  directory: string,
  suffix: string,
  requestedStems: string[],
): string[] {
  const stems = readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.basename(name, suffix));
  const unknownStem = requestedStems.find((stem) => !stems.includes(stem));
  if (unknownStem) throw new Error(`Unknown name "${unknownStem}". Expected: ${stems.join(', ')}`);
  return requestedStems.length > 0 ? requestedStems : stems;
}
