import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { icon: IconName; label: string; detail: string; onPress: () => void };

/** The last row of a card, which opens another screen. */
export function CardLink({ icon, label, detail, onPress }: Props): ReactNode {
  return (
    <Column style={styles.container}>
      <Divider />
      <Touchable onPress={() => onPress()}>
        <Row gap="sm">
          <Icon name={icon} size={18} color="link" />
          <Column isFlexible>
            <Text variant="label" color="link">
              {label}
            </Text>
          </Column>
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: -spacing.gap } });
