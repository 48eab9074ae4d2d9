import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/use-services';
import type { PermissionName } from '../platform/permissions';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetProps } from './Sheet';

export type ExplainedPermission = Exclude<PermissionName, 'notifications'>;

interface PermissionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  permission: ExplainedPermission;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({ permission, ...props }: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices().platform;
  return (
    <ConfirmSheet
      {...props}
      title={t(`permissions.${permission}.title`)}
      description={t(`permissions.${permission}.body`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => permissions.openSettings()}
    />
  );
}
