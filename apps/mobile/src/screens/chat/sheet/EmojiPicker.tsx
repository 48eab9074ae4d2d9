import Apple from 'lucide-react-native/icons/apple';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../../theme';
import { Emoji } from '../Emoji';
import { applySkinTone, SKIN_TONES } from '../emoji-text';
import { listEmojiColumns } from './emoji-catalog';

const CATEGORIES = [
  { group: 'smileys_emotion', icon: Smile, labelKey: 'chat.emoji.smileys' },
  { group: 'people_body', icon: Hand, labelKey: 'chat.emoji.people' },
  { group: 'animals_nature', icon: Leaf, labelKey: 'chat.emoji.nature' },
  { group: 'food_drink', icon: Apple, labelKey: 'chat.emoji.food' },
  { group: 'travel_places', icon: Plane, labelKey: 'chat.emoji.travel' },
  { group: 'activities', icon: Volleyball, labelKey: 'chat.emoji.activities' },
  { group: 'objects', icon: Lightbulb, labelKey: 'chat.emoji.objects' },
  { group: 'symbols', icon: Shapes, labelKey: 'chat.emoji.symbols' },
  { group: 'flags', icon: Flag, labelKey: 'chat.emoji.flags' },
] as const;
const ROW_COUNT = 5;
const CELL_SIZE = 48;
const EMOJI_SIZE = 30;
const SKIN_TONE_SAMPLE = '✋';

/** The grid scrolls sideways, which leaves vertical drags to the sheet. */
export function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>(CATEGORIES[0]);
  const [skinToneIndex, setSkinToneIndex] = useState(0);
  const skinTone = SKIN_TONES[skinToneIndex] ?? '';
  const columns = useMemo(
    () => listEmojiColumns(category.group, skinTone, ROW_COUNT),
    [category, skinTone],
  );

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {t(category.labelKey)}
        </Text>
        {category.group === 'people_body' && (
          <Touchable
            aria-label={t('chat.emoji.skinTone')}
            onPress={() => setSkinToneIndex((skinToneIndex + 1) % SKIN_TONES.length)}
            style={[styles.cell, styles.skinTone]}
          >
            <Emoji size={iconSizes.md}>{applySkinTone(SKIN_TONE_SAMPLE, skinTone)}</Emoji>
          </Touchable>
        )}
      </View>
      <View style={styles.grid}>
        <ScrollView key={category.group} horizontal>
          {columns.map((column, columnIndex) => (
            <View key={columnIndex}>
              {column.map((emoji, rowIndex) => (
                <Touchable
                  key={rowIndex}
                  aria-label={emoji}
                  feedback="highlight"
                  onPress={() => onSelect(emoji)}
                  style={styles.cell}
                >
                  <Emoji size={EMOJI_SIZE}>{emoji}</Emoji>
                </Touchable>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {CATEGORIES.map((tab) => (
          <IconButton
            key={tab.group}
            role="tab"
            aria-selected={tab === category}
            icon={tab.icon}
            size={iconSizes.md}
            color={tab === category ? 'textAccent' : 'textSecondary'}
            label={t(tab.labelKey)}
            onPress={() => setCategory(tab)}
            style={tab === category && styles.selectedTab}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    height: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  skinTone: { height: sizes.touchTarget, backgroundColor: colors.pressed },
  grid: { height: ROW_COUNT * CELL_SIZE, paddingStart: spacing.sm },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  tabs: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-between' },
  // The border insets the highlight, which would otherwise touch the edge of the screen.
  selectedTab: {
    borderRadius: radii.control + spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.sheet,
    backgroundColor: colors.pressed,
  },
}));
