import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell is first because it opens a browser context with a third of the CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Found none of: ${candidates.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // A synthetic camera and microphone, and WebRTC between two pages over loopback.
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
  ],
};
