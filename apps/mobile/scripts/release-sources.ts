import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = new Set(['dev', 'test', 'bench', 'scripts']);
const TEST_FILE_PATTERN = /\.(test|jest)\.[jt]sx?$/;

/** Returns the paths, relative to `appDirectory`, that a release bundle must not contain. */
export function findDevelopmentSources(appDirectory: string, sourcePaths: string[]): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(appDirectory, path.resolve(appDirectory, sourcePath)))
    .filter((relativePath) => {
      const [topDirectory = ''] = relativePath.split(path.sep);
      return DEVELOPMENT_DIRECTORIES.has(topDirectory) || TEST_FILE_PATTERN.test(relativePath);
    });
}
