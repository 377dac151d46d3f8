import { createContext, use } from 'react';

import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Only screens behind the lock can reach the vault');
  return services;
}
