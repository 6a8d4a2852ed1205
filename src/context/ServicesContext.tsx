import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useState, type ReactNode } from 'react';

import type { Services } from '@/services/Services';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data is local and changes only through this app's writes, which invalidate it. gcTime 0
      // drops a result when its last screen closes, so no screen opens with outdated data.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

type ServicesProviderProps = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
