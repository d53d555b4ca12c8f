import {perCard} from '../perCard';
import {ratingKey} from './ratings';

/** The key under which ratings and our own tables know a card, whatever its printing. */
export const cardKey = perCard(card => ratingKey(card.name));
