import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { splitIntoChunks } from '../../src/utils/arrays';
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/browser/chromium';

const IMAGES_PER_SHEET = 10;
const STYLE = `
  body { display: grid; grid: auto auto / auto-flow max-content; gap: 12px; width: max-content;
         margin: 0; padding: 12px; background: #d8d4cb; font: 16px sans-serif }
  figure { margin: 0 }
  img { display: block; margin-top: 4px; border-radius: 20px }`;

function listImagesByAge(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => /\.(light|dark)\.png$/.test(name))
    .map((name) => path.join(directory, name))
    .sort((a, b) => statSync(a).mtimeMs - statSync(b).mtimeMs);
}

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure>${path.basename(imagePath, '.png')}<img src="${source}"></figure>`;
}

/** Writes each directory's captures side by side into its sheet-N.png files, and returns their paths. */
export async function writeContactSheets(directories: string[]): Promise<string[]> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  const sheetPaths = [];
  for (const directory of directories) {
    const sheets = splitIntoChunks(listImagesByAge(directory), IMAGES_PER_SHEET);
    for (const [index, imagePaths] of sheets.entries()) {
      const sheetPath = path.join(directory, `sheet-${index + 1}.png`);
      await page.setContent(
        `<!doctype html><style>${STYLE}</style>${imagePaths.map(renderFigure).join('')}`,
      );
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await browser.close();
  return sheetPaths;
}
