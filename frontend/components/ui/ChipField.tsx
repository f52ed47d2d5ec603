import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

/** A form field whose input is a wrapping row of chips. */
export function ChipField({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column>
      <Text variant="label">{label}</Text>
      <Row isWrapping role="group" aria-label={label} gap="sm" style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
