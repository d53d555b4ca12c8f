import type {Deck} from '../deckRules/deck';
import {damagedCode, readCode, writeCode} from '../shared/appCode';
import {Refusal} from '../shared/refusal';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {MAX_PLAYERS} from './game';

const BALANCED_UP_TO_TENTHS = 20;
const SCORE_CODE = /^([\d.]+):(.{0,60})$/s;

/** Another player's deck. */
export interface Rival {
  crispi: number;
  deckName?: string;
}

export const podSlot = defineSlot<{deckId?: string; rivals: Rival[]}>('pod', {rivals: []});

/** A typed score, to one decimal place, or null if it is not from 0 to 10. A comma will do. */
export function parseScore(text: string): number | null {
  const decimal = text.trim().replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimal) || Number(decimal) > 10) return null;
  return Math.round(Number(decimal) * 10) / 10;
}

/** Worked in tenths, since 8.3 - 6.3 is more than 2 in floating point. Null for fewer than two. */
export function podBalance(scores: readonly number[]) {
  if (scores.length < 2) return null;
  const tenths = Math.round((Math.max(...scores) - Math.min(...scores)) * 10);
  return {spread: tenths / 10, isBalanced: tenths <= BALANCED_UP_TO_TENTHS};
}

export function addRival(tx: Transaction, rival: Rival) {
  const pod = tx.read(podSlot);
  const isScannedAgain =
    rival.deckName !== undefined &&
    pod.rivals.some(({deckName, crispi}) => deckName === rival.deckName && crispi === rival.crispi);
  if (isScannedAgain) throw new Refusal('alreadyInPod', 'That deck is in the pod already.');
  if (pod.rivals.length >= MAX_PLAYERS - 1) {
    throw new Refusal('podFull', `A pod has at most ${MAX_PLAYERS} players.`, {limit: MAX_PLAYERS});
  }
  tx.write(podSlot, {...pod, rivals: [...pod.rivals, rival]});
}

export const scoreCode = ({crispi, name}: Pick<Deck, 'crispi' | 'name'>) =>
  writeCode('SCORE', `${crispi.toFixed(1)}:${name}`);

export function readScoreCode(text: string): Rival {
  const [score = '', deckName] = readCode('SCORE', text, SCORE_CODE);
  const crispi = parseScore(score);
  if (crispi === null) throw damagedCode();
  return {crispi, deckName};
}
