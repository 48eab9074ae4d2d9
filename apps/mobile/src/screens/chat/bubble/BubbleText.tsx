import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import type { Message } from '../../../database/message';
import { useLayoutDirection, useOpenUrl } from '../../../hooks';
import { findLinks } from '../../../search/links';
import { splitText } from '../../../search/text-segments';
import { hasNonLatinLetters, spacing } from '../../../theme';
import { canShareLastLine, getTextDirection } from './bubble-layout';
import { BubbleFooter, FooterSpacer } from './BubbleFooter';

interface BubbleTextProps {
  message: Message;
  body: string;
  numberOfLines?: number;
  onLongPress?: () => void;
}

/** A message's text or caption, with tappable links and the footer. */
export function BubbleText({
  message,
  body,
  numberOfLines,
  onLongPress,
}: BubbleTextProps): ReactElement {
  const openUrl = useOpenUrl();
  const layoutDirection = useLayoutDirection();
  const segments = useMemo(() => splitText(body, findLinks(body)), [body]);
  const isFooterInline = numberOfLines === undefined && canShareLastLine(body, layoutDirection);
  const directionStyle = { writingDirection: getTextDirection(body, layoutDirection) };
  const isLatin = !hasNonLatinLetters(body);
  const { fromMe } = message;

  return (
    <View style={styles.container}>
      <Text
        isLatin={isLatin}
        color={fromMe ? 'onAccent' : 'textPrimary'}
        numberOfLines={numberOfLines}
        style={directionStyle}
      >
        {segments.map(({ text, range: link }, index) =>
          link ? (
            <Text
              key={index}
              role="link"
              isLatin={isLatin}
              color={fromMe ? 'onAccent' : 'textAccent'}
              onPress={() => openUrl(link.href)}
              onLongPress={onLongPress}
              style={[directionStyle, styles.link]}
            >
              {text}
            </Text>
          ) : (
            <Text
              key={index}
              isLatin={isLatin}
              color={fromMe ? 'onAccent' : 'textPrimary'}
              style={directionStyle}
            >
              {text}
            </Text>
          ),
        )}
        {isFooterInline && <FooterSpacer message={message} />}
      </Text>
      <View style={isFooterInline ? styles.inlineFooter : styles.separateFooter}>
        <BubbleFooter message={message} backdrop={fromMe ? 'accent' : 'surface'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  link: { textDecorationLine: 'underline' },
  inlineFooter: { position: 'absolute', end: spacing.md - spacing.xxs, bottom: spacing.sm + 1 },
  separateFooter: { marginTop: spacing.xxs, marginEnd: -spacing.xxs },
});
