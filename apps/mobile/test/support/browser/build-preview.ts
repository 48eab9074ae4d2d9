import path from 'node:path';

export const VITE_CONFIG_PATH = path.join(__dirname, '../../../vite.config.mts');

export default async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' });
}
