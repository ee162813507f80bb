import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { NO_ENTITLEMENT } from 'core/entitlement/rules';
import type { Entitlement } from 'core/entitlement/types';
import type { SavedFields } from 'store/saving/fields';

/** What the app store last said that she owns. */
interface EntitlementState extends Entitlement {
  /** The latest cards to pay for an exam. The app store goes on listing one until it can be told. */
  spentCardIds: string[];
}

const SPENT_CARDS_KEPT = 100;

const purchase = { id: v.string(), proof: v.string() };

export const entitlementFields: SavedFields<EntitlementState> = {
  membership: {
    row: v.nullable(
      v.object({
        ...purchase,
        product: v.picklist(['monthly', 'yearly']),
        expiresAt: v.number(),
        inTrial: v.boolean(),
      }),
    ),
  },
  cards: { row: v.array(v.object(purchase)) },
  spentCardIds: { row: v.array(v.string()) },
};

const initialState: EntitlementState = { ...NO_ENTITLEMENT, spentCardIds: [] };

const slice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementRead(state, { payload }: PayloadAction<Entitlement>) {
      state.membership = payload.membership;
      state.cards = payload.cards.filter(
        ({ id }) => !state.spentCardIds.includes(id),
      );
    },
    cardSpent(state, { payload: cardId }: PayloadAction<string>) {
      state.cards = state.cards.filter(({ id }) => id !== cardId);
      state.spentCardIds = [...state.spentCardIds, cardId].slice(
        -SPENT_CARDS_KEPT,
      );
    },
  },
});

export const entitlementReducer = slice.reducer;
export const { entitlementRead, cardSpent } = slice.actions;
