import type {Seat} from '@deckbuilder/core/play/game';
import {t} from 'i18next';
import {detailText} from '@/components/cards/printingText';

export const seatName = (seat: number) => t('play.playerName', {number: seat + 1});

/** "Elves · CRISPI 6.5", or as much of it as is known. */
export const deckText = ({deckName, crispi}: Pick<Seat, 'deckName' | 'crispi'>) =>
  detailText(deckName, crispi !== undefined && t('play.crispi', {score: crispi.toFixed(1)}));
