import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, UserText } from '../../../components';
import type { Quote } from '../../../database/message';
import { usePartner } from '../../../hooks';
import { isAttachmentType } from '../../../messaging/message-rules';
import { iconSizes, spacing, type ColorName } from '../../../theme';
import { getPreviewText } from '../message-text';

const ATTACHMENT_ICONS = { image: Image, video: Video, file: FileText, voice: Mic };

interface QuotePreviewProps {
  /** Null when the quoted message is gone. */
  quote: Quote | null;
  /** Defaults to the quoted message's sender. */
  title?: string;
  titleColor: ColorName;
  textColor: ColorName;
  numberOfLines: number;
}

/** The sender and the beginning of a message, in a reply and above the composer. */
export function QuotePreview({
  quote,
  title,
  titleColor,
  textColor,
  numberOfLines,
}: QuotePreviewProps): ReactElement {
  const { t } = useTranslation();
  const partnerLabel = usePartner().name;
  const text = getPreviewText(t, quote).replace(/\s+/g, ' ');
  return (
    <>
      {quote && (
        <Text variant="caption" weight={600} color={titleColor} numberOfLines={1}>
          {title ?? (quote.fromMe ? t('chat.you') : partnerLabel)}
        </Text>
      )}
      <View style={styles.line}>
        {quote && isAttachmentType(quote.type) && (
          <Icon icon={ATTACHMENT_ICONS[quote.type]} size={iconSizes.sm} color={textColor} />
        )}
        <UserText
          text={text}
          variant="caption"
          color={textColor}
          numberOfLines={numberOfLines}
          style={styles.text}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
