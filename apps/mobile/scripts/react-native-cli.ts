import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');

export const PLATFORM_NAMES = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORM_NAMES)[number];

export function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Returns the command's standard output, and throws when it fails. */
export function runReactNative(commandArguments: string[]): string {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
