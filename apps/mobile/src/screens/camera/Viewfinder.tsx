import { usePreventRemove } from '@react-navigation/native';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_RECORDING_SIZE,
  MAX_VIDEO_DURATION_MS,
  VIDEO_BIT_RATE,
} from '../../attachments/limits';
import { Header, IconButton, Screen, showErrorToast } from '../../components';
import { useAsyncAction, usePermissionRequest, useServices } from '../../hooks';
import type { CameraHandle, CameraViewProps, MediaFile } from '../../platform/media';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { logRejection } from '../../utils/errors';
import { useInterruption } from '../attachments/use-interruption';
import { ModeSelector } from './ModeSelector';
import { RecordingCountdown } from './RecordingCountdown';
import { ShutterButton } from './ShutterButton';

const RECORDING_LIMITS = { maxDurationMs: MAX_VIDEO_DURATION_MS, maxSize: MAX_RECORDING_SIZE };

export type CameraSettings = Pick<CameraViewProps, 'mode' | 'facing' | 'isFlashOn'>;

interface ReadyCamera extends Pick<CameraSettings, 'mode' | 'facing'> {
  hasFlash: boolean;
}

interface ViewfinderProps {
  settings: CameraSettings;
  isRecording: boolean;
  onSettingsChange: (changes: Partial<CameraSettings>) => void;
  onRecordingChange: (isRecording: boolean) => void;
  onCapture: (capture: MediaFile) => void;
  onError: (error: unknown) => void;
}

export function Viewfinder({
  settings,
  isRecording,
  onSettingsChange,
  onRecordingChange,
  onCapture,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraView, haptics } = useServices().platform;
  const { requestPermission, permissionSheet } = usePermissionRequest();
  const cameraRef = useRef<CameraHandle>(null);
  const [readyCamera, setReadyCamera] = useState<ReadyCamera | null>(null);
  const { mode, facing, isFlashOn } = settings;
  const isReady = readyCamera?.mode === mode && readyCamera.facing === facing;

  async function captureMedia(): Promise<void> {
    const camera = cameraRef.current;
    if (!camera) return;
    haptics.playEffect('impact');
    onRecordingChange(mode === 'video');
    const capture = mode === 'video' ? camera.recordVideo(RECORDING_LIMITS) : camera.takePhoto();
    await capture.then(onCapture).finally(() => onRecordingChange(false));
  }
  const capturing = useAsyncAction('captureMedia', captureMedia, showErrorToast);

  function stopRecording(): void {
    if (cameraRef.current) logRejection('stopRecording', cameraRef.current.stopRecording());
  }
  useInterruption(stopRecording);
  usePreventRemove(isRecording, stopRecording);

  function switchCamera(): void {
    onSettingsChange({ facing: facing === 'back' ? 'front' : 'back', isFlashOn: false });
  }

  async function selectMode(nextMode: CameraSettings['mode']): Promise<void> {
    if (nextMode === 'image' || (await requestPermission('microphone'))) {
      onSettingsChange({ mode: nextMode, isFlashOn: false });
    }
  }

  return (
    <Screen style={styles.screen}>
      <Header leading="close">
        {readyCamera?.hasFlash && (
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            icon={isFlashOn ? Zap : ZapOff}
            color={isFlashOn ? 'textAccent' : 'textPrimary'}
            label={t('media.flash')}
            onPress={() => onSettingsChange({ isFlashOn: !isFlashOn })}
          />
        )}
      </Header>
      <View style={styles.preview}>
        <CameraView
          {...settings}
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          videoBitRate={VIDEO_BIT_RATE}
          onReady={({ hasFlash }) => setReadyCamera({ mode, facing, hasFlash })}
          onError={onError}
        />
      </View>
      <View style={styles.modeRow}>
        {isRecording ? (
          <RecordingCountdown />
        ) : (
          <ModeSelector
            selectedMode={mode}
            onSelect={(nextMode) => logRejection('selectMode', selectMode(nextMode))}
          />
        )}
      </View>
      <View style={styles.shutterRow}>
        <ShutterButton
          mode={mode}
          isRecording={isRecording}
          disabled={!isReady || (capturing.isPending && !isRecording)}
          onPress={isRecording ? stopRecording : capturing.run}
        />
        {!isRecording && (
          <View style={styles.switchButton}>
            <IconButton
              icon={SwitchCamera}
              label={t('media.switchCamera')}
              onPress={switchCamera}
            />
          </View>
        )}
      </View>
      {permissionSheet}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.black },
  preview: { flex: 1 },
  modeRow: {
    minHeight: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutterRow: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
  switchButton: {
    position: 'absolute',
    end: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
