import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { type AlbumEntry, listNewestEntries } from '../../database/album-queries';
import type { AttachmentMessage } from '../../database/attachment-queries';
import type { ChatServices } from '../../services';
import { sizes, spacing } from '../../theme';
import { SURFACE_COLORS } from '../attachments/content-props';
import { FileContent } from '../attachments/FileContent';
import { AlbumList } from './AlbumList';
import { useDateText } from './use-date-text';
import { useEntryMessages } from './use-entry-messages';

function loadEntries({ conversation }: ChatServices, count: number): Promise<AlbumEntry[]> {
  return listNewestEntries(conversation.database, 'files', count);
}

function AlbumFile({ message }: { message: AttachmentMessage }): ReactElement {
  const dateText = useDateText(message.sentAt);
  return (
    <FileContent
      message={message}
      colors={SURFACE_COLORS}
      footer={
        <Text variant="caption" color="textSecondary">
          {dateText}
        </Text>
      }
      style={styles.file}
      tileColor="surface"
    />
  );
}

function FileRow({ entries }: { entries: AlbumEntry[] }): ReactElement {
  const [message] = useEntryMessages(entries);
  return (
    <View style={styles.row}>{message && <AlbumFile key={message.id} message={message} />}</View>
  );
}

export function FilesTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <AlbumList
      loadEntries={loadEntries}
      columnCount={1}
      renderRow={(entries) => <FileRow entries={entries} />}
      emptyIcon={FileText}
      emptyText={t('media.album.emptyFiles')}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget + 2 * spacing.sm },
  file: { paddingStart: spacing.lg, paddingEnd: spacing.lg },
});
