import type { FlagSource } from '../../src/ports/flag-source';
import flags from './flags.json';

export const bundledFlagSource: FlagSource = {
  fetchFlags: () => Promise.resolve(flags),
};
