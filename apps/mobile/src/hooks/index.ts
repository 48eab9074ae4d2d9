export { announceText, useAnnouncement } from './use-announcement';
export { useAsyncAction } from './use-async-action';
export { useBackButton } from './use-back-button';
export { useConversation, useHasEnded, useHasPartner, usePartner } from './use-conversation';
export { useErrorFormatter } from './use-error-formatter';
export { useIsShortScreen } from './use-is-short-screen';
export {
  useFormatters,
  useLanguage,
  useLayoutDirection,
  useLeftToRightRow,
} from './use-localization';
export { useNow } from './use-now';
export { useOptionalStore } from './use-optional-store';
export { usePermissionRequest } from './use-permission-request';
export { useRejectionToast } from './use-rejection-toast';
export { useChat, useServices, useServiceScopes, useSession } from './use-services';
export { useCopyText, useOpenUrl } from './use-system-actions';
export { useIsAppActive, useIsCallOnScreen, useIsScreenVisible } from './use-visibility';
