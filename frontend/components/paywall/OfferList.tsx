import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';
import type { Offer } from '../../services/billing';
import { OptionTile } from '../shared/OptionTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { offers: Offer[]; selectedOffer?: Offer; onSelect: (offer: Offer) => void };

export function OfferList({ offers, selectedOffer, onSelect }: Props): ReactNode {
  const { t } = useTranslation('paywall');
  if (offers.length === 0) {
    return <StatusCard illustration="seedling" title={t('noOffers.title')} message={t('noOffers.message')} />;
  }
  return (
    <>
      <Row role="radiogroup" aria-label={t('title')}>
        {offers.map((offer) => (
          <OptionTile
            key={offer.id}
            role="radio"
            title={t(`periods.${offer.period}.title`)}
            description={t(`periods.${offer.period}.price`, { price: offer.priceText })}
            isSelected={offer.id === selectedOffer?.id}
            onPress={() => onSelect(offer)}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText" align="center">
        {t('terms')}
      </Text>
    </>
  );
}
