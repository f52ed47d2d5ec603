import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from '../../constants/theme';

/** A form field whose input is a wrapping row of chips. */
export function ChipField({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column>
      <Text variant="label">{label}</Text>
      <View role="group" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
