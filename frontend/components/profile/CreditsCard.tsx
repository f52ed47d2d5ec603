import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWebsite } from '../../hooks/shared/useOpenWebsite';
import type { profile } from '../../locales/en/profile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

type CreditName = keyof typeof profile.credits.items;

const SOURCE_URLS: Partial<Record<CreditName, string>> = {
  sr28: 'https://fdc.nal.usda.gov/',
  referenceIntakes: 'https://www.nationalacademies.org/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org/',
  emoji: 'https://github.com/microsoft/fluentui-emoji',
  typeface: 'https://github.com/tokotype/PlusJakartaSans',
};

type Props = { title: string; names: CreditName[] };

export function CreditsCard({ title, names }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const openWebsite = useOpenWebsite();

  function renderCredit(name: CreditName): ReactNode {
    const url = SOURCE_URLS[name];
    return (
      <ListRow
        key={name}
        title={t(`credits.items.${name}.title`)}
        subtitle={t(`credits.items.${name}.description`)}
        trailing={url ? <Icon name="open-outline" size={18} color="link" /> : undefined}
        onPress={url ? () => openWebsite(url) : undefined}
      />
    );
  }

  return (
    <Card isList title={title}>
      {names.map(renderCredit)}
    </Card>
  );
}
