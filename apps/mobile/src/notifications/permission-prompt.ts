import type { Platform } from '../platform';

const STORAGE_KEY = 'notificationPromptPairId';

type PromptPlatform = Pick<Platform, 'permissions' | 'preferenceStorage'>;

/** The prompt is shown once for each pair. Settings offers the permission afterwards. */
export async function isPromptDue(platform: PromptPlatform, pairId: string): Promise<boolean> {
  const [status, promptedPairId] = await Promise.all([
    platform.permissions.getStatus('notifications'),
    platform.preferenceStorage.getItem(STORAGE_KEY),
  ]);
  return status === 'requestable' && promptedPairId !== pairId;
}

export function markPromptAnswered(platform: PromptPlatform, pairId: string): Promise<void> {
  return platform.preferenceStorage.setItem(STORAGE_KEY, pairId);
}
