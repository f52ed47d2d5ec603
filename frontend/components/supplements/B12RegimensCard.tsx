import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWebsite } from '../../hooks/shared/useOpenWebsite';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const SOURCE_URL = 'https://www.vegansociety.com/resources/nutrition-and-health/nutrients/vitamin-b12';
const REGIMENS = [
  { name: 'fortifiedFoods', icon: 'restaurant-outline' },
  { name: 'dailyDose', icon: 'sunny-outline' },
  { name: 'weeklyDose', icon: 'calendar-outline' },
] as const;

export function B12RegimensCard(): ReactNode {
  const { t } = useTranslation('supplements');
  const openWebsite = useOpenWebsite();
  return (
    <Card title={t('regimens.title')}>
      <Column>
        {REGIMENS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`regimens.${name}.title`)}
            subtitle={t(`regimens.${name}.description`)}
            leading={<IconTile icon={icon} tone="b12" />}
          />
        ))}
      </Column>
      <Text variant="caption" color="secondaryText">
        {t('regimens.explanation')}
      </Text>
      <Button
        isCompact
        variant="neutral"
        icon="open-outline"
        label={t('regimens.source')}
        onPress={() => openWebsite(SOURCE_URL)}
      />
    </Card>
  );
}
