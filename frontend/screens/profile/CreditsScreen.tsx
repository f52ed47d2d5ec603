import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditsCard } from '../../components/profile/CreditsCard';
import { Screen } from '../../components/shared/Screen';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('credits.title')}>
      <CreditsCard
        title={t('credits.groups.nutrition')}
        names={['sr28', 'fndds', 'iodine', 'ciqual', 'mext', 'yeast', 'referenceIntakes']}
      />
      <CreditsCard title={t('credits.groups.content')} names={['foodLabels', 'recipes', 'courses']} />
      <CreditsCard title={t('credits.groups.places')} names={['openStreetMap', 'geoNames']} />
      <CreditsCard title={t('credits.groups.design')} names={['emoji', 'typeface']} />
    </Screen>
  );
}
