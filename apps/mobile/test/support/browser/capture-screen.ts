import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { getOutputDirectory, readScreenVariant } from './screen-variant';

/** Video and spinners never give two equal frames. */
const MAX_FRAME_COUNT = 5;
const FRAME_INTERVAL_MS = 100;

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const nextImage = await page.screenshot({ animations: 'disabled' });
    if (nextImage.equals(image)) break;
    image = nextImage;
  }
  return image;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('.system-bars')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}\n${node.failureSummary}`,
      ),
    );
}

/** Saves the screen in each theme. A serious axe violation fails the scene, which still continues. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = readScreenVariant();
  const sceneName = path.basename(test.info().file, '.scene.ts');
  const outputDirectory = path.join(getOutputDirectory(variant), sceneName);
  await mkdir(outputDirectory, { recursive: true });

  for (const theme of variant.theme ? [variant.theme] : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme: theme });
    await writeFile(
      path.join(outputDirectory, `${name}.${theme}.png`),
      await takeStableScreenshot(page),
    );
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${name} (${theme})`)
      .toEqual([]);
  }
}
