import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../constants/theme';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content at the end of the pressable area. A pressable row without it or `action` shows a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  isDestructive,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="strong" color={isDestructive ? 'dangerText' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && !action && <Icon name="chevron-forward" size={18} color="neutral" />)}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 54,
    paddingVertical: spacing.xs + 2,
  },
});
