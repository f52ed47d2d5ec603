import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LEARN_CATEGORIES, type LearnFilter } from '../../domain/learnCatalogue';
import { Chip, ChipScroller } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';

type Props = { filter: LearnFilter; onChange: (filter: LearnFilter) => void };

export function LearnFilterBar({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation('learn');
  return (
    <Column gap="xs">
      <SearchField
        placeholder={t('search')}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipScroller>
        {[null, ...LEARN_CATEGORIES].map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`categories.${category ?? 'all'}`)}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
