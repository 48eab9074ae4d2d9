import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorText, Text } from '../../components';
import { useServices } from '../../hooks';
import type { QrScannerViewProps } from '../../platform/media/views';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface ViewfinderProps extends Omit<QrScannerViewProps, 'style'> {
  hint: string;
  errorText: string | null;
}

export function Viewfinder({ hint, errorText, ...scannerProps }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { appLock, platform } = useServices();
  const { QrScannerView } = platform;
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  return (
    <View style={styles.content}>
      <View style={styles.frame}>
        {!isLocked && <QrScannerView {...scannerProps} style={StyleSheet.absoluteFill} />}
      </View>
      <Text color="textSecondary" isCentered>
        {hint}
      </Text>
      <View style={styles.error}>
        <ErrorText text={errorText} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  frame: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.black,
  },
  error: { minHeight: sizes.touchTarget },
}));
