import type { ReactNode } from 'react';

import { useUser } from '../../context/AccountContext';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ProfileHero(): ReactNode {
  const { displayName, email } = useUser();
  return (
    <Row gap="page">
      <Avatar name={displayName} size={64} />
      <Column isFlexible>
        <Text variant="title" color="onPrimary" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="onPrimaryMuted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Column>
    </Row>
  );
}
