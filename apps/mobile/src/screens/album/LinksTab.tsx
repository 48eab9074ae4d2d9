import LinkIcon from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Tile, Touchable, UserText } from '../../components';
import type { Message } from '../../database/message';
import { useOpenUrl } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { findLinks, type Link } from '../../search/links';
import type { ChatServices } from '../../services';
import { iconSizes, radii, sizes, spacing } from '../../theme';
import { AlbumList } from './AlbumList';
import { useDateText } from './use-date-text';

interface LinkEntry extends Link {
  id: string;
  messageId: string;
  sentAt: number;
}

function listEntries({ id, body, sentAt }: Message): LinkEntry[] {
  const links = findLinks(body ?? '');
  return links.map((link) => ({ ...link, id: `${id}/${link.start}`, messageId: id, sentAt }));
}

async function loadEntries({ search }: ChatServices, count: number): Promise<LinkEntry[]> {
  let page = await search.listLinkMessages();
  const entries = page.messages.flatMap(listEntries);
  while (entries.length < count && page.nextCursor !== null) {
    page = await search.listLinkMessages(page.nextCursor);
    entries.push(...page.messages.flatMap(listEntries));
  }
  return entries;
}

function LinkRow({ entry }: { entry: LinkEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const dateText = useDateText(entry.sentAt);
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        feedback="highlight"
        onPress={() => openUrl(entry.href)}
        style={styles.link}
      >
        <Tile size={sizes.touchTarget} radius={radii.control}>
          <Icon icon={LinkIcon} size={iconSizes.md} color="textAccent" />
        </Tile>
        <View style={styles.texts}>
          <UserText text={entry.value} weight={500} numberOfLines={1} style={styles.url} />
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={MessageSquare}
        size={iconSizes.md}
        color="textSecondary"
        label={t('media.showInChat')}
        onPress={() => navigation.popTo('Chat', { messageId: entry.messageId })}
      />
    </View>
  );
}

export function LinksTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <AlbumList
      loadEntries={loadEntries}
      columnCount={1}
      renderRow={([entry]) => <>{entry && <LinkRow entry={entry} />}</>}
      emptyIcon={LinkIcon}
      emptyText={t('media.album.emptyLinks')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  url: { alignSelf: 'flex-start', maxWidth: '100%' },
});
