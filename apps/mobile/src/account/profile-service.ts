import { createStore, type StoreApi } from 'zustand/vanilla';
import { countCharacters } from '../utils/text';
import type { SignedInAccount } from './account-service';
import { type OwnProfile, updateDeviceRecord } from './device-record';

export const MAX_NAME_LENGTH = 40;
/** Base64 characters. The whole profile must fit in one envelope. */
export const MAX_PHOTO_LENGTH = 90_000;

/** Returns `input` on one line, or null when it is empty or longer than MAX_NAME_LENGTH. */
export function parseName(input: string): string | null {
  const name = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  return name !== '' && countCharacters(name) <= MAX_NAME_LENGTH ? name : null;
}

/** What the partner sees of the user. It leaves the phone only inside an envelope. */
export class ProfileService {
  readonly store: StoreApi<OwnProfile>;

  constructor(private readonly account: SignedInAccount) {
    const { name, photo, sharesTimeZone } = account.initialDevice;
    this.store = createStore(() => ({ name, photo, sharesTimeZone }));
  }

  async updateProfile(changes: Partial<OwnProfile>): Promise<void> {
    const photoLength = changes.photo?.length ?? 0;
    if (photoLength > MAX_PHOTO_LENGTH) {
      throw new RangeError(`photo length ${photoLength} exceeds ${MAX_PHOTO_LENGTH}`);
    }
    await updateDeviceRecord(this.account.database, changes);
    this.store.setState(changes);
  }
}
