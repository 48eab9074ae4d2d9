import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, ScrollScreen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import type { MediaFile } from '../../platform/media';
import { logError } from '../../utils/errors';
import { useIsInCall } from '../attachments/use-interruption';
import { MediaPreview } from '../media-preview/MediaPreview';
import { type CameraSettings, Viewfinder } from './Viewfinder';

const DEFAULT_SETTINGS: CameraSettings = { mode: 'image', facing: 'back', isFlashOn: false };

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const isInCall = useIsInCall();
  // The settings and the caption live here, so that a retake keeps them.
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [caption, setCaption] = useState('');
  const [capture, setCapture] = useState<MediaFile | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    logError('openCamera', error);
    setHasFailed(true);
  }

  if (capture) {
    return (
      <MediaPreview
        initialItems={[capture]}
        replyToId={route.params.replyToId}
        caption={caption}
        onCaptionChange={setCaption}
        onRetake={() => setCapture(null)}
      />
    );
  }

  // A call takes the camera only after the interrupted recording has been written.
  if (hasFailed || (isInCall && !isRecording)) {
    return (
      <ScrollScreen header={<Header leading="close" />} hasMargins={false}>
        <EmptyState
          icon={CameraOff}
          title={t('media.cameraUnavailable')}
          body={isInCall ? t('media.errors.inCall') : t('media.errors.cameraBusy')}
        >
          {!isInCall && <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />}
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Viewfinder
      settings={settings}
      isRecording={isRecording}
      onSettingsChange={(changes) => setSettings((current) => ({ ...current, ...changes }))}
      onRecordingChange={setIsRecording}
      onCapture={setCapture}
      onError={handleError}
    />
  );
}
