import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Touchable } from '../../../components';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../../theme';
import { Emoji } from '../Emoji';
import { QUICK_REACTIONS } from '../emoji-text';

interface QuickReactionsProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({
  selectedEmoji,
  onSelect,
  onOpenPicker,
}: QuickReactionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A reaction from the picker takes the last position, so that one tap removes it.
  const choices =
    selectedEmoji === null || QUICK_REACTIONS.includes(selectedEmoji)
      ? QUICK_REACTIONS
      : [...QUICK_REACTIONS.slice(0, -1), selectedEmoji];
  return (
    <View style={styles.row}>
      {choices.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === selectedEmoji}
          aria-label={emoji}
          onPress={() => onSelect(emoji)}
          style={[styles.choice, emoji === selectedEmoji && styles.selected]}
        >
          <Emoji size={iconSizes.lg}>{emoji}</Emoji>
        </Touchable>
      ))}
      <IconButton icon={Plus} label={t('chat.reactions.more')} onPress={onOpenPicker} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.bubble,
    backgroundColor: colors.sheet,
  },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bubble - spacing.xs,
  },
  selected: { backgroundColor: colors.border },
}));
