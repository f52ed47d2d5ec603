import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDay } from '../../domain/indicators';
import type { NutrientCode } from '../../domain/nutrients';
import { listFoodsWithoutValue, listTopSources } from '../../domain/nutrientSources';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = { code: NutrientCode; days: ReportDay[] };

/** The member's top sources in the period, and the foods that had no value. */
export function NutrientSourceCards({ code, days }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatNumber, formatNutrient, getName } = useFormatter();
  const entries = days.flatMap((day) => day.entries);
  const sources = listTopSources(entries, code);
  const foodsWithoutValue = listFoodsWithoutValue(entries, code);

  return (
    <>
      <Card isList={sources.length > 0} title={t('detail.topSources')}>
        {sources.length === 0 && <Text color="secondaryText">{t('detail.noSources')}</Text>}
        {sources.map(({ entry, amount, share }) => (
          <ListRow
            key={entry.id}
            title={getName(entry)}
            subtitle={t('detail.sourceTotal', { amount: formatNutrient(code, amount) })}
            leading={
              entry.isSupplement ? <SupplementThumbnail /> : <FoodThumbnail thumbnail={entry.thumbnail} />
            }
            trailing={
              <Text variant="strong">{t('detail.share', { percent: formatNumber(share * 100, 0) })}</Text>
            }
          />
        ))}
      </Card>
      {foodsWithoutValue.length > 0 && (
        <Card title={t('detail.unknownTitle', { count: foodsWithoutValue.length })}>
          <Text>{foodsWithoutValue.map(getName).join(' · ')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('detail.unknownMessage')}
          </Text>
        </Card>
      )}
    </>
  );
}
