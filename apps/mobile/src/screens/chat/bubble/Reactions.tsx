import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components';
import type { Message } from '../../../database/message';
import { usePartner } from '../../../hooks';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Emoji } from '../Emoji';
import { getBubbleKind } from './bubble-layout';

const EMOJI_SIZE = 14;

/** The chip that overlaps a bubble's lower edge. */
export function Reactions({
  message,
  onPress,
}: {
  message: Message;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = usePartner();
  const { partnerReaction, ownReaction } = message;
  const labels = [
    partnerReaction && t('chat.reactions.partner', { name, emoji: partnerReaction }),
    ownReaction && t('chat.reactions.own', { emoji: ownReaction }),
  ];
  return (
    <Touchable
      testID="message-reactions"
      aria-label={labels.filter(Boolean).join(', ')}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={[styles.chip, getBubbleKind(message) === 'filled' && styles.overlapping]}
    >
      {partnerReaction !== null && <Emoji size={EMOJI_SIZE}>{partnerReaction}</Emoji>}
      {ownReaction !== null && <Emoji size={EMOJI_SIZE}>{ownReaction}</Emoji>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm - spacing.xxs,
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  overlapping: { marginTop: spacing.xxs - spacing.sm, marginHorizontal: spacing.sm },
}));
