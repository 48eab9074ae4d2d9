import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  isScannedCode,
  type ScannedObjectType,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { QrScannerViewProps } from '../../platform/media';
import { logError } from '../../utils/errors';
import { shrinkToFit } from '../../utils/geometry';
import { findQrCode } from '../../utils/qr-code';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];
const SNAPSHOT_INTERVAL_MS = 300;
const MAX_SNAPSHOT_DIMENSION = 640;

type ScannerProps = QrScannerViewProps & { device: CameraDevice };

function SystemScanner({ onCodeScanned, ...cameraProps }: ScannerProps): ReactElement {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCodeScanned(text);
    },
  });
  return <Camera {...cameraProps} isActive outputs={[output]} />;
}

async function scanSnapshot(camera: CameraRef): Promise<string | null> {
  const snapshot = await camera.takeSnapshot();
  try {
    const size = shrinkToFit(snapshot, MAX_SNAPSHOT_DIMENSION);
    const image = await snapshot.resizeAsync(size.width, size.height);
    const { width, height, buffer } = await image.toRawPixelDataAsync();
    return findQrCode({ width, height, data: new Uint8Array(buffer) });
  } finally {
    snapshot.dispose();
  }
}

function SnapshotScanner({ onCodeScanned, ...cameraProps }: ScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const reportCode = useEffectEvent(onCodeScanned);

  useEffect(() => {
    if (!isPreviewing) return undefined;
    let isStopped = false;
    async function scanUntilStopped(): Promise<void> {
      while (!isStopped && cameraRef.current) {
        try {
          const text = await scanSnapshot(cameraRef.current);
          if (text !== null && !isStopped) reportCode(text);
        } catch (error) {
          logError('scanSnapshot', error);
        }
        await new Promise<void>((resolve) => setTimeout(resolve, SNAPSHOT_INTERVAL_MS));
      }
    }
    void scanUntilStopped();
    return () => {
      isStopped = true;
    };
  }, [isPreviewing]);

  return (
    <Camera
      {...cameraProps}
      ref={cameraRef}
      isActive
      // A TextureView, which its parent's rounded corners can clip.
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
    />
  );
}

/** The camera library scans codes only on iOS, and takes snapshots only on Android. */
export function QrScannerView(props: QrScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const Scanner = Platform.OS === 'ios' ? SystemScanner : SnapshotScanner;
  return device ? <Scanner {...props} device={device} /> : null;
}
