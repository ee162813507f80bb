/** Whole minutes for display. Any time at all shows as at least one. */
export const shownMinutes = (seconds: number): number =>
  seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
