// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  APP_DIRECTORY,
  getPackageDirectory,
  PLATFORM_NAMES,
  runReactNative,
  type PlatformName,
} from './react-native-cli';
import { findDevelopmentSources } from './release-sources';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes an index map, with one section per module. */
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })).nonempty(),
});

/** Returns the bundle's path. Its source map is beside it. */
function buildBundle(platformName: PlatformName): string {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', platformName);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platformName}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const sourcePaths = sections.flatMap((section) => section.map.sources);
  const developmentSources = findDevelopmentSources(APP_DIRECTORY, sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
}

/** Returns the bytecode's path. */
function compileBundle(bundlePath: string): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (binaryPath === undefined) throw new Error(`hermesc has no build for ${process.platform}`);
  const hermescPath = path.join(getPackageDirectory('hermes-compiler'), 'hermesc', binaryPath);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

for (const platformName of PLATFORM_NAMES) {
  const bundlePath = buildBundle(platformName);
  assertNoDevelopmentSources(bundlePath);
  const bytecodePath = compileBundle(bundlePath);
  const sizeMb = (statSync(bytecodePath).size / 1_000_000).toFixed(1);
  console.log(`${path.relative(APP_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}
