import {Refusal} from '../shared/refusal';
import {defineSlot} from '../store/tables';
import type {Transaction} from '../store/transaction';
import type {Knockout, Seat} from './game';

export const LETHAL_POISON = 10;
export const LETHAL_COMMANDER_DAMAGE = 21;
/** Keeps the cost of a tap the same however long the game runs. */
const UNDOABLE_MOVES = 200;

/** Damage from the commander of the player in a seat, or from its partner. */
export type DamageSource = `${'commander' | 'partner'}${number}`;
export type Counter = 'life' | 'poison' | DamageSource;

export interface Player extends Seat {
  life: number;
  poison: number;
  [source: DamageSource]: number | undefined;
}

export interface Move {
  seat: number;
  counter: Counter;
  amount: number;
}

export interface LiveGame {
  startedAt: number;
  startingLife: number;
  players: Player[];
  moves: Move[];
  firstSeat?: number;
}

export const liveGameSlot = defineSlot<LiveGame | null>('liveGame', null);

export const sourcesOf = (seat: number) => [`commander${seat}`, `partner${seat}`] as const;

/** The most damage that one commander from each seat has dealt to the player. */
const damageBySeat = (player: Player, playerCount: number) =>
  Array.from({length: playerCount}, (_, seat) =>
    Math.max(...sourcesOf(seat).map(source => player[source] ?? 0)),
  );

export const worstDamage = (player: Player, playerCount: number) =>
  Math.max(...damageBySeat(player, playerCount));

/** Life alone puts nobody out: some cards let a player go on below zero. */
export function knockoutOf(player: Player, playerCount: number): Knockout | undefined {
  if (player.poison >= LETHAL_POISON) return {cause: 'poison'};
  const by = damageBySeat(player, playerCount).findIndex(dealt => dealt >= LETHAL_COMMANDER_DAMAGE);
  return by < 0 ? undefined : {cause: 'commander', by};
}

export const isOut = (player: Player, playerCount: number) =>
  knockoutOf(player, playerCount) !== undefined;

export function requireGame(tx: Transaction): LiveGame {
  const game = tx.read(liveGameSlot);
  if (!game) throw new Refusal('noGame', 'No game is in progress.');
  return game;
}

export function requireNoGame(tx: Transaction) {
  if (tx.read(liveGameSlot)) throw new Refusal('gameInProgress', 'A game is in progress.');
}

export function startGame(
  tx: Transaction,
  seats: readonly Seat[],
  startingLife: number,
  firstSeat?: number,
) {
  requireNoGame(tx);
  const players = seats.map(seat => ({...seat, life: startingLife, poison: 0}));
  tx.write(liveGameSlot, {startedAt: tx.now, startingLife, players, moves: [], firstSeat});
}

/** Commander damage also costs life. */
const applied = (players: Player[], {seat, counter, amount}: Move) =>
  players.map((player, at): Player => {
    if (at !== seat) return player;
    const lifeLost = counter === 'life' || counter === 'poison' ? 0 : amount;
    return {...player, life: player.life - lifeLost, [counter]: (player[counter] ?? 0) + amount};
  });

/** Only life can go below zero. */
export function makeMove(tx: Transaction, wanted: Move) {
  const game = requireGame(tx);
  const held = game.players[wanted.seat]?.[wanted.counter] ?? 0;
  const move =
    wanted.counter === 'life' ? wanted : {...wanted, amount: Math.max(wanted.amount, -held)};
  if (move.amount === 0) return;
  const moves = [...game.moves, move].slice(-UNDOABLE_MOVES);
  tx.write(liveGameSlot, {...game, players: applied(game.players, move), moves});
}

export function undoMove(tx: Transaction) {
  const game = requireGame(tx);
  const move = game.moves.at(-1);
  if (!move) return;
  const players = applied(game.players, {...move, amount: -move.amount});
  tx.write(liveGameSlot, {...game, players, moves: game.moves.slice(0, -1)});
}

export const markFirstPlayer = (tx: Transaction, firstSeat: number | undefined) =>
  tx.write(liveGameSlot, {...requireGame(tx), firstSeat});

export const abandonGame = (tx: Transaction) => tx.write(liveGameSlot, null);
