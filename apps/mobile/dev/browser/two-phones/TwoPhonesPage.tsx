import { type ReactElement, useEffect, useState } from 'react';
import logoUrl from '../logo.svg';
import type { PhoneControl } from '../phone-control';
import { DevInbox } from './DevInbox';
import { PairButton } from './PairButton';
import { PhoneFrame } from './PhoneFrame';
import { Switch } from './Switch';

export function TwoPhonesPage(): ReactElement {
  const [firstPhone, setFirstPhone] = useState<PhoneControl | null>(null);
  const [secondPhone, setSecondPhone] = useState<PhoneControl | null>(null);
  const [isDark, setIsDark] = useState(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorScheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    firstPhone?.setColorScheme(colorScheme);
    secondPhone?.setColorScheme(colorScheme);
  }, [firstPhone, secondPhone, colorScheme]);

  return (
    <main style={{ colorScheme }}>
      <div className="sidebar">
        <header>
          <img src={logoUrl} alt="" />
          <span>Twonook preview</span>
        </header>
        <h1>Two phones, one real server</h1>
        <p>
          Each phone has its own keys and storage. Pair them and say hello, or sign in by hand with
          any address.
        </p>
        <PairButton firstPhone={firstPhone} secondPhone={secondPhone} />
        <DevInbox />
        <Switch label="Dark mode" isOn={isDark} onChange={setIsDark} />
      </div>
      <div className="phones">
        <PhoneFrame name="a" title="Phone A" phone={firstPhone} onLoad={setFirstPhone} />
        <PhoneFrame name="b" title="Phone B" phone={secondPhone} onLoad={setSecondPhone} />
      </div>
    </main>
  );
}
