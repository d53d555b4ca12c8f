import type {Random} from '../shared/random';

export const COIN = 2;
/** By their number of faces. */
export const DICE = [4, 6, 8, 10, 12, 20, COIN] as const;

export const roll = (faces: number, random: Random = Math.random) =>
  1 + Math.floor(random() * faces);
