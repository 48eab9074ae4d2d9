import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, LoadFailure, Screen, showToast } from '../../components';
import { loadMediaAround } from '../../database/album-queries';
import { hasLocalFile } from '../../database/attachment';
import type { AttachmentMessage } from '../../database/attachment-queries';
import { useChat, useIsScreenVisible } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme';
import { logRejection } from '../../utils/errors';
import { useDecryptedUri } from '../attachments/use-decrypted-uri';
import { useLiveQuery } from '../attachments/use-live-query';
import { useVideoPlayback } from '../attachments/use-video-playback';
import { VideoControls } from '../attachments/VideoControls';
import { MediaPager } from './MediaPager';
import { ViewerPage } from './ViewerPage';
import { ViewerToolbars } from './ViewerToolbars';

function useReadReceipt(shownMessage: AttachmentMessage | undefined): void {
  const { readTracker } = useChat();
  useEffect(() => {
    if (shownMessage) logRejection('markOpened', readTracker.markOpened(shownMessage));
  }, [readTracker, shownMessage]);
}

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { database } = useChat().conversation;
  // A download can finish behind the lock screen or a call, where the user does not see it.
  const isVisible = useIsScreenVisible();
  const [page, setPage] = useState({ messageId: route.params.messageId, index: 0 });
  const [showsToolbars, setShowsToolbars] = useState(true);

  const {
    data: messages,
    hasFailed,
    retryQuery,
  } = useLiveQuery(
    useCallback(() => loadMediaAround(database, page.messageId), [database, page.messageId]),
  );
  const current = messages?.find(({ id }) => id === page.messageId);
  const isRemoved = messages !== undefined && current === undefined;

  const video = current?.type === 'video' && hasLocalFile(current.attachment) ? current : null;
  const playback = useVideoPlayback(useDecryptedUri(video).uri, { startsPlaying: isVisible });
  useReadReceipt(isVisible && (!video || playback.view) ? current : undefined);

  useEffect(() => {
    if (!isRemoved) return;
    showToast(t('media.removed'));
    navigation.goBack();
  }, [isRemoved, navigation, t]);

  if (!messages || !current) {
    return (
      <Screen style={styles.screen}>
        <Header leading="close" />
        {hasFailed && <LoadFailure onRetry={retryQuery} />}
      </Screen>
    );
  }

  const changePage = (step: number): void => {
    const target = messages[messages.indexOf(current) + step] ?? current;
    setPage({ messageId: target.id, index: page.index + step });
  };

  return (
    <Screen edges={[]} style={styles.screen}>
      <MediaPager
        messages={messages}
        current={current}
        pageIndex={page.index}
        renderPage={(message) => (
          <ViewerPage message={message} isCurrent={message === current} videoView={playback.view} />
        )}
        onPageChange={changePage}
        onTap={() => setShowsToolbars(!showsToolbars)}
        onDismiss={() => navigation.goBack()}
      />
      {showsToolbars && (
        <ViewerToolbars message={current}>
          {video && (
            <VideoControls playback={playback} durationMs={video.attachment.durationMs ?? 0} />
          )}
        </ViewerToolbars>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.black },
}));
