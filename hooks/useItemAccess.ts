import { useNavigation } from '@react-navigation/native';
import type { Item } from 'core/bank/types';
import { isLocked } from 'core/plan/access';
import type { ReviewState } from 'core/schedule/reviewState';
import { selectIsMember } from 'store/entitlement/selectors';
import { useReviewState } from './useReviewState';
import { useAppSelector } from './useStore';

interface ItemAccess {
  state: ReviewState | undefined;
  locked: boolean;
  /** Goes to the item's own screen. */
  open: () => void;
}

export function useItemAccess(item: Item): ItemAccess {
  const navigation = useNavigation();
  const state = useReviewState(item.id);
  const member = useAppSelector(selectIsMember);
  return {
    state,
    locked: isLocked(item, state, member),
    open: () => navigation.navigate('Item', { itemId: item.id }),
  };
}
