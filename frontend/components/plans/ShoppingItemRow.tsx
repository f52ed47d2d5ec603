import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ShoppingItem } from '../../domain/shoppingList';
import { useShoppingTexts } from '../../hooks/plans/useShoppingTexts';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { item: ShoppingItem; isChecked: boolean; onToggle: () => void };

export function ShoppingItemRow({ item, isChecked, onToggle }: Props): ReactNode {
  const name = useFormatter().getName(item);
  const amount = useShoppingTexts().formatAmount(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name}: ${amount}`}
      onPress={() => onToggle()}
    >
      <Row style={styles.row}>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'link' : 'neutral'}
        />
        <FoodThumbnail thumbnail={item.thumbnail} size={38} />
        <Text
          variant="strong"
          color={isChecked ? 'secondaryText' : 'text'}
          style={[styles.name, isChecked && styles.checked]}
        >
          {name}
        </Text>
        <Text variant="label" color="secondaryText">
          {amount}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + 2 },
  name: { flex: 1 },
  checked: { textDecorationLine: 'line-through' },
});
