import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks';
import type { Platform } from '../../platform';
import { logRejection } from '../../utils/errors';

/** Reads a value now, and again whenever the user returns from the system settings. */
export function useSystemSetting<Value>(
  readSetting: (platform: Platform) => Promise<Value>,
): [value: Value | null, setValue: (value: Value) => void] {
  const { platform } = useServices();
  const isActive = useStore(platform.appState, (state) => state.status === 'active');
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (isActive) logRejection('Reading a system setting', readSetting(platform).then(setValue));
  }, [platform, readSetting, isActive]);
  return [value, setValue];
}
