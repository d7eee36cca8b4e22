/** Says whether a picked item is new or a duplicate. `ownedCount` includes that item. */
export function formatPickOutcome(ownedCount: number): string {
  return ownedCount === 1 ? 'New to your collection' : `A duplicate: you now own ${ownedCount}`;
}
