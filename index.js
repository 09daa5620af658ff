import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPhoneDeviceServices } from './src/native/phone/deviceServices';

const services = createPhoneDeviceServices();

registerRootComponent(() => <App services={services} />);
