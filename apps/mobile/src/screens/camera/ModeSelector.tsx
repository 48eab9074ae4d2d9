import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import type { MediaFile } from '../../platform/media';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const MODES = ['image', 'video'] as const;

interface ModeSelectorProps {
  selectedMode: MediaFile['type'];
  onSelect: (mode: MediaFile['type']) => void;
}

export function ModeSelector({ selectedMode, onSelect }: ModeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.modes}>
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={styles.mode}
        >
          <Text
            variant="secondary"
            weight={600}
            color={mode === selectedMode ? 'textAccent' : 'textSecondary'}
            style={[styles.label, mode === selectedMode && styles.selectedLabel]}
          >
            {mode === 'image' ? t('media.photo') : t('media.video')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modes: { flexDirection: 'row' },
  mode: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radii.full },
  selectedLabel: { backgroundColor: colors.surface },
}));
