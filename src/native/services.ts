import { createContext, useContext } from 'react';

import type { DeviceServices } from './deviceServices';

/** Everything that the app needs from its platform. An entry point hands it to `<App>`. */
export type Services = DeviceServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext.Provider');
  }
  return services;
}
