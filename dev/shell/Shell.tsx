import { useEffect, useRef, useState } from 'react';

import type { PhoneHandle } from '../phone/phoneHandle';
import { AccountSwitcher } from './AccountSwitcher';
import { DeviceControls } from './DeviceControls';
import { Mailbox } from './Mailbox';
import { Switch } from './Switch';

const regularSize = { width: 390, height: 844 };
const smallSize = { width: 320, height: 568 };

/** The phone frame and the control panel. The app runs in an iframe, so that its window has the phone's size. */
export function Shell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle>();
  const [isDark, setIsDark] = useState(false);
  const [isSmall, setIsSmall] = useState(false);
  const [hasLargeText, setHasLargeText] = useState(false);

  useEffect(() => {
    const frame = frameRef.current;
    const handleReady = () => setPhone(frame?.contentWindow?.phone);
    frame?.addEventListener('phoneready', handleReady);
    return () => frame?.removeEventListener('phoneready', handleReady);
  }, []);

  useEffect(() => phone?.setFontScale(hasLargeText ? 2 : 1), [phone, hasLargeText]);

  function launchWithSession(session: string) {
    frameRef.current?.contentWindow?.location.replace(`phone.html?${new URLSearchParams({ session })}`);
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Phone"
        src={`phone.html${location.search}`}
        className={isSmall ? 'phone small' : 'phone'}
        style={{ ...(isSmall ? smallSize : regularSize), colorScheme: isDark ? 'dark' : 'light' }}
      />
      <aside>
        <header>
          <h1>Skillyard preview</h1>
          <p>Open a second tab to be a second person.</p>
        </header>
        <AccountSwitcher onSignedIn={launchWithSession} />
        {phone && <DeviceControls device={phone.controls.device} />}
        <section>
          <h2>Display</h2>
          <Switch label="Dark" isOn={isDark} onChange={setIsDark} />
          <Switch label="Small phone" isOn={isSmall} onChange={setIsSmall} />
          <Switch label="200% text" isOn={hasLargeText} onChange={setHasLargeText} />
        </section>
        <Mailbox />
      </aside>
    </main>
  );
}
