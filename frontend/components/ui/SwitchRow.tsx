import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from './ListRow';
import { useTheme } from '../../context/ThemeContext';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.neutral, true: colors.accent }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
