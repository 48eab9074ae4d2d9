import { useCallback, useState, type ReactElement } from 'react';
import { PermissionSheet, type ExplainedPermission } from '../components/PermissionSheet';
import { useServices } from './use-services';

export interface PermissionRequest {
  /** Resolves to true when `name` is granted. Otherwise opens `permissionSheet`. */
  requestPermission: (name: ExplainedPermission) => Promise<boolean>;
  /** The caller renders this anywhere in its tree. */
  permissionSheet: ReactElement;
}

export function usePermissionRequest(): PermissionRequest {
  const { permissions } = useServices().platform;
  const [deniedPermission, setDeniedPermission] = useState<ExplainedPermission>('camera');
  const [isOpen, setIsOpen] = useState(false);

  const requestPermission = useCallback(
    async (name: ExplainedPermission): Promise<boolean> => {
      if ((await permissions.requestPermission(name)) === 'granted') return true;
      setDeniedPermission(name);
      setIsOpen(true);
      return false;
    },
    [permissions],
  );

  return {
    requestPermission,
    permissionSheet: (
      <PermissionSheet
        permission={deniedPermission}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
