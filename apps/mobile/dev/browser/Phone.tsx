import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import { SystemCallScreen } from './calls/SystemCallScreen';
import { LockScreen } from './LockScreen';
import { Notifications } from './Notifications';
import type { PhoneControl } from './phone-control';
import { SystemBars } from './SystemBars';

/** The app, under everything that the operating system draws. */
export function Phone({ control }: { control: PhoneControl }): ReactElement {
  const { services } = useStore(control.app);
  const { isLocked, isOffline, textSizePercent } = useStore(control.device);
  const { direction } = useStore(control.platform.layout.store);
  const { clock } = control.platform;
  // react-native-web mirrors the layout by `dir`, which React Native's types lack.
  const directionProps = { dir: direction };
  return (
    <>
      <div className="app" inert={isLocked} style={{ textSizeAdjust: `${textSizePercent}%` }}>
        <View {...directionProps} style={{ flex: 1 }}>
          {services && <App services={services} />}
        </View>
      </div>
      {isLocked && (
        <LockScreen clock={clock} onUnlock={() => control.device.setState({ isLocked: false })}>
          <Notifications control={control} />
        </LockScreen>
      )}
      <SystemCallScreen control={control} />
      <SystemBars clock={clock} isOffline={isOffline} />
    </>
  );
}
