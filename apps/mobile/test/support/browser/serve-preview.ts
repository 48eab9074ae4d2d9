import { VITE_CONFIG_PATH } from './build-preview';

interface RunningPreview {
  url: string;
  close: () => Promise<void>;
}

/** Serves the built preview on a free port, in front of the API on `apiPort`. */
export async function servePreview(apiPort: number): Promise<RunningPreview> {
  const { preview } = await import('vite');
  process.env.API_PORT = String(apiPort);
  const server = await preview({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: String(server.resolvedUrls?.local[0]), close: () => server.close() };
}
