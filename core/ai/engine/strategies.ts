import {type Card, hasType, isLand} from '../../cards/card';
import {addsLands} from '../../scoring/roles/mana';
import {mentions} from '../../scoring/roles/pattern';
import {allOf, anyOf, type CardTest, not} from '../../scoring/says';

/** Something that decks are built around: payoffs reward it, and enablers supply it. */
export interface Strategy {
  /** How players name it in a theme. */
  words?: RegExp;
  isPayoff: CardTest;
  isEnabler: CardTest;
  /** Its enablers are cards that any deck plays, so its name means only the payoffs. */
  isBroad?: boolean;
}

const ofType =
  (...types: string[]) =>
  (card: Card) =>
    types.some(type => hasType(card, type));
const isCreature = ofType('Creature');
const withKeyword =
  (...keywords: string[]) =>
  (card: Card) =>
    card.keywords.some(keyword => keywords.includes(keyword));
const powerOf = (card: Card) => Number(card.faces[0].power);
const toughnessOf = (card: Card) => Number(card.faces[0].toughness);

/** "Its controller creates" and "target opponent creates" give the tokens away. */
const creates = (token: string) =>
  new RegExp(`\\b(?:create|(?:target|each) player creates) [^.\\n]*?(?:${token})`);

const makesCreatureTokens = mentions(
  creates("creature tokens?|tokens? that(?:'s| are) (?:a )?cop"),
  /\b(?:populate|fabricate \d|myriad|mobilize \w|offspring \{)|(?:^|[.,:] )amass /,
);

const rewardsDeaths = mentions(
  /\bwhenever (?:~ or )?(?:an?|another|one or more) (?:other |nontoken )*(?:creatures?|\w+ you control)(?: you control)?(?: or \w+(?: you control)?)? (?:dies|die)\b/,
  /\bwhenever (?:you|a player) sacrifices? (?:a|another|one or more) (?:other |nontoken )?(?:creature|permanent)|\bcreature dying/,
);

/** Commanders that name a keyword, as in "creatures with flying", want the cards that have it. */
const keywordStrategy = (keyword: string, words?: RegExp): Strategy => ({
  words,
  isPayoff: mentions(
    new RegExp(
      `(?:you control|creature (?:spells?|cards?)(?: you cast)?|(?:a|each|more|another) creatures?) with ${keyword.toLowerCase()}\\b`,
    ),
  ),
  isEnabler: withKeyword(keyword),
});

/** Patterns are written against `rulesText`. */
export const STRATEGIES: Strategy[] = [
  {
    words: /\btreasures?(?: tokens?)?\b/,
    isPayoff: mentions(
      /\b(?:sacrifices? (?:\w+ ){1,3}|from an? )treasures?|\btreasures? you control/,
    ),
    isEnabler: mentions(creates('treasure')),
  },
  {
    words: /\b(?:food|clue)s?(?: tokens?)?\b/,
    isPayoff: mentions(/\bsacrifices? (?:\w+ ){1,3}(?:food|clue)|\b(?:food|clue)s? you control/),
    isEnabler: anyOf(mentions(creates('food|clue'), /\binvestigate\b/), ofType('Food', 'Clue')),
  },
  {
    words: /\b(?:creature )?tokens?\b/,
    isPayoff: mentions(
      /\btokens? you control|\bone or more (?:creature )?tokens|\bwhenever you create|\bpopulate/,
    ),
    isEnabler: makesCreatureTokens,
  },
  {
    words: /\bgo.wide\b|\banthems?\b/,
    isPayoff: mentions(
      /\b(?:for each|number of) (?:other |attacking )?creatures? you control\b(?! with)/,
      /^(?:other |attacking )?creatures you control get \+/,
      /\bwhenever (?:a|another) creature you control (?:enters|attacks)/,
    ),
    isEnabler: makesCreatureTokens,
  },
  {
    words: /\baristocrats?\b|\bsacrific\w+|\bsac(?: outlets?)?\b|\bdeath triggers?\b/,
    isPayoff: rewardsDeaths,
    // Outlets, which sacrifice again and again.
    isEnabler: mentions(
      /\bsacrifice (?:a|another) (?:other |nontoken )?(?:creature|permanent|artifact or creature)[^.\n]*:/,
    ),
  },
  {
    isPayoff: rewardsDeaths,
    isEnabler: mentions(/\b(?:~,|may|each player) sacrifices? (?:an?|another) (?:\w+ )?creature/),
    isBroad: true,
  },
  {
    words: /\b(?:sacrifice )?fodder\b/,
    isPayoff: mentions(
      /\bsacrifice (?:a|another|two|x) (?:other )?creatures?[^.\n]*:|\bmay sacrifice another creature/,
    ),
    isEnabler: anyOf(
      makesCreatureTokens,
      allOf(
        isCreature,
        mentions(/\bwhen ~ dies|\b(?:return|cast) ~ from your graveyard|^(?:undying|persist)/),
      ),
    ),
    isBroad: true,
  },
  {
    words: /\bself.?mill\w*|\bgraveyard(?! hate)\b|\breanimat\w+|\bdredge\b/,
    isPayoff: mentions(
      /\bcards?[^.\n]* from (?:your|a) graveyard (?:to|onto) the battlefield|\bcard in your graveyard\.[^\n]*battlefield/,
      /\b(?:cast|play) [^.\n~]* from your graveyard|\b(?:cards?|types) (?:among cards )?in your graveyard|\bleaves? your graveyard/,
      /\bput into your graveyard from/,
    ),
    isEnabler: mentions(
      /(?:^|[.,:] |you (?:may )?|then )(?:mill|surveil|dredge) \w|\binto your graveyard(?:,| and|\.)/,
    ),
  },
  {
    words: /\bmill\w*/,
    isPayoff: mentions(
      /\b(?:opponent|player)s? (?:would )?mills?\b|\bare milled|\binto an opponent's graveyard from/,
    ),
    isEnabler: mentions(/\b(?:opponent|player)s? (?:each )?mills?\b|\brad counters?/),
  },
  {
    words: /\+1\/\+1(?: counters?)?|\bcounters\b/,
    isPayoff: mentions(
      /\bwith (?:a |one or more )?(?:\+1\/\+1 )?counters? on (?:it|them)|\bproliferate|\bmodified\b/,
      /\bcounters (?:would be|are) put|\bwhenever you put [^.,\n]*counters?|\b(?:each|number of) \+1\/\+1 counters? on/,
    ),
    isEnabler: mentions(/\+1\/\+1 counters?|^(?:evolve|modular|graft|adapt|backup)\b/),
  },
  {
    words: /-1\/-1(?: counters?)?/,
    isPayoff: mentions(/\b(?:whenever|with)[^.,\n]*-1\/-1 counters?/),
    isEnabler: mentions(/-1\/-1 counters?|\b(?:wither|persist|proliferate|blight)\b/),
  },
  {
    words: /\bpoison\b|\binfect\b|\btoxic\b|\bproliferat\w+/,
    isPayoff: mentions(/\bpoison counters?|\bproliferate|\b(?:infect|toxic \d)\b/),
    isEnabler: mentions(/\bgets? \w+ poison counters?|\bproliferate|\b(?:infect|toxic \d)\b/),
  },
  {
    words: /\blife ?gain\b|\bgain(?:ing)? life\b/,
    isPayoff: mentions(
      /\b(?:whenever|if) you (?:would )?gain(?:ed)? (?:\w+ or more )?life|\blife you(?:'ve)? gained|\b(?:have (?:at least )?\d+ (?:or more )?|pay \d\d )life/,
    ),
    isEnabler: mentions(/\bgain (?:\w+ |that much )?life|\blifelink|^extort/),
  },
  {
    words: /\bburn\b|\bdrain\b|\bgroup slug\b|\bpingers?\b/,
    isPayoff: mentions(
      /\bopponents? (?:loses|lost|would lose) (?:\w+ or more )?life|\blife your opponents have lost|\bnoncombat damage/,
      /\bsource you control (?:would deal|deals)|\bopponents? (?:is|was|are) dealt damage/,
    ),
    isEnabler: mentions(
      /\bdamage to (?:any target|each (?:opponent|player)|that player)|\beach opponent loses \w+ life/,
    ),
  },
  {
    words: /\blandfall\b|\blands? matters?\b/,
    isPayoff: mentions(
      /\bwhenever (?:a|one or more) lands? (?:you control )?enters?|\bwhenever you play a land|\bnumber of lands you control/,
      /\badditional lands? on each|\blands? (?:cards? )?(?:from|in|are put into) your graveyard/,
    ),
    isEnabler: anyOf(addsLands, mentions(/\blands? (?:cards? )?from your graveyard/)),
    isBroad: true,
  },
  {
    words: /\bspell ?sling\w+|\bstorm\b|\bmagecraft\b|\bprowess\b/,
    isPayoff: mentions(
      /\b(?:cast|copy)s? [^.,\n]*(?:instant (?:or|and) sorcery|noncreature spell)|\b(?:instant and sorcery|noncreature) (?:spells you|cards)/,
      /\binstant or sorcery (?:card|spell you)|\b(?:second|other|for each) spells? (?:each turn|you've cast)|^storm$/,
    ),
    isEnabler: card => ofType('Instant', 'Sorcery')(card) && card.manaValue <= 3,
    isBroad: true,
  },
  {
    isPayoff: mentions(/\bspell that targets (?:only )?(?:~|a (?:single )?creature)/),
    isEnabler: allOf(
      ofType('Instant', 'Sorcery'),
      mentions(/^target creature (?:you control )?(?:gets \+|gains)/),
    ),
    isBroad: true,
  },
  {
    words: /\baffinity\b|\bartifacts? matters?\b/,
    isPayoff: mentions(
      /\bartifacts? (?:creatures? )?(?:you control|spells?(?! or)|cards?)|\b(?:sacrifice|whenever) (?:an|another|two|one or more) (?:nontoken |other )?artifacts?/,
      /\baffinity for artifacts|\bimprovise|\bhistoric\b/,
    ),
    isEnabler: ofType('Artifact'),
    isBroad: true,
  },
  {
    words: /\benchantress\b|\bconstellation\b/,
    isPayoff: mentions(
      /\benchantments? (?:you control|spells?|cards?)|\b(?:an|another) enchantment (?:enters|is put)/,
    ),
    isEnabler: ofType('Enchantment'),
    isBroad: true,
  },
  {
    words: /\bvoltron\b/,
    isPayoff: mentions(
      /\bequipment\b|\bequip (?:abilities|costs)|\b(?:is|are|an) equipped|\bequipped creatures/,
    ),
    isEnabler: ofType('Equipment'),
  },
  {
    words: /\bvoltron\b|\bbogles\b/,
    isPayoff: mentions(/\bauras?\b|\benchanted creatures|\b(?:is|are) enchanted/),
    isEnabler: allOf(ofType('Aura'), mentions(/^enchanted creature (?:gets \+|has)/)),
  },
  {isPayoff: mentions(/\bvehicles? (?:you|spell|card)|\bcrews\b/), isEnabler: ofType('Vehicle')},
  {isPayoff: mentions(/\bsagas?\b|\blore counter/), isEnabler: ofType('Saga')},
  {isPayoff: mentions(/\bshrines?\b/), isEnabler: ofType('Shrine')},
  {
    words: /\bsuper ?friends\b/,
    isPayoff: mentions(
      /(?<!or )\bplaneswalkers? (?:you control|spell|card)|\bloyalty (?:abilit|counter)/,
    ),
    isEnabler: ofType('Planeswalker'),
  },
  {
    words: /\blegends\b|\bhistoric\b/,
    isPayoff: mentions(
      /\b(?<!non)legendary (?:creatures?|permanents?|spells?|cards?)\b(?! token)|\bhistoric\b/,
    ),
    isEnabler: card => hasType(card, 'Legendary') && !isLand(card),
    isBroad: true,
  },
  {
    words: /\bblink\w*|\bflicker\w*/,
    isPayoff: mentions(
      /\bexile [^\n]*\breturn (?:it|that card|them|those cards|the exiled cards?) to the battlefield(?! transformed)/,
      /\bentering[^.\n]* causes a triggered/,
    ),
    isEnabler: allOf(isCreature, mentions(/^when ~ enters/)),
    isBroad: true,
  },
  {
    words: /\bclones?\b/,
    isPayoff: mentions(
      /\btoken that's a copy of (?:another |up to one )?target [^.\n]*creature|\benter as a copy/,
    ),
    isEnabler: allOf(isCreature, mentions(/^when ~ enters/)),
    isBroad: true,
  },
  {
    words: /\bwheels?\b/,
    isPayoff: mentions(
      /\bwhenever (?:you|an opponent|a player) draws? |\bcards you've drawn|\bcards in your hand/,
    ),
    isEnabler: mentions(
      /\b(?:each|that) player (?:discards their hand|shuffles [^.\n]*hand|draws)|\bdraws? (?:seven|that many|x|three|two additional) cards/,
    ),
  },
  {
    words: /\bmadness\b|\bloot\w*|\bcycling\b/,
    isPayoff: mentions(
      /\bwhenever you (?:cycle|discard)|\bmadness\b|\byou've (?:cycled or )?discarded/,
    ),
    isEnabler: mentions(/\bthen discard\b|\bdiscard (?:a|two|your) (?:cards?|hand)|^cycling/),
  },
  {
    words: /\bdiscard\b/,
    isPayoff: mentions(
      /\bwhenever an opponent discards|\b(?:player|opponent) (?:has|with) (?:no|one or fewer) cards in hand/,
    ),
    isEnabler: mentions(/\b(?:each|target|that) (?:opponent|player) discards/),
  },
  {
    words: /\bimpulse(?: draw)?\b|\bcascade\b/,
    isPayoff: mentions(/\b(?:cast|play)s? [^.,\n]*from (?:exile|anywhere other)/),
    isEnabler: mentions(
      /\bexile the top [^\n]*\bmay (?:play|cast)|\b(?:cascade|discover|foretell|plot)\b/,
    ),
  },
  {
    words: /\btheft\b|\bsteal\w*/,
    isPayoff: mentions(/\b(?:you|but) don't own|\ban opponent owns/),
    isEnabler: mentions(
      /\bgain control of|\b(?:opponent|player)'s library[^\n]*\bmay (?:look at and )?(?:play|cast)/,
    ),
  },
  {
    words: /\bextra combats?\b|\baggro\b|\bcombat\b/,
    isPayoff: mentions(
      /\bwhenever (?:~ (?:enters or )?attacks|you attack|[^.,\n]* you control attacks?)|\battacking causes/,
    ),
    isEnabler: mentions(
      /\badditional combat phase|\b(?:creatures you control|equipped creature) (?:have|has) [^.\n]*haste/,
    ),
    isBroad: true,
  },
  {
    words: /\bevasion\b|\bunblockable\b/,
    isPayoff: mentions(
      /\b(?:you control|~) deals? combat damage to (?:a player|an opponent|one or more)|\bninjutsu/,
    ),
    isEnabler: mentions(/\bcan't be blocked(?: this turn)?\.|\b(?:has|have|gains?) double strike/),
    isBroad: true,
  },
  {
    words: /\bstompy\b|\bbig (?:creatures|stuff)\b/,
    isPayoff: mentions(
      /\bwith power [4-7] or greater(?<!target [^.\n]*)|\b(?:greatest|total) power/,
    ),
    isEnabler: card => powerOf(card) >= 4,
    isBroad: true,
  },
  {
    words: /\bweenies?\b/,
    isPayoff: mentions(
      /\b(?:you control|card) with (?:base )?power [12] or less|\bcreature cards? with mana value [123] or less/,
    ),
    isEnabler: card => powerOf(card) <= 2 && card.manaValue <= 3,
    isBroad: true,
  },
  {
    words: /\bbig (?:mana|spells)\b/,
    isPayoff: mentions(
      /\b(?:spells?|cast) with mana value [4-7] or greater|\b(?:equal to|x is) (?:its|that (?:card|spell)'s) mana value/,
    ),
    isEnabler: card => card.manaValue >= 6,
    isBroad: true,
  },
  {
    isPayoff: mentions(
      /\b(?:put|return) [^.\n]*(?:creature|permanent) cards? from (?:your hand|among them) onto the battlefield/,
    ),
    isEnabler: card => isCreature(card) && card.manaValue >= 6,
    isBroad: true,
  },
  {
    words: /\btoughness\b/,
    isPayoff: mentions(
      /\bequal to (?:its|their|that creature's) toughness|\b(?:greatest|total) toughness|\btoughness greater than/,
    ),
    isEnabler: card => toughnessOf(card) >= powerOf(card) + 3,
  },
  {
    isPayoff: mentions(
      /\bcast (?:a|your first) creature spell|\bcreature spells you (?:cast|control)|\bcast creature spells/,
    ),
    isEnabler: isCreature,
    isBroad: true,
  },
  {
    words: /\bx spells?\b/,
    isPayoff: mentions(/\bwith \{x\} in/),
    isEnabler: card => card.faces[0].manaCost.includes('{X}'),
  },
  {
    isPayoff: mentions(/\bmulticolored (?:spell|creature|permanent)/),
    isEnabler: card => card.colors.length > 1,
    isBroad: true,
  },
  {
    isPayoff: mentions(/\bcolorless (?:spell|creature|permanent)/),
    isEnabler: card => card.colors.length === 0 && !isLand(card),
    isBroad: true,
  },
  {
    words: /\buntap\w*/,
    isPayoff: allOf(
      isCreature,
      mentions(/^[^:"\n]*\{t\}[^:"\n]*: /),
      not(mentions(/: add (?:\{.\}|one mana)[^\n]{0,20}$/)),
    ),
    isEnabler: mentions(
      /\buntap (?:another )?(?:target|all|each|equipped|enchanted) (?:\w+ )?(?:creature|permanent)|\bactivate abilities of creatures you/,
    ),
    isBroad: true,
  },
  {
    words: /\btop ?deck\b/,
    isPayoff: mentions(
      /\breveal the top card of your library|\bfrom the top of your library\.|\bwhenever you scry|\bmiracle/,
    ),
    isEnabler: mentions(/\bon top of your library|\bback in any order|\bscry [2-9]/),
    isBroad: true,
  },
  {
    words: /\bgoad\w*|\bpolitics\b|\bpillow ?fort\b/,
    isPayoff: mentions(/\bgoad|\battacks one of your opponents|\bmonarch\b/),
    isEnabler: mentions(/\bgoad|\bcan't attack you\b|\bmonarch\b/),
  },
  {
    words: /\benergy\b/,
    isPayoff: mentions(/\bpay [^.\n]*\{e\}/),
    isEnabler: mentions(/\bget [^.\n]*\{e\}/),
  },
  keywordStrategy('Defender', /\bdefenders?\b/),
  keywordStrategy('Flying', /\bfl[iy]ers?\b|\bflying\b/),
  keywordStrategy('Deathtouch'),
  keywordStrategy('Haste'),
  keywordStrategy('Flash'),
];
