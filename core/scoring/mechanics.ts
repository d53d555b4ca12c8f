import type {Card} from '../cards/card';
import {perCard} from '../cards/perCard';
import {rulesText} from '../cards/rulesText';
import {anyOf, type CardTest, says} from './says';

interface Mechanic {
  name: string;
  /** Matches rules text that pays off the mechanic. */
  payoff: RegExp;
  feeds: CardTest;
}

/** Themes that no type line shows: what rewards each, and which cards make it happen. */
const MECHANICS: Mechanic[] = [
  {
    name: 'counters',
    payoff:
      /you control with (?:a |one or more )?(?:\+1\/\+1 )?counters?|counters (?:would be|are) put on (?:a|an|one)\b|\bproliferate/,
    feeds: anyOf(
      says('counter on'),
      says('counters on'),
      says('poison counter'),
      says('toxic'),
      says('infect'),
    ),
  },
  {
    name: 'tokens',
    payoff: /tokens? you control|more tokens (?:would|under)|whenever you create|\bpopulate/,
    feeds: says('create'),
  },
  {
    name: 'deaths',
    payoff:
      /whenever [^,.]*(?:a|another) (?:nontoken )?creature (?:you control )?dies|whenever you sacrifice/,
    feeds: anyOf(says('sacrifice a'), says('creature token')),
  },
  {
    name: 'life',
    payoff: /whenever you gain life|if you(?:'ve)? (?:would gain|gained)[^,.]* life/,
    feeds: anyOf(says('lifelink'), says('gain', /you gain [^.]*life/), says('food token')),
  },
  {
    name: 'graveyard',
    payoff:
      /(?:each|number of|or more)[^,.]* cards? in your graveyard|leave your graveyard|\bdelirium/,
    feeds: anyOf(says('mill'), says('surveil'), says('discard a'), says('into your graveyard')),
  },
  {
    name: 'lands',
    payoff: /whenever a land you control enters/,
    feeds: anyOf(says('additional land'), says('land card', /land cards?[^\n]*to the battlefield/)),
  },
];

export const mechanicsRewarded = (card: Card) =>
  MECHANICS.filter(({payoff}) => payoff.test(rulesText(card))).map(({name}) => name);

export const mechanicsFed = perCard(card =>
  MECHANICS.filter(({feeds}) => feeds(card)).map(({name}) => name),
);
