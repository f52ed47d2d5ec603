import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '../../components/shared/HeroScreen';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';

const RULES = [
  { name: 'kindness', icon: 'heart-outline' },
  { name: 'health', icon: 'medkit-outline' },
  { name: 'spam', icon: 'megaphone-outline' },
  { name: 'images', icon: 'image-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function CommunityRulesScreen(): ReactNode {
  const { t } = useTranslation('community');
  return (
    <HeroScreen
      title={t('rules.title')}
      hero={
        <Column gap="xs">
          <Text variant="title" color="onPrimary">
            {t('rules.heading')}
          </Text>
          <Text color="onPrimaryMuted">{t('rules.introduction')}</Text>
        </Column>
      }
    >
      <Card>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`rules.items.${name}.title`)}
            subtitle={t(`rules.items.${name}.text`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      <Notice icon="flag-outline" message={t('rules.enforcement')} />
    </HeroScreen>
  );
}
