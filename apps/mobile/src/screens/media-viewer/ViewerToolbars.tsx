import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Text, UserText } from '../../components';
import { hasLocalFile } from '../../database/attachment';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useFormatters, useNow, usePartner } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { MINUTE_MS } from '../../utils/time';
import { useSaveAction, useShareAction } from '../attachments/use-export-actions';

const MAX_CAPTION_HEIGHT = 112;

interface ViewerToolbarsProps {
  message: AttachmentMessage;
  /** The video controls. */
  children: ReactNode;
}

export function ViewerToolbars({ message, children }: ViewerToolbarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const partner = usePartner();
  const now = useNow(MINUTE_MS);
  const { formatDay, formatTime } = useFormatters();
  const share = useShareAction(message);
  const save = useSaveAction(message);
  const canExport = hasLocalFile(message.attachment);

  return (
    <View pointerEvents="box-none" style={styles.toolbars}>
      <View style={[styles.toolbar, { paddingTop: insets.top }]}>
        <View style={styles.row}>
          <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          <View style={styles.title}>
            <Text role="heading" weight={600} numberOfLines={1}>
              {message.fromMe ? t('chat.you') : partner.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {`${formatDay(message.sentAt, now)} · ${formatTime(message.sentAt)}`}
            </Text>
          </View>
        </View>
      </View>

      <View style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
        {message.body !== null && (
          <ScrollView style={styles.captionScroll} contentContainerStyle={styles.caption}>
            <UserText text={message.body} />
          </ScrollView>
        )}
        {children}
        <View style={styles.row}>
          <IconButton
            icon={Share}
            label={t('media.share')}
            disabled={!canExport || share.isPending}
            onPress={() => share.run()}
          />
          <Button
            variant="text"
            style={styles.chatButton}
            label={t('media.showInChat')}
            onPress={() => navigation.popTo('Chat', { messageId: message.id })}
          />
          <IconButton
            icon={Download}
            label={t('common.save')}
            disabled={!canExport || save.isPending}
            onPress={() => save.run()}
          />
        </View>
      </View>
      {save.permissionSheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbars: { flex: 1, justifyContent: 'space-between' },
  toolbar: { backgroundColor: colors.scrim },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  chatButton: { flexShrink: 1 },
  captionScroll: { maxHeight: MAX_CAPTION_HEIGHT },
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
