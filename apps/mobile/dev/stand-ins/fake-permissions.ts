import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';

export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

/** Every permission starts as `requestable`, and the user's answer to a prompt is `promptAnswer`. */
export class FakePermissions implements Permissions {
  promptAnswer: PermissionStatus = 'granted';
  openSettingsCount = 0;

  constructor(
    private statuses: PermissionStatuses = {},
    private readonly onChange?: (statuses: PermissionStatuses) => void,
  ) {}

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses = { ...this.statuses, [name]: status };
    this.onChange?.(this.statuses);
  }

  getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses[name] ?? 'requestable');
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'requestable') this.setStatus(name, this.promptAnswer);
    return this.getStatus(name);
  }

  openSettings(): Promise<void> {
    this.openSettingsCount++;
    return Promise.resolve();
  }
}
