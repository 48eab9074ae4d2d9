import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components';
import type { MediaFile } from '../../platform/media';
import { createThemedStyles, radii } from '../../theme';

const RING_SIZE = 76;
const DISC_SIZE = 60;
const STOP_SIZE = 30;

interface ShutterButtonProps {
  mode: MediaFile['type'];
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  isRecording,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const videoLabel = isRecording ? t('media.stopRecording') : t('media.startRecording');
  return (
    <Touchable
      aria-label={mode === 'image' ? t('media.takePhoto') : videoLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={[styles.disc, mode === 'video' && styles.video, isRecording && styles.stop]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.textPrimary,
  },
  disabled: { opacity: 0.4 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  video: { backgroundColor: colors.danger },
  stop: { width: STOP_SIZE, height: STOP_SIZE, borderRadius: radii.control },
}));
