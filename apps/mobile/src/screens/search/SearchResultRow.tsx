import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable, UserText } from '../../components';
import type { Message } from '../../database/message';
import { useChat, useFormatters, usePartner } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { buildExcerpt } from '../../search/excerpt';
import { parseSearchTerms } from '../../search/text-folding';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

/** More than two lines can show. A long message can match one letter hundreds of times. */
const MAX_SEGMENT_COUNT = 60;

interface SearchResultRowProps {
  message: Message;
  query: string;
}

export const SearchResultRow = memo(function SearchResultRow({
  message,
  query,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const partner = usePartner();
  const { formatDay } = useFormatters();
  const { serverClock } = useChat().conversation;
  const body = message.body ?? '';
  const segments = buildExcerpt(body, parseSearchTerms(query)).slice(0, MAX_SEGMENT_COUNT);

  return (
    <Touchable
      testID="search-result"
      feedback="highlight"
      onPress={() => navigation.popTo('Chat', { messageId: message.id })}
    >
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text variant="caption" weight={600} numberOfLines={1} style={styles.sender}>
            {message.fromMe ? t('chat.you') : partner.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDay(message.sentAt, serverClock.getTime())}
          </Text>
        </View>
        <UserText text={body} numberOfLines={2}>
          {segments.map(({ text, range }, index) =>
            range ? (
              <UserText
                key={index}
                testID="search-match"
                text={body}
                color="onAccent"
                style={styles.match}
              >
                {text}
              </UserText>
            ) : (
              text
            ),
          )}
        </UserText>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', gap: spacing.md },
  sender: { flex: 1 },
  match: { borderRadius: radii.tail, backgroundColor: colors.accent },
}));
