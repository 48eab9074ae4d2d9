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
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../platform/media';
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
  const recordingRef = useRef<Promise<VideoRecording>>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const hasFlash = (mode === 'image' ? device?.hasFlash : device?.hasTorch) ?? false;
  const torchMode = mode === 'video' && isFlashOn ? 'on' : 'off';

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (hasStarted) reportReady({ hasFlash });
  }, [hasStarted, hasFlash]);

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
      style={style}
      isActive
      device={device}
      outputs={[mode === 'image' ? photoOutput : videoOutput]}
      resizeMode="contain"
      torchMode={hasStarted && device.hasTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setHasStarted(true)}
      onError={onError}
    />
  );
}
