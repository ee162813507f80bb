import { isMember, NO_ENTITLEMENT } from 'core/entitlement/rules';
import type {
  ProductId,
  PurchaseOutcome,
  RestoreOutcome,
} from 'services/billing';
import { changeMembership } from 'store/progress/thunks';
import { save } from 'store/saving/thunks';
import type { AppThunk } from 'store/types';
import { selectCardCount, selectIsMember } from './selectors';
import { entitlementRead } from './slice';

/** Tells the planner when a membership has begun or run out, and says whether one did. */
export const followMembership =
  (): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const member = isMember(getState().entitlement, clock.now());
    const hasChanged = member !== selectIsMember(getState());
    if (hasChanged) dispatch(changeMembership(member));
    return hasChanged;
  };

/** Asks the app store what she owns, and tells it of any spent card that it still lists. Out of reach, the cache stands and the answer is false. */
export const refreshEntitlement =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { billing }) => {
    const owned = billing
      ? await billing.getEntitlement().catch(() => null)
      : NO_ENTITLEMENT;
    if (!owned) return false;
    dispatch(entitlementRead(owned));
    dispatch(followMembership());

    const { spentCardIds } = getState().entitlement;
    const spent = owned.cards.filter(({ id }) => spentCardIds.includes(id));
    // Until its result is saved, an exam needs its card to be sent again.
    if (billing && spent.length > 0 && (await dispatch(save())))
      await Promise.allSettled(spent.map(({ id }) => billing.consume(id)));
    return true;
  };

/** `unconfirmed`: the app store took the purchase, then could not be asked about it. */
export type BuyingOutcome = PurchaseOutcome | 'unconfirmed';

export const buy =
  (productId: ProductId): AppThunk<Promise<BuyingOutcome>> =>
  async (dispatch, _getState, { billing }) => {
    const outcome = await billing?.purchase(productId).catch(() => null);
    if (outcome !== 'purchased') return outcome ?? 'failed';
    return (await dispatch(refreshEntitlement())) ? outcome : 'unconfirmed';
  };

export type RestoringOutcome = RestoreOutcome | 'nothing';

export const restorePurchases =
  (): AppThunk<Promise<RestoringOutcome>> =>
  async (dispatch, getState, { billing }) => {
    const outcome = await billing?.restore().catch(() => null);
    if (outcome !== 'restored') return outcome ?? 'failed';
    if (!(await dispatch(refreshEntitlement()))) return 'failed';
    return selectIsMember(getState()) || selectCardCount(getState()) > 0
      ? outcome
      : 'nothing';
  };
