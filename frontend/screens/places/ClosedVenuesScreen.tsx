import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OsmCredit } from '../../components/places/OsmCredit';
import { VenueCard } from '../../components/places/VenueCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { useClosedVenuesQuery } from '../../hooks/places/useVenues';

export function ClosedVenuesScreen(): ReactNode {
  const { t } = useTranslation('places');
  const query = useClosedVenuesQuery();
  return (
    <Screen title={t('closure.listTitle')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(venue) => <VenueCard venue={venue} />}
        emptyState={
          <EmptyState illustration="pushpin" title={t('closure.empty')} message={t('closure.emptyMessage')} />
        }
      />
      <OsmCredit />
    </Screen>
  );
}
