import { createStore } from 'zustand/vanilla';
import type { Permissions } from '../platform/permissions';
import { logError } from '../utils/errors';

type CallPermission = 'microphone' | 'camera';

/** A permission's name stands for its denial. */
export type CallNotice = CallPermission | 'cameraFailed' | 'offline' | 'keyChanged';

/** Why a call or its camera did not start. A notice stays until the user dismisses it. */
export class CallNotices {
  readonly store = createStore<{ notice: CallNotice | null }>(() => ({ notice: null }));

  constructor(private readonly permissions: Permissions) {}

  showNotice(notice: CallNotice): void {
    this.store.setState({ notice });
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  /** Resolves to whether `name` is granted, and shows its notice when it is not. */
  async requestPermission(name: CallPermission): Promise<boolean> {
    try {
      if ((await this.permissions.requestPermission(name)) === 'granted') return true;
    } catch (error) {
      logError('requestPermission', error);
    }
    this.showNotice(name);
    return false;
  }
}
