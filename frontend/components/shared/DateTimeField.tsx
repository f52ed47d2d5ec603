import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/shared/useFormatter';
import type { DateTimePickerProps } from '../../services/platform';
import { Field, type FieldProps } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> & {
    onChange: (value: Date) => void;
  };

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatDate(value, mode === 'date' ? 'medium' : 'time');

  function selectValue(selectedValue: Date): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps} isFocused={isOpen}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="xs" justify="space-between">
          <Text>{text}</Text>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
        </Row>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
