import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The service keeps `url` and `token`, and reconnects after a reboot, until `stopStream`. */
  startStream(url: string, token: string): Promise<void>;
  stopStream(): Promise<void>;
  clearMessageNotification(): void;
  isBatteryExempt(): Promise<boolean>;
  requestBatteryExemption(): Promise<void>;
  /** Call after subscribing: emits the events that were queued before JavaScript started. */
  startEvents(): void;
  /** One JSON payload from the stream. */
  readonly onPayload: CodegenTypes.EventEmitter<string>;
  readonly onNotificationTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('TwonookPushStream');
