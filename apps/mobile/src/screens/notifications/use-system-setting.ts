import { useEffect, useState } from 'react';
import { useIsAppActive, useServices } from '../../hooks';
import type { Platform } from '../../platform';
import { logRejection } from '../../utils/errors';

/** Reads a value now, and again whenever the user returns from the system settings. */
export function useSystemSetting<Value>(
  readSetting: (platform: Platform) => Promise<Value>,
): [value: Value | null, setValue: (value: Value) => void] {
  const { platform } = useServices();
  const isActive = useIsAppActive();
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (isActive) logRejection('readSetting', readSetting(platform).then(setValue));
  }, [platform, readSetting, isActive]);
  return [value, setValue];
}
