import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { recordSubscription } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { Billing, Offer, Receipt } from '../../services/billing';

export type PurchaseRequest = { type: 'buy'; offerId: string } | { type: 'restore' };

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), gcTime: 0 });
}

async function requestReceipt(billing: Billing, request: PurchaseRequest): Promise<Receipt | null> {
  // If the store has charged but the server never got the receipt, a retry must not charge again.
  if (request.type === 'restore' || (await billing.isSubscriber())) return billing.restore();
  return billing.buy(request.offerId);
}

/** Buys or restores a subscription and records it on the server. Resolves to false without a receipt. */
export function usePurchase(): UseMutationResult<boolean, Error, PurchaseRequest> {
  const { billing } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request) => {
      const receipt = await requestReceipt(billing, request);
      if (receipt === null) return false;
      const { data: user } = await recordSubscription({ body: { receipt } });
      await session.updateUser(user);
      // Any cached response may lack content that was locked.
      void queryClient.invalidateQueries();
      return true;
    },
  });
}
