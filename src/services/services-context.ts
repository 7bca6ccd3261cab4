import { createContext, use } from 'react';

import type { Services } from './create-services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires AppProviders above it');
  return services;
};

export const useAdapters = () => useServices().adapters;
