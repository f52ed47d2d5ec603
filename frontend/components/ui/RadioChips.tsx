import type { ReactNode } from 'react';

import { Chip } from './Chip';

type Props<Value> = {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** One chip for each of `values`. The parent arranges them. */
export function RadioChips<Value>({ values, selectedValue, getLabel, onSelect }: Props<Value>): ReactNode {
  return values.map((value) => (
    <Chip
      key={String(value)}
      role="radio"
      label={getLabel(value)}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}
