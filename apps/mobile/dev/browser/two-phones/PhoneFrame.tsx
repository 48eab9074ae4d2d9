import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceStore } from '../device-state';
import type { PhoneControl } from '../phone-control';
import { StoreSelect } from './StoreSelect';
import { Switch } from './Switch';

interface PhoneFrameProps {
  /** Selects the phone's storage. */
  name: string;
  title: string;
  phone: PhoneControl | null;
  onLoad: (phone: PhoneControl | null) => void;
}

function DeviceSwitches({ device }: { device: DeviceStore }): ReactElement {
  const state = useStore(device);
  return (
    <>
      <Switch
        label="Offline"
        isOn={state.isOffline}
        onChange={(isOffline) => device.setState({ isOffline })}
      />
      <Switch
        label="Locked"
        isOn={state.isLocked}
        onChange={(isLocked) => device.setState({ isLocked })}
      />
    </>
  );
}

export function PhoneFrame({ name, title, phone, onLoad }: PhoneFrameProps): ReactElement {
  return (
    <section className="phone" aria-label={title}>
      <iframe
        title={title}
        src={`phone.html?name=${name}`}
        onLoad={(event) => onLoad(event.currentTarget.contentWindow?.phone ?? null)}
      />
      <footer>
        <h2>{title}</h2>
        {phone && <StoreSelect billing={phone.platform.billing} />}
        {phone && <DeviceSwitches device={phone.device} />}
      </footer>
    </section>
  );
}
