import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

/** Binds a write operation to the services, and reloads every mounted query after it succeeds. */
export function useWrite<Parameters extends unknown[], Result>(
  operation: (services: Services, ...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async (...parameters) => {
    const result = await operation(services, ...parameters);
    // Invalidation alone does not restart a first load, which may have read before the write.
    await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
    void queryClient.invalidateQueries();
    return result;
  };
}
