import { type ReactNode, useState } from 'react';

import { RecipeBrowser } from '../../components/recipes/RecipeBrowser';
import { RecipesHeader } from '../../components/recipes/RecipesHeader';
import { Column } from '../../components/ui/Layout';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';

export function RecipesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  return (
    <Column isFlexible>
      <RecipesHeader searchText={searchText} onChangeSearchText={setSearchText} />
      <RecipeBrowser searchText={debouncedText} onClearSearch={() => setSearchText('')} />
    </Column>
  );
}
