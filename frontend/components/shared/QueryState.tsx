import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { Card } from '../ui/Card';
import { ListSkeleton } from '../ui/Skeleton';

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders `children` once `query` has data, and its loading, offline or error state until then. */
export function QueryState<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data !== undefined) return children(query.data);
  if (!query.isPaused && !query.error) return skeleton ?? <ListSkeleton />;
  return (
    <Card>
      {query.isPaused ? (
        <EmptyState illustration="satelliteAntenna" title={t('offline')} message={t('offlineMessage')} />
      ) : (
        <EmptyState
          illustration="wiltedFlower"
          title={t('errorTitle')}
          message={getErrorMessage(query.error)}
          action={{ label: t('retry'), onPress: query.refetch }}
        />
      )}
    </Card>
  );
}
