import type { Membership } from 'core/entitlement/types';
import type { RootState } from 'store/types';

/** True while a membership or its trial runs. */
export const selectIsMember = ({ progress }: RootState): boolean =>
  progress.member;

/** The running membership, if any. */
export const selectMembership = (state: RootState): Membership | null =>
  selectIsMember(state) ? state.entitlement.membership : null;

/** Cards that unscored exams hold are counted too. */
export const selectCardCount = ({ entitlement }: RootState): number =>
  entitlement.cards.length;
