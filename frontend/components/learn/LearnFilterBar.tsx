import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LEARN_CATEGORIES, type LearnFilter } from '../../domain/learnCatalogue';
import { ChipScroller } from '../ui/Chip';
import { Column } from '../ui/Layout';
import { RadioChips } from '../ui/RadioChips';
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
        <RadioChips
          values={[null, ...LEARN_CATEGORIES]}
          selectedValue={filter.category}
          getLabel={(category) => t(`categories.${category ?? 'all'}`)}
          onSelect={(category) => onChange({ ...filter, category })}
        />
      </ChipScroller>
    </Column>
  );
}
