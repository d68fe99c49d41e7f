import type { ReactElement } from 'react';

import { ConnectForm } from '../../features/connection/components/ConnectForm';
import { SetupSteps } from '../../features/connection/components/SetupSteps';
import { WelcomeBand } from '../../features/connection/components/WelcomeBand';
import { HeaderBandStatusBar } from '../../ui/components/HeaderBand';

/** The first screen while no store is saved. Saving one replaces the navigation stack. */
export function ConnectStoreScreen(): ReactElement {
  return (
    <>
      <HeaderBandStatusBar />
      <ConnectForm header={<WelcomeBand />} introduction={<SetupSteps />} />
    </>
  );
}
