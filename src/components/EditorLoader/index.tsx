import { useState, type ReactNode } from 'react';

import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

interface EditorLoaderProps<Data> {
  title: string;
  query: { data?: Data; isFetching: boolean; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/**
 * Loads an editor's initial values. It keeps the first fresh result, so the form is not replaced
 * when its own save or deletion invalidates the query.
 */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  const [loadedData, setLoadedData] = useState<Data>();
  if (loadedData === undefined && query.data !== undefined && !query.isFetching && !query.isError) {
    setLoadedData(query.data);
  }
  if (loadedData !== undefined) return children(loadedData);

  return (
    <Screen header={<StackHeader isModal title={title} />}>
      <QueryView query={{ ...query, data: undefined }} skeleton={[72, 160, 72]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
