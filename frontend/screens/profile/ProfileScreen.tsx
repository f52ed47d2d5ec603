import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityProfileRow } from '../../components/cities/CityProfileRow';
import { CommunityProfileRows } from '../../components/community/CommunityProfileRows';
import { DataTransferProfileRows } from '../../components/dataTransfer/DataTransferProfileRows';
import { FoodProfileRows } from '../../components/foods/FoodProfileRows';
import { ModerationProfileRow } from '../../components/moderation/ModerationProfileRow';
import { SubscriptionProfileRow } from '../../components/paywall/SubscriptionProfileRow';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { RecipeProfileRows } from '../../components/recipes/RecipeProfileRows';
import { HeroScreen } from '../../components/shared/HeroScreen';
import { SupplementProfileRows } from '../../components/supplements/SupplementProfileRows';
import { Card } from '../../components/ui/Card';
import { useUser } from '../../context/AccountContext';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { role } = useUser();
  return (
    <HeroScreen title={t('title')} hero={<ProfileHero />}>
      <Card isList>
        <SubscriptionProfileRow />
      </Card>
      {role === 'moderator' && (
        <Card isList>
          <ModerationProfileRow />
        </Card>
      )}
      <Card isList title={t('sections.tracking')}>
        <SupplementProfileRows />
        <FoodProfileRows />
        <DataTransferProfileRows />
      </Card>
      <Card isList title={t('sections.mine')}>
        <RecipeProfileRows />
        <CommunityProfileRows />
      </Card>
      <Card isList title={t('sections.preferences')}>
        <CityProfileRow />
      </Card>
    </HeroScreen>
  );
}
