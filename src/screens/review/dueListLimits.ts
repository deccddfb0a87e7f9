/** Enough cards to fill a phone; the list renders the rest as they come near. */
export const INITIAL_CARD_COUNT = 2;

/** The items that a chapter's card lists. */
export const MAX_LISTED_ITEM_COUNT = 3;
