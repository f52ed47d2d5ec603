import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';

export type AddFoodTab = 'foods' | 'mine' | 'library';

type Props = EntrySlot & {
  searchText: string;
  tab: AddFoodTab;
  onChangeSearchText: (text: string) => void;
  onChangeTab: (tab: AddFoodTab) => void;
};

export function AddFoodHeader({
  date,
  meal,
  searchText,
  tab,
  onChangeSearchText,
  onChangeTab,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const tabs: Option<AddFoodTab>[] = [
    { value: 'foods', label: t(searchText.trim() === '' ? 'search.tabs.recent' : 'search.tabs.foods') },
    { value: 'mine', label: t('search.tabs.mine') },
    { value: 'library', label: t('search.tabs.library') },
  ];

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate('ScanBarcode', { date, meal });
  }

  return (
    <Column gap="gap" style={styles.header}>
      <SearchField
        autoFocus
        placeholder={t(tab === 'foods' ? 'search.placeholder' : 'search.recipePlaceholder')}
        value={searchText}
        onChangeText={onChangeSearchText}
        trailing={<IconButton icon="barcode-outline" label={t('barcode.title')} onPress={openScanner} />}
      />
      <SegmentedControl options={tabs} value={tab} onChange={onChangeTab} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
