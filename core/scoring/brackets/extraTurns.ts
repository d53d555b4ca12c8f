import {hasType} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {anyOf, says} from '../says';

export const givesExtraTurn = perCard(says('extra turn', /\btakes? (?:an|\w+) extra turns?\b/));

const leadsNowhere = anyOf(says('you lose the game'), says('gain control of target opponent'));

/** A turn that loses the game at its end, or that goes to an opponent, is no part of a chain. */
export const canChainTurns = perCard(card => givesExtraTurn(card) && !leadsNowhere(card));

const needsLuckOrConsent = anyOf(
  says('flip a coin'),
  says('will of the council'),
  says('any player may'),
);

/** A spell that simply gives a turn. Permanents that do take too much setting up to be chained. */
export const isTurnSpell = perCard(
  card =>
    canChainTurns(card) &&
    (hasType(card, 'Instant') || hasType(card, 'Sorcery')) &&
    !needsLuckOrConsent(card),
);
