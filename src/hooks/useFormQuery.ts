import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { StoreAccess } from '@/services/store/Store';

/** Loads a form's initial data once. Later writes do not reload it, so they cannot reset the form. */
export function useFormQuery<Data>(
  loadData: (store: StoreAccess) => Promise<Data>,
): UseQueryResult<Data> {
  const { store } = useServices();
  const formId = useId();
  return useQuery({
    queryKey: ['form', formId],
    queryFn: () => loadData(store),
    staleTime: 'static',
  });
}
