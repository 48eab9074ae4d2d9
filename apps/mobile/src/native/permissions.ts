import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../platform/permissions';

/** From this API level, adding to the photo library needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Returns null when the system needs no permission for `name`. */
function getSystemPermission(name: Exclude<PermissionName, 'notifications'>): Permission | null {
  if (Platform.OS === 'android') {
    const { CAMERA, RECORD_AUDIO, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
    const photoLibraryAdd =
      Platform.Version < SCOPED_STORAGE_API_LEVEL ? WRITE_EXTERNAL_STORAGE : null;
    return { camera: CAMERA, microphone: RECORD_AUDIO, photoLibraryAdd }[name];
  }
  const { CAMERA, MICROPHONE, PHOTO_LIBRARY_ADD_ONLY } = PERMISSIONS.IOS;
  return { camera: CAMERA, microphone: MICROPHONE, photoLibraryAdd: PHOTO_LIBRARY_ADD_ONLY }[name];
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') return STATUSES[(await checkNotifications()).status];
  const permission = getSystemPermission(name);
  return permission === null ? 'granted' : STATUSES[await check(permission)];
}

async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return STATUSES[(await requestNotifications(['alert', 'badge', 'sound'])).status];
  }
  const permission = getSystemPermission(name);
  return permission === null ? 'granted' : STATUSES[await request(permission)];
}

/** On Android only `requestPermission` can report `blocked`: the system has no way to query it. */
export function createPermissions(): Permissions {
  const pendingRequests = new Map<PermissionName, Promise<PermissionStatus>>();
  return {
    getStatus,

    requestPermission(name) {
      const pendingRequest =
        pendingRequests.get(name) ?? showPrompt(name).finally(() => pendingRequests.delete(name));
      pendingRequests.set(name, pendingRequest);
      return pendingRequest;
    },

    openSettings: () => openSettings(),
  };
}
