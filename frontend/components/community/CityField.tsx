import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CityRead } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { CityPickerSheet } from '../shared/CityPickerSheet';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { city: CityRead | null; error?: string; onChange: (city: CityRead) => void };

export function CityField({ city, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('community');
  const { getName } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('events.form.city');
  const text = city ? getName(city) : t('events.form.chooseCity');

  function selectCity(selectedCity: CityRead): void {
    setIsOpen(false);
    onChange(selectedCity);
  }

  return (
    <Field label={label} error={error} isFocused={isOpen}>
      <Column isFlexible>
        <Touchable aria-label={`${label}: ${text}`} onPress={() => setIsOpen(true)}>
          <Row justify="space-between">
            <Text color={city ? 'text' : 'secondaryText'}>{text}</Text>
            <Icon name="chevron-down" />
          </Row>
        </Touchable>
      </Column>
      {isOpen && <CityPickerSheet onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
