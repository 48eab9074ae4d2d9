import { loadRecord, saveFields } from '../database/records';
import type { Database } from '../database/schema';

export interface OwnProfile {
  name: string | null;
  /** A small JPEG in base64. */
  photo: string | null;
  sharesTimeZone: boolean;
}

export interface DeviceRecord extends OwnProfile {
  /** The secure storage key of this phone's identity. */
  identityStorageKey: string | null;
  /** The server's id for that identity. Null until it is uploaded. */
  keyId: number | null;
  /** False after a sign-in, until the server confirms that `keyId` is the account's current key. */
  isKeyConfirmed: boolean;
  /** While false, a pair of this account was made on another phone and can have a history. */
  hasUsedPairingCode: boolean;
}

const INITIAL_RECORD: DeviceRecord = {
  name: null,
  photo: null,
  sharesTimeZone: false,
  identityStorageKey: null,
  keyId: null,
  isKeyConfirmed: false,
  hasUsedPairingCode: false,
};

export async function loadDeviceRecord(database: Database): Promise<DeviceRecord> {
  return { ...INITIAL_RECORD, ...(await loadRecord<Partial<DeviceRecord>>(database, 'device')) };
}

export function updateDeviceRecord(
  database: Database,
  changes: Partial<DeviceRecord>,
): Promise<void> {
  return saveFields(database, 'device', changes);
}
