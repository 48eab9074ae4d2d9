import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type AlbumRow, buildAlbumRows } from '../../attachments/album-rows';
import { EmptyState, LoadFailure, Spinner, Text } from '../../components';
import { useChat, useFormatters } from '../../hooks';
import type { ChatServices } from '../../services';
import { spacing } from '../../theme';
import { useLiveQuery } from '../attachments/use-live-query';

const PAGE_SIZE = 90;

interface AlbumListProps<Entry> {
  /** Returns the newest entries, at least `count` of them if there are as many. */
  loadEntries: (chat: ChatServices, count: number) => Promise<Entry[]>;
  columnCount: number;
  renderRow: (entries: Entry[]) => ReactElement;
  emptyIcon: LucideIcon;
  emptyText: string;
}

/** One tab of the album: its entries by month, newest first. */
export function AlbumList<Entry extends { id: string; sentAt: number }>({
  loadEntries,
  columnCount,
  renderRow,
  emptyIcon,
  emptyText,
}: AlbumListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const chat = useChat();
  const insets = useSafeAreaInsets();
  const { formatMonth } = useFormatters();
  const [count, setCount] = useState(PAGE_SIZE);
  const {
    data: entries,
    hasFailed,
    retryQuery,
  } = useLiveQuery(useCallback(() => loadEntries(chat, count), [loadEntries, chat, count]));
  const rows = useMemo(() => buildAlbumRows(entries ?? [], columnCount), [entries, columnCount]);

  function renderItem({ item }: { item: AlbumRow<Entry> }): ReactElement {
    if (item.type === 'entries') return renderRow(item.entries);
    return (
      <Text role="heading" variant="overline" color="textSecondary" style={styles.month}>
        {formatMonth(item.time)}
      </Text>
    );
  }

  if (!entries) {
    return (
      <View style={styles.centered}>
        {hasFailed ? <LoadFailure onRetry={retryQuery} /> : <Spinner />}
      </View>
    );
  }
  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.centered, { paddingBottom: insets.bottom }]}>
        <EmptyState icon={emptyIcon} title={t('media.album.emptyTitle')} body={emptyText} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderItem}
      onEndReached={() => setCount(entries.length + PAGE_SIZE)}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  month: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
