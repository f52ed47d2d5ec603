import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupplementRead } from '../../api/generated';
import { hasDose } from '../../domain/supplementSchedule';
import { useToday } from '../../hooks/shared/useClock';
import { useDayDoses, useDoseActions } from '../../hooks/supplements/useDoses';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

type Props = { supplement: SupplementRead };

/** Opens the editor. Its button logs a dose today whatever the schedule, for a dose that is late. */
export function SupplementRow({ supplement }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatLabel, formatSchedule } = useSupplementFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { logDose } = useDoseActions();
  const isTakenToday = hasDose(useDayDoses(today).loggedDoses, supplement);
  return (
    <ListRow
      title={supplement.name}
      subtitle={`${formatLabel(supplement)} · ${formatSchedule(supplement)}`}
      leading={<SupplementThumbnail kind={supplement.kind} />}
      onPress={() => navigation.navigate('SupplementEditor', { kind: supplement.kind, supplement })}
      action={
        isTakenToday ? (
          <Badge icon="checkmark" label={t('dose.takenToday')} />
        ) : (
          <Button
            isCompact
            variant="b12"
            label={t('dose.take')}
            accessibilityLabel={t('dose.takeToday', { name: supplement.name })}
            onPress={() => logDose(supplement, today)}
          />
        )
      }
    />
  );
}
