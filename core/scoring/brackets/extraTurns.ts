import {perCard} from '../../cards/perCard';
import {anyOf, says} from '../says';

export const givesExtraTurn = perCard(says('extra turn', /\btakes? (?:an|\w+) extra turns?\b/));

const leadsNowhere = anyOf(says('you lose the game'), says('gain control of target opponent'));

/** A turn that loses the game at its end, or that goes to an opponent, is no part of a chain. */
export const canChainTurns = perCard(card => givesExtraTurn(card) && !leadsNowhere(card));
