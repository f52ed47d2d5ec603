import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/dates';
import { containsB12, findB12Supplement } from '../../domain/supplementSchedule';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useDayDoses, useDoseActions } from '../../hooks/supplements/useDoses';
import { useSupplements } from '../../hooks/supplements/useSupplements';
import { Button } from '../ui/Button';

type Props = {
  date: CalendarDate;
  /** Offers the editor to a member who has no supplement with B12. */
  isSetupOffered: boolean;
};

export function B12DoseButton({ date, isSetupOffered }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatNutrient } = useFormatter();
  const navigation = useNavigation();
  const { items: supplements, query } = useSupplements();
  const dueSupplement = findB12Supplement(useDayDoses(date).dueSupplements);
  const { logDose } = useDoseActions();

  if (dueSupplement) {
    return (
      <Button
        isCompact
        variant="b12"
        icon="add"
        label={t('dose.takeNamed', { name: formatNutrient('b12', dueSupplement.nutrients.b12) })}
        onPress={() => logDose(dueSupplement, date)}
        style={styles.button}
      />
    );
  }
  if (!isSetupOffered || query.data === undefined || supplements.some(containsB12)) return null;
  return (
    <Button
      isCompact
      variant="b12"
      label={t('b12.setUp')}
      accessibilityLabel={t('b12.addSupplement')}
      onPress={() => navigation.navigate('SupplementEditor', { kind: 'b12' })}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '46%' },
});
