import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useOptionalStore, useServiceScopes } from '../../hooks';
import { ThemeProvider, useTheme } from '../../theme';
import { CallNoticeSheet } from './CallNoticeSheet';
import { CallScreen } from './CallScreen';
import { CALL_BAR_HEIGHT, MinimizedCallBar } from './MinimizedCallBar';

/** Draws the call above `children`: full screen, or as a bar that extends their top inset. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
  const { services, chat } = useServiceScopes();
  const theme = useTheme();
  const call = useOptionalStore(chat?.calls.store, (state) => state.call);
  const isMinimized = useOptionalStore(chat?.calls.store, (state) => state.isMinimized);
  const { isLocked: isDeviceLocked } = useStore(services.platform.deviceAuthentication.deviceLock);
  const hasBar = call !== null && isMinimized === true && !isDeviceLocked;
  const isFullScreen = call !== null && !hasBar;

  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasBar ? { ...insets, top: insets.top + CALL_BAR_HEIGHT } : insets),
    [hasBar, insets],
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={isFullScreen} collapsable={false} style={styles.fill}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {hasBar && <MinimizedCallBar call={call} />}
      <ThemeProvider name={isFullScreen ? 'brand' : theme.name}>
        {isFullScreen && <CallScreen call={call} canMinimize={!isDeviceLocked} />}
        {chat && <CallNoticeSheet />}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
