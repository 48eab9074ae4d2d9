import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { v4 as generateUuid } from 'uuid';
import type { FileStorage } from '../../platform/media';
import { convertPathToUri, convertUriToPath } from './file-uri';

/** Inside the cache, which is the only private directory that react-native-share can share from. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/media`;

export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

/** Moves a file that a library created to where `deleteTemporaryFiles` finds it after a crash. */
export async function moveToTemporaryFile(uriOrPath: string, fileName: string): Promise<string> {
  const path = await createTemporaryPath(fileName);
  await moveFile(convertUriToPath(uriOrPath), path);
  return path;
}

export async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export function createFileStorage(): FileStorage {
  return {
    documentDirectory: DocumentDirectoryPath,
    createTemporaryPath,
    deleteTemporaryFiles: () => deletePath(TEMPORARY_DIRECTORY),

    getFileSize,
    readBytes: async (path, offset, length) =>
      toByteArray(await read(path, length, offset, 'base64')),
    appendBytes: (path, bytes) => appendFile(path, fromByteArray(bytes), 'base64'),
    async moveFile(sourcePath, destinationPath) {
      await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
      // iOS refuses to move onto an existing file.
      await deletePath(destinationPath);
      await moveFile(sourcePath, destinationPath);
    },
    deletePath,
    listFileNames: async (directory) => ((await exists(directory)) ? readdir(directory) : []),
    getFreeSpace: async () => (await getFSInfo()).freeSpace,
    getFileUri: convertPathToUri,
  };
}
