import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserText } from '../../../components';
import type { Message } from '../../../database/message';
import { useLayoutDirection, useOpenUrl } from '../../../hooks';
import { findLinks } from '../../../search/links';
import { splitText } from '../../../search/text-segments';
import { spacing } from '../../../theme';
import { canShareLastLine } from './bubble-layout';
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
  const { fromMe } = message;
  const color = fromMe ? 'onAccent' : 'textPrimary';

  return (
    <View style={styles.container}>
      <UserText text={body} color={color} numberOfLines={numberOfLines}>
        {segments.map(({ text, range: link }, index) =>
          link ? (
            <UserText
              key={index}
              text={body}
              role="link"
              color={fromMe ? 'onAccent' : 'textAccent'}
              onPress={() => openUrl(link.href)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {text}
            </UserText>
          ) : (
            <UserText key={index} text={body} color={color}>
              {text}
            </UserText>
          ),
        )}
        {isFooterInline && <FooterSpacer message={message} />}
      </UserText>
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
