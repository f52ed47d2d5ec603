import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState } from './QueryState';
import { Screen } from './Screen';

type Props = { title: string; query: UseQueryResult };

/** The loading, offline or error state of a screen whose frame needs the data of `query`. */
export function PlaceholderScreen({ title, query }: Props): ReactNode {
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
