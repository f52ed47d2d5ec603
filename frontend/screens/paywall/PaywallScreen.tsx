import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitsCard } from '../../components/paywall/BenefitsCard';
import { OfferList } from '../../components/paywall/OfferList';
import { PaywallHero } from '../../components/paywall/PaywallHero';
import { PurchaseActions } from '../../components/paywall/PurchaseActions';
import { StatusCard } from '../../components/paywall/StatusCard';
import { HeroScreen } from '../../components/shared/HeroScreen';
import { QueryState } from '../../components/shared/QueryState';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { useUser } from '../../context/AccountContext';
import { useOffers } from '../../hooks/billing/useBilling';
import { useFormatter } from '../../hooks/shared/useFormatter';
import type { Offer } from '../../services/billing';

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation('paywall');
  const { isSubscriber, subscriptionExpiresAt } = useUser();
  const { formatDate } = useFormatter();
  const offersQuery = useOffers();
  const [selectedOffer, setSelectedOffer] = useState<Offer>();
  const offer = selectedOffer ?? offersQuery.data?.[0];

  return (
    <HeroScreen title={t('title')} hero={<PaywallHero />} footer={<PurchaseActions offer={offer} />}>
      <BenefitsCard />
      {isSubscriber && subscriptionExpiresAt ? (
        <StatusCard
          illustration="partyPopper"
          title={t('active.title')}
          message={t('active.message', { date: formatDate(subscriptionExpiresAt, 'medium') })}
        />
      ) : (
        <QueryState query={offersQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(offers) => <OfferList offers={offers} selectedOffer={offer} onSelect={setSelectedOffer} />}
        </QueryState>
      )}
    </HeroScreen>
  );
}
