import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { phoneDevice } from '@/infrastructure/device/phoneDevice';

function PhoneApp(): ReactElement {
  return <App device={phoneDevice} />;
}

registerRootComponent(PhoneApp);
