export type PermissionName = 'camera' | 'microphone' | 'photoLibraryAdd' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Concurrent requests for one permission share one prompt. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
