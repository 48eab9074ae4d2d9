import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getExtension, sanitizeFileName } from '../../attachments/file-names';
import { Icon, Spinner, Text, Tile, Touchable, UserText } from '../../components';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { iconSizes, radii, sizes, spacing, type ColorName } from '../../theme';
import type { ContentColors } from './content-props';
import { ProgressRing } from './ProgressRing';
import { useShareAction } from './use-export-actions';
import { useTransfer } from './use-transfer';

interface FileContentProps {
  message: AttachmentMessage;
  colors: ContentColors;
  footer: ReactNode;
  style?: StyleProp<ViewStyle>;
  tileColor?: ColorName;
  onLongPress?: () => void;
}

/** A file in a bubble or in the album. A tap transfers it or opens the share sheet. */
export function FileContent({
  message,
  colors,
  footer,
  style,
  tileColor = 'background',
  onLongPress,
}: FileContentProps): ReactElement {
  const { action, percent, sizeText, errorText } = useTransfer(message);
  const share = useShareAction(message);
  const name = sanitizeFileName(message.attachment.name);
  const format = getExtension(name).slice(1).toUpperCase();
  const details = [format, sizeText].filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={[name, details, errorText, action?.label].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={action?.run ?? (errorText === null ? () => share.run() : undefined)}
      onLongPress={onLongPress}
      style={[styles.content, style]}
    >
      <View style={styles.row}>
        <Tile size={sizes.touchTarget} color={tileColor} radius={radii.control}>
          {share.isPending ? (
            <Spinner />
          ) : (
            <Icon icon={action?.icon ?? FileText} size={iconSizes.md} color="textAccent" />
          )}
          {percent !== null && (
            <ProgressRing
              percent={percent}
              size={sizes.touchTarget - spacing.sm}
              color="textAccent"
            />
          )}
        </Tile>
        <View style={styles.texts}>
          <UserText
            text={name}
            color={colors.primary}
            weight={500}
            numberOfLines={2}
            style={styles.name}
          />
          <View style={styles.detailLine}>
            <Text variant="caption" color={colors.secondary} isTabular style={styles.details}>
              {details}
            </Text>
            {footer}
          </View>
        </View>
      </View>
      {errorText !== null && (
        <Text variant="caption" color={colors.error}>
          {errorText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.sm, paddingEnd: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  details: { flexGrow: 1, flexShrink: 1 },
});
