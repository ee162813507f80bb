import { useState, type ReactElement } from 'react';
import { BILLING_MODES } from 'dev/billing/localBilling';
import { uninstall } from 'dev/browser/installation';
import { readSimulation, simulate } from 'dev/browser/simulation';
import { ClockControls } from './ClockControls';
import { Options } from './Options';

const SIZES = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

type Size = keyof typeof SIZES;

/** The app at phone size, with a panel that stands in for the world around it. */
export function Workbench(): ReactElement {
  const [{ offline, billingMode }] = useState(readSimulation);
  const [size, setSize] = useState<Size>('medium');
  const [installed, setInstalled] = useState(true);

  const reinstall = async (): Promise<void> => {
    setInstalled(false);
    await uninstall();
    setInstalled(true);
  };

  return (
    <main>
      <div className="phone" style={SIZES[size]}>
        {installed && <iframe title="Zizheng" src="phone.html" />}
      </div>
      <aside>
        <h1>字正 Zizheng</h1>
        <p>
          These controls are not part of the app. Light and dark follow your
          system.
        </p>
        <ClockControls />
        <Options
          label="Phone"
          options={Object.keys(SIZES) as Size[]}
          value={size}
          onChange={setSize}
        />
        <Options
          label="Network"
          options={['online', 'offline']}
          value={offline ? 'offline' : 'online'}
          onChange={network => simulate({ offline: network === 'offline' })}
        />
        <Options
          label="App store"
          options={BILLING_MODES}
          value={billingMode}
          onChange={mode => simulate({ billingMode: mode })}
        />
        <button onClick={() => void reinstall()}>Reinstall the app</button>
      </aside>
    </main>
  );
}
