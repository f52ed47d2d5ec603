import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/shared/useFormatter';
import { useLatestTargets } from '../../hooks/targets/useTargets';
import { useWeightEntries } from '../../hooks/weight/useWeightEntries';
import { useWeightFormatter } from '../../hooks/weight/useWeightFormatter';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function BodyProfileRows(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { formatNutrient } = useFormatter();
  const formatWeight = useWeightFormatter();
  const targets = useLatestTargets().data;
  const latestEntry = useWeightEntries().items.at(-1);
  return (
    <>
      <ListRow
        leading={<IconTile icon="person-outline" />}
        title={t('edit.title')}
        subtitle={t('edit.summary')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        leading={<IconTile icon="flag-outline" />}
        title={t('targets.title')}
        subtitle={targets && t('targets.perDay', { amount: formatNutrient('kcal', targets.kcal) })}
        onPress={() => navigation.navigate('Targets')}
      />
      <ListRow
        leading={<IconTile icon="scale-outline" />}
        title={t('weight.title')}
        subtitle={latestEntry && formatWeight(latestEntry.kg)}
        onPress={() => navigation.navigate('Weight')}
      />
    </>
  );
}
