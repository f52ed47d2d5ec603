import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../services/billing';
import { EmptyState } from '../shared/EmptyState';
import { OptionCard } from '../shared/OptionCard';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { offers: Offer[]; selectedOffer?: Offer; onSelect: (offer: Offer) => void };

export function OfferList({ offers, selectedOffer, onSelect }: Props): ReactNode {
  const { t } = useTranslation('paywall');
  if (offers.length === 0) {
    return (
      <Card>
        <EmptyState illustration="seedling" title={t('noOffers.title')} message={t('noOffers.message')} />
      </Card>
    );
  }
  return (
    <>
      <Column gap="gap" role="radiogroup" aria-label={t('title')}>
        {offers.map((offer) => (
          <OptionCard
            key={offer.id}
            title={t(`periods.${offer.period}.title`)}
            description={t(`periods.${offer.period}.price`, { price: offer.priceText })}
            isSelected={offer.id === selectedOffer?.id}
            onPress={() => onSelect(offer)}
          />
        ))}
      </Column>
      <Text variant="caption" color="secondaryText" align="center">
        {t('terms')}
      </Text>
    </>
  );
}
