import type { TestPhone } from './test-phone';

/** Stops new app timers from firing, so that a timed screen stays up for a capture. */
export async function suspendTimers({ page }: TestPhone): Promise<void> {
  await page.evaluate(() => {
    window.phone.platform.clock.setTimer = () => () => undefined;
  });
}
