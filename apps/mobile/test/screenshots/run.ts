import { spawnSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getOutputDirectory, screenVariantSchema } from '../support/browser/screen-variant';
import { selectFileStems } from '../support/file-selection';
import { writeContactSheets } from './contact-sheets';

const stringOption = { type: 'string' } as const;

async function runScenes(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: stringOption,
      language: stringOption,
      text: stringOption,
      theme: stringOption,
      density: stringOption,
      grep: { ...stringOption, default: '.' },
    },
  });
  const variant = screenVariantSchema.parse(values);
  const sceneNames = selectFileStems(__dirname, '.scene.ts', positionals);
  const directories = sceneNames.map((name) => path.join(getOutputDirectory(variant), name));
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });

  const { status } = spawnSync(
    'playwright',
    ['test', ...sceneNames.map((name) => `screenshots/${name}.scene.ts`), '--grep', values.grep],
    { stdio: 'inherit', env: { ...process.env, SCREEN_VARIANT: JSON.stringify(variant) } },
  );
  process.exitCode = status ?? 1;

  const sheetPaths = await writeContactSheets(directories.filter(existsSync));
  console.log(['Contact sheets:', ...sheetPaths].join('\n'));
}

void runScenes();
