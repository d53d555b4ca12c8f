import {givesExtraTurn} from '../brackets/extraTurns';
import {isMassLandDenial} from '../brackets/landDenial';
import {perCard} from '../perCard';
import {anyOf, type CardTest, says} from '../says';

export type Annoyance =
  | 'landDenial'
  | 'extraTurns'
  | 'stax'
  | 'tax'
  | 'theft'
  | 'suddenWin'
  | 'poison'
  | 'chaos'
  | 'freeSpells'
  | 'counterspell'
  | 'sweeper'
  | 'discard'
  | 'mill'
  | 'fastMana'
  | 'tutor'
  | 'takesOver';

interface Trait {
  test: CardTest;
  annoyance: Annoyance;
}
const trait = (annoyance: Annoyance, ...tests: CardTest[]): Trait => ({
  annoyance,
  test: anyOf(...tests),
});

/** What a card's text can do that players mind, the most telling first. */
export const TRAITS = {
  massLandDenial: trait('landDenial', isMassLandDenial),
  extraTurn: trait('extraTurns', givesExtraTurn),
  controlsPlayer: trait(
    'theft',
    says('control', /control (?:of )?target (?:player|opponent) during/),
  ),
  annihilator: trait('takesOver', says('annihilator')),
  forbids: trait(
    'stax',
    says(
      "can't",
      /(?:players?|opponents?) can't (?:cast|search|draw|activate|play|untap|win)|abilities[^.]* can't be activated\.|only any time/,
    ),
  ),
  keepsTapped: trait('stax', says("don't untap"), says('skip', /(?:players?|opponents?) skips?/)),
  entersTapped: trait('stax', says('control enter tapped', /opponents control enter/)),
  stripsAbilities: trait('stax', says('lose all abilities'), says("don't cause abilities")),
  raisesCosts: trait('tax', says(' more to ', /spells[^.]* costs? \{\d\} more/)),
  asksPayment: trait(
    'tax',
    says(
      'unless',
      /(?:whenever|upkeep|can't attack)[^.]* unless (?:that player|they|their controller|its controller) pays?/,
    ),
  ),
  winsOutright: trait('suddenWin', says('win the game'), says('loses the game')),
  setsLife: trait(
    'suddenWin',
    says('life total becomes'),
    says('half their life'),
    says('exchange life'),
  ),
  poison: trait('poison', says('infect'), says('poison counter'), says('toxic')),
  destroysLand: trait(
    'landDenial',
    says(
      ' land',
      /destroy (?:\w+ |up to \w+ )?target (?:nonbasic )?lands?|sacrifices (?:a|two) lands?/,
    ),
  ),
  steals: trait(
    'theft',
    says('gain control of'),
    says('you control enchanted'),
    says('exchange control'),
  ),
  castsTheirCards: trait(
    'theft',
    says("opponent's library"),
    says('mana of any type'),
    says('as though it were mana'),
  ),
  scrambles: trait(
    'chaos',
    says('at random', /(?:targets?|player|permanents?) [^.]*at random/),
    says('each player shuffles'),
  ),
  freeToCast: trait('freeSpells', says('rather than pay'), says('cast ~ without paying')),
  castsForFree: trait('freeSpells', says('without paying')),
  counters: trait(
    'counterspell',
    says('counter target'),
    says('counter that spell'),
    says('counter it'),
    says('counter all'),
  ),
  sweeps: trait('sweeper', says(' all ', /(?:destroy|exile|return|sacrifices) all (?!cards)/)),
  shrinksTheirs: trait('sweeper', says('opponents control get -')),
  edicts: trait(
    'sweeper',
    says('sacrifices', /each (?:other )?(?:player|opponent) sacrifices|that player sacrifices/),
  ),
  emptiesHands: trait('discard', says('discards their hand'), says('maximum hand size is')),
  discards: trait('discard', says('discards')),
  mills: trait('mill', says('mills')),
  punishes: trait('takesOver', says('whenever an opponent'), says('whenever a player')),
  doubles: trait(
    'takesOver',
    says('twice that'),
    says('double '),
    says('additional time'),
    says('triple'),
  ),
  extraCombat: trait('takesOver', says('additional combat')),
  storms: trait('takesOver', says('storm', /^storm$/m), says('cascade'), says('eminence')),
  shields: trait(
    'takesOver',
    says('indestructible'),
    says('protection from'),
    says("can't be countered"),
  ),
  slivers: trait('takesOver', says('sliver')),
  tutors: trait(
    'tutor',
    says(
      'search your library for',
      /library for (?!(?:a|up to \w+) (?:basic|land|plains|island|swamp|mountain|forest))/,
    ),
  ),
  burstsMana: trait('fastMana', says('add ', /add (?:\{.\}\{.\}\{.\}|three mana|\{.\} for each)/)),
} satisfies Record<string, Trait>;
export type TraitName = keyof typeof TRAITS;

const TRAIT_NAMES = Object.keys(TRAITS) as TraitName[];

export const traitsOf = perCard(card => TRAIT_NAMES.filter(name => TRAITS[name].test(card)));
