export interface Pair<Left, Right> {
  left: Left;
  right: Right;
  /** Compared first; the lowest wins. */
  rank: number;
  /** Breaks ties of `rank`; the lowest wins. */
  distance: number;
}

/** Selects the best pairs first, so that each left and each right item is in at most one. */
export function selectPairs<Left, Right>(
  candidates: readonly Pair<Left, Right>[],
): Map<Left, Right> {
  const bestFirst = [...candidates].sort(
    (first, second) => first.rank - second.rank || first.distance - second.distance,
  );
  const rightByLeft = new Map<Left, Right>();
  const pairedRights = new Set<Right>();
  for (const { left, right } of bestFirst) {
    if (rightByLeft.has(left) || pairedRights.has(right)) continue;
    rightByLeft.set(left, right);
    pairedRights.add(right);
  }
  return rightByLeft;
}
