import { useEffect, useState } from 'react';
import { useServices } from 'hooks/useServices';
import { useAppDispatch } from 'hooks/useStore';
import type { Product, ProductId } from 'services/billing';
import {
  buy,
  restorePurchases,
  type BuyingOutcome,
  type RestoringOutcome,
} from 'store/entitlement/thunks';

type Setback =
  | `buying.${Exclude<BuyingOutcome, 'purchased'>}`
  | `restoring.${Exclude<RestoringOutcome, 'restored'>}`;

interface Shop {
  products: Product[] | 'loading' | 'unreachable' | 'unavailable';
  /** What the app store is being asked. */
  pending: 'buying' | 'restoring' | null;
  /** Why the last purchase or restore granted nothing. */
  setback: Setback | null;
  reload: () => void;
  purchase: (productId: ProductId) => void;
  restore: () => void;
}

export function useShop(onGranted: () => void): Shop {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Shop['products']>(
    billing ? 'loading' : 'unavailable',
  );
  const [dealing, setDealing] = useState<Pick<Shop, 'pending' | 'setback'>>({
    pending: null,
    setback: null,
  });

  const isLoading = products === 'loading';
  useEffect(() => {
    if (isLoading)
      void billing
        ?.getProducts()
        .then(setProducts, () => setProducts('unreachable'));
  }, [billing, isLoading]);

  const ask = (
    pending: Shop['pending'],
    answer: Promise<Setback | null>,
  ): void => {
    setDealing({ pending, setback: null });
    void answer.then(setback => {
      setDealing({ pending: null, setback });
      if (!setback) onGranted();
    });
  };

  return {
    ...dealing,
    products,
    reload: () => setProducts('loading'),
    purchase: productId =>
      ask(
        'buying',
        dispatch(buy(productId)).then(outcome =>
          outcome === 'purchased' ? null : (`buying.${outcome}` as const),
        ),
      ),
    restore: () =>
      ask(
        'restoring',
        dispatch(restorePurchases()).then(outcome =>
          outcome === 'restored' ? null : (`restoring.${outcome}` as const),
        ),
      ),
  };
}
