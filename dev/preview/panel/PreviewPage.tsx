import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { FakePlatformServices } from '../../fake-platform/createFakePlatformServices';
import { buildPhonePath } from '../phoneLaunchOptions';
import { PHONE_HEIGHT_BY_WIDTH } from '../phoneSizes';
import { ChoiceGroup } from './ChoiceGroup';
import { FAULT_CHOICES, INSTALL_CHOICES, THEME_CHOICES, WIDTH_CHOICES } from './choices';
import { DemoCredentials } from './DemoCredentials';
import { resetDemoStores, setFaults } from './fakeStoreControl';

export function PreviewPage(): ReactElement {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const [install, setInstall] = useState(INSTALL_CHOICES[0]);
  const [fault, setFault] = useState(FAULT_CHOICES[0]);
  const [theme, setTheme] = useState(THEME_CHOICES[0]);
  const [size, setSize] = useState(WIDTH_CHOICES[0]);
  const [isOffline, setIsOffline] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    void setFaults(fault.faults);
  }, [fault]);

  /** Does nothing while the phone is loading. */
  function updatePlatform(update: (platform: FakePlatformServices) => void): void {
    const platform = phoneRef.current?.contentWindow?.phone?.platform;
    if (platform) update(platform);
  }

  function launchApp(choice: typeof install): void {
    const { savedStoreNames } = choice;
    setInstall(choice);
    phoneRef.current?.contentWindow?.location.replace(
      buildPhonePath({ savedStoreNames, isOffline, isCameraDenied }),
    );
  }

  function toggleOffline(): void {
    setIsOffline(!isOffline);
    updatePlatform(({ networkStatus }) => networkStatus.setConnected(isOffline));
  }

  function toggleCameraDenied(): void {
    setIsCameraDenied(!isCameraDenied);
    updatePlatform(({ permissions }) => {
      permissions.cameraPermission = isCameraDenied ? 'granted' : 'denied';
    });
  }

  function copyText(text: string): void {
    updatePlatform(({ clipboard }) => clipboard.setText(text));
    void navigator.clipboard.writeText(text);
  }

  async function resetData(): Promise<void> {
    await resetDemoStores();
    setFault(FAULT_CHOICES[0]);
    launchApp(install);
  }

  return (
    <main>
      <div className="phone" data-width={size.width}>
        <iframe
          ref={phoneRef}
          title="Phone"
          src="/phone.html"
          width={size.width}
          style={{
            height: `min(${PHONE_HEIGHT_BY_WIDTH[size.width]}px, 100vh - 56px)`,
            colorScheme: theme.colorScheme,
          }}
        />
      </div>

      <aside aria-label="Control panel">
        <header>
          <h1>Tillside preview</h1>
          <button type="button" onClick={resetData}>
            Reset demo data
          </button>
        </header>
        <DemoCredentials onCopy={copyText} />
        <ChoiceGroup
          title="Restart with"
          choices={INSTALL_CHOICES}
          selectedChoice={install}
          onSelect={launchApp}
        />
        <fieldset>
          <legend>Device</legend>
          <button type="button" aria-pressed={isOffline} onClick={toggleOffline}>
            Offline
          </button>
          <button type="button" aria-pressed={isCameraDenied} onClick={toggleCameraDenied}>
            Camera denied
          </button>
        </fieldset>
        <ChoiceGroup
          title="Store fault"
          choices={FAULT_CHOICES}
          selectedChoice={fault}
          onSelect={setFault}
        />
        <ChoiceGroup
          title="Theme"
          choices={THEME_CHOICES}
          selectedChoice={theme}
          onSelect={setTheme}
        />
        <ChoiceGroup
          title="Width"
          choices={WIDTH_CHOICES}
          selectedChoice={size}
          onSelect={setSize}
        />
        <footer>
          To use a real store, choose Fresh install and enter its address and key. The preview
          forgets them when it reloads.
        </footer>
      </aside>
    </main>
  );
}
