import type { AxiosAdapter } from 'axios';
import { createContext, useContext } from 'react';

import type { DeviceServices } from './deviceServices';
import type { MediaServices } from './mediaServices';
import type { NotificationServices } from './notificationServices';

/** Everything that the app needs from its platform. An entry point hands it to `<App>`. */
export interface Services extends DeviceServices, MediaServices, NotificationServices {
  /** The HTTP transport. The default is XHR. */
  httpAdapter?: AxiosAdapter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext.Provider');
  }
  return services;
}
