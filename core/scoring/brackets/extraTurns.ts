import {hasType} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {anyOf, says} from '../says';

export const givesExtraTurn = perCard(says('extra turn', /\btakes? (?:an|\w+) extra turns?\b/));

const endsTheGame = says('you lose the game');
const comesBack = anyOf(says('buyback'), says('shuffle', /shuffle (?:it|~) into its owner's/));
const usesItselfUp = says('~', /(?:sacrifice|exile) ~/);

/** A turn that loses the game at its end leads to no further one, so it is no part of a chain. */
export const canChainTurns = perCard(card => givesExtraTurn(card) && !endsTheGame(card));

/** An extra-turn card that can be used again and again without another card's help. */
export const repeatsExtraTurns = perCard(
  card =>
    canChainTurns(card) &&
    !hasType(card, 'Planeswalker') &&
    (hasType(card, 'Instant') || hasType(card, 'Sorcery') ? comesBack(card) : !usesItselfUp(card)),
);
