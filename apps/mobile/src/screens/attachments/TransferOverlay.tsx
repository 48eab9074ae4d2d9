import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { ProgressRing } from './ProgressRing';
import type { Transfer } from './use-transfer';

interface TransferOverlayProps {
  transfer: Transfer;
  onLongPress?: () => void;
}

/** Covers a photo or video with the progress, the problem and the action of its transfer. */
export function TransferOverlay({ transfer, onLongPress }: TransferOverlayProps): ReactElement {
  const styles = useStyles();
  const { action, percent, errorText } = transfer;
  return (
    <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {action && (
        <IconButton
          icon={action.icon}
          label={action.label}
          color="white"
          onPress={action.run}
          onLongPress={onLongPress}
          style={styles.button}
        >
          {percent !== null && (
            <ProgressRing percent={percent} size={sizes.button - spacing.xs} color="white" />
          )}
        </IconButton>
      )}
      {errorText !== null && (
        <Text variant="caption" color="white" isCentered style={styles.error}>
          {errorText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  error: {
    // Keeps clear of the bubble's time.
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
