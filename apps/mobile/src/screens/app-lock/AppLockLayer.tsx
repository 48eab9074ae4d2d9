import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsCallOnScreen, useServices } from '../../hooks';
import { ThemeProvider } from '../../theme';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so nothing in progress is lost. */
export function AppLockLayer({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useStore(useServices().appLock.store, (state) => state.isLocked);
  const isCallOnScreen = useIsCallOnScreen();
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <ThemeProvider name="brand">
            <LockScreen isCovered={isCallOnScreen} />
          </ThemeProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
