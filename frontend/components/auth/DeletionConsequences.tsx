import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const CONSEQUENCES = [
  { name: 'tracking', icon: 'journal-outline' },
  { name: 'content', icon: 'restaurant-outline' },
  { name: 'community', icon: 'chatbubbles-outline' },
] as const;

export function DeletionConsequences(): ReactNode {
  const { t } = useTranslation('auth');
  const { isSubscriber } = useUser();
  return (
    <>
      {CONSEQUENCES.map(({ name, icon }) => (
        <Row key={name}>
          <IconTile icon={icon} tone="danger" />
          <Column isFlexible>
            <Text>{t(`deleteAccount.consequences.${name}`)}</Text>
          </Column>
        </Row>
      ))}
      <Notice message={t('deleteAccount.exportHint')} />
      {isSubscriber && (
        <Notice tone="warning" icon="card-outline" message={t('deleteAccount.subscriptionHint')} />
      )}
    </>
  );
}
