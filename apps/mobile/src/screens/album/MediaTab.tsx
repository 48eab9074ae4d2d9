import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../components';
import { type AlbumEntry, listNewestEntries } from '../../database/album-queries';
import { hasLocalFile } from '../../database/attachment';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useAppNavigation } from '../../navigation/routes';
import type { ChatServices } from '../../services';
import { createThemedStyles, spacing } from '../../theme';
import { AttachmentImage } from '../attachments/AttachmentImage';
import { MediaBadge } from '../attachments/MediaBadge';
import { useDecryptedUri } from '../attachments/use-decrypted-uri';
import { AlbumList } from './AlbumList';
import { useDateText } from './use-date-text';
import { useEntryMessages } from './use-entry-messages';

const COLUMN_COUNT = 3;
const TILE_GAP = spacing.xxs;
/** A photo that only scrolls past shows its thumbnail and is never decrypted. */
const DECRYPTION_DELAY_MS = 400;

function loadEntries({ conversation }: ChatServices, count: number): Promise<AlbumEntry[]> {
  return listNewestEntries(conversation.database, 'media', count);
}

function MediaTile({ message }: { message: AttachmentMessage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dateText = useDateText(message.sentAt);
  const { attachment } = message;
  const isPhoto = message.type === 'image';
  const photo = isPhoto && hasLocalFile(attachment) ? message : null;
  const { uri } = useDecryptedUri(photo, DECRYPTION_DELAY_MS);
  return (
    <Touchable
      testID="album-tile"
      aria-label={`${isPhoto ? t('media.photo') : t('media.video')}, ${dateText}`}
      onPress={() => navigation.navigate('MediaViewer', { messageId: message.id })}
      style={styles.tile}
    >
      <AttachmentImage thumbnail={attachment.thumbnail} uri={uri} resizeMode="cover" />
      <MediaBadge durationMs={attachment.durationMs} />
    </Touchable>
  );
}

function MediaRow({ entries }: { entries: AlbumEntry[] }): ReactElement {
  const styles = useStyles();
  const messages = useEntryMessages(entries);
  const size = (useWindowDimensions().width - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
  return (
    <View style={styles.row}>
      {messages.map((message, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, { width: size, height: size }]}>
          {message && <MediaTile key={message.id} message={message} />}
        </View>
      ))}
    </View>
  );
}

export function MediaTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <AlbumList
      loadEntries={loadEntries}
      columnCount={COLUMN_COUNT}
      renderRow={(entries) => <MediaRow entries={entries} />}
      emptyIcon={Images}
      emptyText={t('media.album.emptyMedia')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { backgroundColor: colors.surface },
  tile: { flex: 1 },
}));
