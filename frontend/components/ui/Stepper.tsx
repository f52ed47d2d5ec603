import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  /** Names the quantity in the buttons' labels: "Increase servings". */
  name: string;
  text: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({ name, text, value, min, max, step = 1, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        variant="tinted"
        size={32}
        label={t('decrease', { name })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="strong" aria-live="polite">
        {text}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        size={32}
        label={t('increase', { name })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
