export { announceText, useAnnouncement } from './use-announcement';
export { useAsyncAction } from './use-async-action';
export { useBackButton } from './use-back-button';
export {
  useFormatters,
  useLanguage,
  useLayoutDirection,
  useLeftToRightRow,
} from './use-localization';
export { useNow } from './use-now';
export { useOptionalStore } from './use-optional-store';
export { usePartner } from './use-partner';
export { usePermissionRequest } from './use-permission-request';
export { useChat, useServices, useServiceScopes, useSession } from './use-services';
export { useIsShortScreen } from './use-is-short-screen';
