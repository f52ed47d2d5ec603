import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadCard } from './ThreadCard';
import type { ThreadCategory } from '../../api/generated';
import { THREAD_CATEGORIES, useThreadsQuery } from '../../hooks/community/useForum';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';
import { EmptyState } from '../shared/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { ChipScroller } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { RadioChips } from '../ui/RadioChips';
import { SearchField } from '../ui/SearchField';

export function ForumSection(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [category, setCategory] = useState<ThreadCategory>();
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const query = useThreadsQuery({ category, q: debouncedSearchText });
  const isSearching = debouncedSearchText !== '';

  function openComposer(): void {
    navigation.navigate('NewThread', { category });
  }

  return (
    <PagedList
      query={query}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      header={
        <Column gap="xs">
          <Row gap="sm">
            <Column isFlexible>
              <SearchField placeholder={t('forum.search')} value={searchText} onChangeText={setSearchText} />
            </Column>
            <IconButton
              icon="add"
              variant="primary"
              size={46}
              label={t('forum.newPost')}
              onPress={openComposer}
            />
          </Row>
          <ChipScroller>
            <RadioChips
              values={[undefined, ...THREAD_CATEGORIES]}
              selectedValue={category}
              getLabel={(value) => t(value ? `forum.categories.${value}` : 'forum.all')}
              onSelect={setCategory}
            />
          </ChipScroller>
          {query.data && <OfflineBanner />}
        </Column>
      }
      emptyState={
        <EmptyState
          illustration={isSearching ? 'magnifyingGlass' : 'speechBalloon'}
          title={t(isSearching ? 'forum.noResultsTitle' : 'forum.emptyTitle')}
          message={t(isSearching ? 'forum.noResultsMessage' : 'forum.emptyMessage')}
          action={{ label: t('forum.emptyAction'), onPress: openComposer }}
        />
      }
    />
  );
}
