import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/dates';
import { findB12Supplement } from '../../domain/supplementSchedule';
import { useDayDoses, useDoseActions } from '../../hooks/supplements/useDoses';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { useSupplements } from '../../hooks/supplements/useSupplements';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = { date: CalendarDate };

/** The day's due doses, except the one beside the B12 gauge, and then every dose logged that day. */
export function DueDosesCard({ date }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatLabel, formatDoseNutrients } = useSupplementFormatter();
  const navigation = useNavigation();
  const supplements = useSupplements().items;
  const { dueSupplements, loggedDoses } = useDayDoses(date);
  const { logDose, deleteDose } = useDoseActions();

  const b12Supplement = findB12Supplement(dueSupplements);
  const listedSupplements = dueSupplements.filter((supplement) => supplement !== b12Supplement);
  if (listedSupplements.length === 0 && loggedDoses.length === 0) return null;

  return (
    <Card isList>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('title')}
        </Text>
        <IconButton
          icon="options-outline"
          variant="muted"
          label={t('manage')}
          onPress={() => navigation.navigate('Supplements')}
        />
      </Row>
      {listedSupplements.map((supplement) => (
        <ListRow
          key={supplement.id}
          title={supplement.name}
          subtitle={formatLabel(supplement)}
          leading={<SupplementThumbnail kind={supplement.kind} />}
          action={
            <Button
              isCompact
              variant="b12"
              icon="add"
              label={t('dose.take')}
              accessibilityLabel={t('dose.takeNamed', { name: supplement.name })}
              onPress={() => logDose(supplement, date)}
            />
          }
        />
      ))}
      {loggedDoses.map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.name}
          subtitle={t('dose.taken', { amount: formatDoseNutrients(entry.nutrients) })}
          leading={
            <SupplementThumbnail kind={supplements.find(({ id }) => id === entry.supplementId)?.kind} />
          }
          action={
            <IconButton
              icon="checkmark"
              variant="primary"
              size={32}
              label={t('dose.remove', { name: entry.name })}
              onPress={() => deleteDose(entry)}
            />
          }
        />
      ))}
    </Card>
  );
}
