import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountProfileRows } from '../../components/auth/AccountProfileRows';
import { ConfirmEmailNotice } from '../../components/auth/ConfirmEmailNotice';
import { CityProfileRow } from '../../components/cities/CityProfileRow';
import { CommunityProfileRows } from '../../components/community/CommunityProfileRows';
import { DataTransferProfileRows } from '../../components/dataTransfer/DataTransferProfileRows';
import { FoodProfileRows } from '../../components/foods/FoodProfileRows';
import { ModerationProfileRow } from '../../components/moderation/ModerationProfileRow';
import { SubscriptionProfileRow } from '../../components/paywall/SubscriptionProfileRow';
import { BodyProfileRows } from '../../components/profile/BodyProfileRows';
import { PreferenceRows } from '../../components/profile/PreferenceRows';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { RecipeProfileRows } from '../../components/recipes/RecipeProfileRows';
import { HeroScreen } from '../../components/shared/HeroScreen';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { SupplementProfileRows } from '../../components/supplements/SupplementProfileRows';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useUser } from '../../context/AccountContext';
import { useProfileActions } from '../../hooks/profile/useProfileActions';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { role } = useUser();
  const navigation = useNavigation();
  const { refreshProfile } = useProfileActions();
  return (
    <HeroScreen title={t('title')} hero={<ProfileHero />} onRefresh={refreshProfile}>
      <Card isList>
        <BodyProfileRows />
      </Card>
      <OfflineBanner />
      <ConfirmEmailNotice />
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
        <PreferenceRows />
      </Card>
      <Card isList title={t('sections.account')}>
        <AccountProfileRows />
      </Card>
      <Button variant="plain" label={t('credits.title')} onPress={() => navigation.navigate('Credits')} />
    </HeroScreen>
  );
}
