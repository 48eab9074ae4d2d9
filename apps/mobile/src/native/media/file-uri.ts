const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Libraries return a path on one platform and a percent-encoded file URI on the other. */
export function convertUriToPath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}
