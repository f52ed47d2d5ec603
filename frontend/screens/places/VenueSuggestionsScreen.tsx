import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OsmCredit } from '../../components/places/OsmCredit';
import { SuggestionCard } from '../../components/places/SuggestionCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { useVenueSuggestionsQuery } from '../../hooks/places/useVenueSuggestions';

export function VenueSuggestionsScreen(): ReactNode {
  const { t } = useTranslation('places');
  const query = useVenueSuggestionsQuery();
  return (
    <Screen title={t('queue.title')} isScrollable={false}>
      <PagedList
        query={query}
        // The key keeps a recycled row from showing another suggestion's error.
        renderItem={(suggestion) => <SuggestionCard key={suggestion.id} suggestion={suggestion} />}
        emptyState={
          <EmptyState illustration="checkMark" title={t('queue.empty')} message={t('queue.emptyMessage')} />
        }
      />
      <OsmCredit />
    </Screen>
  );
}
