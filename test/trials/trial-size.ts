export const TRIAL_SEED = Number(process.env.SEED ?? 1);

/** `npm test` runs each trial at its quick size, and `npm run trials` at its full size. */
export function selectTrialSize<Size>({ quick, full }: { quick: Size; full: Size }): Size {
  return process.env.TRIAL_SIZE === 'full' ? full : quick;
}

export const TRIAL_TIMEOUT_MS = selectTrialSize({ quick: 120_000, full: 3_600_000 });
