import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPhoneDeviceServices } from './src/native/phone/deviceServices';
import { createPhoneMediaServices } from './src/native/phone/mediaServices';
import { createPhoneNotificationServices } from './src/native/phone/notificationServices';

const services = {
  ...createPhoneDeviceServices(),
  ...createPhoneMediaServices(),
  ...createPhoneNotificationServices(),
};

registerRootComponent(() => <App services={services} />);
