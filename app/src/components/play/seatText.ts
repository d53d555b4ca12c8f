import type {Game, Seat} from '@deckbuilder/core/play/game';
import {t} from 'i18next';
import {detailText} from '@/components/cards/printingText';

export const seatName = (seat: number) => t('play.playerName', {number: seat + 1});

/** "Elves · CRISPI 6.5", or as much of it as is known. */
export const deckText = ({deckName, crispi}: Pick<Seat, 'deckName' | 'crispi'>) =>
  detailText(deckName, crispi !== undefined && t('play.crispi', {score: crispi.toFixed(1)}));

/** Why a player of a finished game went out, if they did. */
export function knockoutText(
  {players}: Game,
  {knockout, finalLife, winner}: Game['players'][number],
) {
  if (knockout?.cause === 'poison') return t('play.history.outByPoison');
  if (knockout) return t('play.history.outByCommander', {name: players[knockout.by]?.label});
  return finalLife <= 0 && !winner ? t('play.history.outByLife') : '';
}
