import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ModalHeader } from './ModalHeader';
import { closeScreen } from './navigation';
import { NotFoundCard } from './NotFoundCard';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

type FormLoaderProps<Data> = {
  title: string;
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
};

/** Renders a form once its initial data has loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen header={<ModalHeader title={title} onClose={closeScreen} />}>
      <QueryContent query={query}>{() => <NotFoundCard />}</QueryContent>
    </Screen>
  );
}
