import {perCard} from '../../cards/perCard';
import {givesExtraTurn} from '../brackets/extraTurns';
import {isMassLandDenial} from '../brackets/landDenial';
import {anyOf, type CardTest, says, sieve} from '../says';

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
  | 'repeatedRemoval'
  | 'punishes'
  | 'cardAdvantage'
  | 'hardToStop'
  | 'takesOver';

interface Trait {
  test: CardTest;
  /** Absent where the wording predicts salt but would explain nothing to a player. */
  annoyance?: Annoyance;
}
const trait = (annoyance: Annoyance | undefined, ...tests: CardTest[]): Trait => ({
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
  forbidsAll: trait(
    'stax',
    says(
      "can't",
      /(?:players|each player) can't (?:cast|search|draw|play|untap)|abilities of[^.]* can't be activated/,
    ),
  ),
  forbidsOpponents: trait(
    'stax',
    says(
      "can't",
      /(?:opponents?|target player|that player) can't (?:cast|search|draw|activate|play|win)/,
    ),
    says('only any time'),
  ),
  limitsSpells: trait('stax', says("can't cast more than")),
  limitsAttacks: trait(
    'stax',
    says("can't attack", /creatures[^.]* can't attack/),
    says('no more than one creature'),
  ),
  hitsEveryTurn: trait(
    'stax',
    says(
      "each player's",
      /beginning of each player's[^.]*(?:sacrifices|discards|destroy|exiles|returns)/,
    ),
    says("each opponent's", /beginning of each opponent's[^.]*(?:sacrifices|discards)/),
  ),
  punishesMana: trait(
    'landDenial',
    says('taps a land'),
    says('land becomes tapped'),
    says('nonbasic lands'),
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
      /destroy (?:\w+ |up to \w+ )?target (?:nonbasic )?lands?\b|sacrifices (?:a|two) lands?/,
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
    says('mana of any type can be spent'),
    says('as though it were mana'),
  ),
  scrambles: trait(
    'chaos',
    says('at random', /(?:targets?|player|permanents?) [^.]*at random/),
    says('each player shuffles'),
    says('gains control of'),
    says('until they reveal'),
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
    undefined,
    says('sacrifices', /each (?:other )?(?:player|opponent) sacrifices|that player sacrifices/),
  ),
  emptiesHands: trait('discard', says('discards their hand'), says('maximum hand size is')),
  discards: trait('discard', says('discards')),
  searchesTheirs: trait(
    'theft',
    says('search target', /search target (?:player|opponent)'s/),
    says('library for all cards'),
    says('any number of cards with'),
  ),
  picksFromHand: trait('discard', says('reveals their hand')),
  mills: trait('mill', says('mills')),
  punishes: trait('punishes', says('whenever an opponent'), says('whenever a player')),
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
    'hardToStop',
    says('indestructible'),
    says('protection from'),
    says("can't be countered"),
  ),
  hitsEveryone: trait(undefined, says('each player'), says('that player')),
  addsBookkeeping: trait(
    'chaos',
    says('becomes day'),
    says('daybound'),
    says('the initiative'),
    says('sticker'),
    says('attraction'),
  ),
  evadesAll: trait('hardToStop', says('horsemanship'), says('shadow', /^shadow$/m)),
  slivers: trait('takesOver', says('sliver')),
  tutors: trait(
    'tutor',
    says(
      'search your library for',
      /library for (?!(?:an?|up to \w+) (?:basic|land|plains|island|swamp|mountain|forest))/,
    ),
  ),
  burstsMana: trait('fastMana', says('add ', /add (?:\{.\}\{.\}\{.\}|three mana|\{.\} for each)/)),
} satisfies Record<string, Trait>;
export type TraitName = keyof typeof TRAITS;

const TRAIT_NAMES = Object.keys(TRAITS) as TraitName[];

export const traitsOf = perCard(sieve(TRAIT_NAMES, name => TRAITS[name].test));
