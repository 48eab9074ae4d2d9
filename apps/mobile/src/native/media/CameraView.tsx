import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../platform/media';
import { logRejection } from '../../utils/errors';
import { capturePhoto, startVideoRecording, type VideoRecording } from './camera-capture';

export function CameraView({
  ref,
  style,
  mode,
  facing,
  isFlashOn,
  videoBitRate,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice(facing);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: videoBitRate,
    enableAudio: mode === 'video',
    fileType: 'mp4',
  });
  const cameraRef = useRef<CameraRef>(null);
  const recordingRef = useRef<Promise<VideoRecording>>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [appliedConfiguration, setAppliedConfiguration] = useState<string | null>(null);
  const configuration = `${mode}/${facing}`;
  const isReady = hasStarted && appliedConfiguration === configuration;
  const hasFlash = (mode === 'image' ? device?.hasFlash : device?.hasTorch) ?? false;
  const isTorchOn = mode === 'video' && isFlashOn && hasFlash && isReady;

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) reportReady({ hasFlash });
  }, [isReady, hasFlash]);

  // The `torchMode` prop reports a refusal through `onError`, which would close the camera.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isTorchOn || !controller) return undefined;
    logRejection('enableTorch', controller.setTorchMode('on'));
    return () => logRejection('disableTorch', controller.setTorchMode('off'));
  }, [isTorchOn]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => capturePhoto(photoOutput, isFlashOn && hasFlash),
    async recordVideo(limits) {
      recordingRef.current = startVideoRecording(videoOutput, limits);
      return (await recordingRef.current).result;
    },
    async stopRecording() {
      const recording = await recordingRef.current;
      if (recording?.recorder.isRecording) await recording.recorder.stopRecording();
    },
  }));

  // The list of devices loads asynchronously.
  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={style}
      isActive
      device={device}
      outputs={[mode === 'image' ? photoOutput : videoOutput]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => setAppliedConfiguration(configuration)}
      onStarted={() => setHasStarted(true)}
      onError={onError}
    />
  );
}
