import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserDeviceServices } from './services/deviceServices';
import { createBrowserMediaServices } from './services/mediaServices';
import { createBrowserNotificationServices } from './services/notificationServices';

async function startPreview() {
  // The addresses are read at run time, so that one build serves any set of ports.
  const response = await fetch('/config.json');
  const services = {
    ...createBrowserDeviceServices(await response.json()),
    ...createBrowserMediaServices(),
    ...createBrowserNotificationServices(),
  };

  registerRootComponent(() => <App services={services} />);
}

void startPreview();
