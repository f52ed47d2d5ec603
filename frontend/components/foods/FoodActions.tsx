import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntrySlot } from '../../hooks/log/useLogActions';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

type Props = { slot: EntrySlot; query: string; onQuickAdd: () => void; onSearchLibrary: () => void };

/** The ways to log something that search does not find. */
export function FoodActions({ slot, query, onQuickAdd, onSearchLibrary }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const buttonProps = { isCompact: true, variant: 'tinted', style: styles.button } as const;
  return (
    <Column gap="xs">
      {query !== '' && (
        <Button
          isCompact
          variant="tinted"
          icon="book-outline"
          label={t('search.searchLibrary')}
          onPress={onSearchLibrary}
        />
      )}
      <Row gap="sm">
        <Button {...buttonProps} icon="flash-outline" label={t('quickAdd.title')} onPress={onQuickAdd} />
        <Button
          {...buttonProps}
          icon="pricetag-outline"
          label={t('custom.create')}
          onPress={() => navigation.navigate('CustomFood', { food: { name: upperFirst(query) }, slot })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
