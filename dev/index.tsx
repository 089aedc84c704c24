import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { addSampleCases } from './sample/addSampleCases';
import { createPreviewDevice } from './standIns/previewDevice';

async function startPreview(): Promise<void> {
  const device = await createPreviewDevice();
  if (new URLSearchParams(location.search).has('sample')) {
    await addSampleCases(device);
    history.replaceState(null, '', location.pathname);
  }
  registerRootComponent(() => <App device={device} />);
}

void startPreview();
