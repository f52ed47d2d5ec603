import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplementRow } from './SupplementRow';
import { containsB12 } from '../../domain/supplementSchedule';
import { useSupplements } from '../../hooks/supplements/useSupplements';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function B12SupplementsCard(): ReactNode {
  const { t } = useTranslation('supplements');
  const navigation = useNavigation();
  const supplements = useSupplements().items.filter(containsB12);

  if (supplements.length === 0) {
    return (
      <Card title={t('b12.routine')}>
        <Text color="secondaryText">{t('b12.noSupplement')}</Text>
        <Button
          variant="b12"
          icon="add"
          label={t('b12.addSupplement')}
          onPress={() => navigation.navigate('SupplementEditor', { kind: 'b12' })}
        />
      </Card>
    );
  }
  return (
    <Card isList title={t('b12.routine')}>
      {supplements.map((supplement) => (
        <SupplementRow key={supplement.id} supplement={supplement} />
      ))}
    </Card>
  );
}
