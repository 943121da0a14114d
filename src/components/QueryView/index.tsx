import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';

interface QueryViewProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  /** The heights of the cards that the content will have, so that nothing jumps. */
  skeleton: readonly number[];
  /** For one section of a screen. By default the view is the whole body of a `Screen`. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, skeleton, isInline, children }: QueryViewProps<Data>) {
  if (query.isError) {
    const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
    return isInline ? (
      <Banner tone="danger" message="This couldn’t be read from your phone." action={retryAction} />
    ) : (
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title="That didn’t load"
          message="Nestkeep couldn’t read this from your phone. Nothing was changed."
          action={retryAction}
        />
      </ScrollContent>
    );
  }
  if (query.data === undefined) {
    const placeholder = <Skeleton cardHeights={skeleton} />;
    return isInline ? placeholder : <ScrollContent>{placeholder}</ScrollContent>;
  }
  return children(query.data);
}
