import {newId} from '../shared/record';
import {Refusal} from '../shared/refusal';
import {defineSlot} from '../store/tables';
import type {StoreReader, Transaction} from '../store/transaction';
import type {Game, Seat} from './game';
import {knockoutOf, type LiveGame, liveGameSlot, requireGame, requireNoGame} from './liveGame';

/** The game that this device ended last, as it stood, so that it can be taken up again. */
const lastEndedSlot = defineSlot<{gameId: string; game: LiveGame} | null>('lastEndedGame', null);

const seatOf = ({label, deckId, deckName, crispi}: Seat): Seat => ({
  label,
  deckId,
  deckName,
  crispi,
});

/** Saves the game to the history. A null `winnerSeat` is a draw. */
export function endGame(tx: Transaction, winnerSeat: number | null): Game {
  const game = requireGame(tx);
  const {startedAt, startingLife, players} = game;
  const gameId = newId();
  tx.write(liveGameSlot, null);
  tx.write(lastEndedSlot, {gameId, game});
  return tx.put('games', {
    id: gameId,
    startedAt,
    endedAt: tx.now,
    startingLife,
    players: players.map((player, seat) => ({
      ...seatOf(player),
      finalLife: player.life,
      winner: seat === winnerSeat,
      knockout: knockoutOf(player, players.length),
    })),
  });
}

export const canReopen = (reader: StoreReader, gameId: string) =>
  reader.read(lastEndedSlot)?.gameId === gameId && !reader.read(liveGameSlot);

/** Undoes `endGame`. */
export function reopenGame(tx: Transaction, gameId: string) {
  requireNoGame(tx);
  const ended = tx.read(lastEndedSlot);
  if (ended?.gameId !== gameId) throw new Refusal('changedSince', 'Another game has ended since.');
  tx.write(liveGameSlot, ended.game);
  tx.write(lastEndedSlot, null);
  deleteGame(tx, gameId);
}

export function correctWinner(tx: Transaction, gameId: string, winnerSeat: number | null) {
  const game = tx.get('games', gameId);
  if (!game) throw new Refusal('gameGone', 'The game has been deleted.');
  const players = game.players.map((player, seat) => ({...player, winner: seat === winnerSeat}));
  tx.put('games', {...game, players});
}

export const deleteGame = (tx: Transaction, gameId: string) => tx.remove('games', gameId);

/** The same players and decks. A deck of the user's own has its present name and score. */
export const rematchSeats = (reader: StoreReader, {players}: Game): Seat[] =>
  players.map(player => {
    const deck = player.deckId ? reader.get('decks', player.deckId) : undefined;
    return seatOf(deck ? {...player, deckName: deck.name, crispi: deck.crispi} : player);
  });
