import { useNavigation } from '@react-navigation/native';
import { isAxiosError } from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { type PurchaseRequest, usePurchase } from '../../hooks/billing/useBilling';
import type { Offer } from '../../services/billing';
import { playSaveHaptic, showToast } from '../../services/feedback';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type Props = { offer?: Offer };

export function PurchaseActions({ offer }: Props): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  const { mutate, data: isPurchased, variables: lastRequest, error, isIdle, isPending } = usePurchase();
  const isRestoring = lastRequest?.type === 'restore';

  function submitRequest(request: PurchaseRequest): void {
    mutate(request, {
      onSuccess: (hasSubscription) => {
        if (!hasSubscription) return;
        playSaveHaptic();
        showToast(t('welcome'));
        navigation.goBack();
      },
    });
  }

  if (isSubscriber && isIdle) return <Button label={t('common:done')} onPress={navigation.goBack} />;
  return (
    <>
      {error && (
        <ErrorNotice
          error={isAxiosError(error) ? error : 'purchase_failed'}
          onRetry={() => submitRequest(lastRequest)}
        />
      )}
      {isRestoring && isPurchased === false && <Notice message={t('nothingToRestore')} />}
      {offer && (
        <Button
          label={t('buy', { price: t(`periods.${offer.period}.price`, { price: offer.priceText }) })}
          isLoading={isPending && !isRestoring}
          isDisabled={isPending}
          onPress={() => submitRequest({ type: 'buy', offerId: offer.id })}
        />
      )}
      <Button
        isCompact={offer !== undefined}
        variant={offer ? 'plain' : 'tinted'}
        label={t('restore')}
        isLoading={isPending && isRestoring}
        isDisabled={isPending}
        onPress={() => submitRequest({ type: 'restore' })}
      />
    </>
  );
}
