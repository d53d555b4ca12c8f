import {says} from '../../says';
import {aided, family, unaided} from '../comboRule';
import {
  copiesArrivals,
  isCreature,
  isPlainCreature,
  isSpell,
  spellThatClones,
  untapsAllOnEntering,
} from '../sharedParts';

const tapsToCopy = family(
  says(
    "{t}: create a token that's a copy of",
    /(?:^|"|\n)\{t\}: create a token that's a copy of (?:(?:~|(?:another )?target (?:nonlegendary )?creature)[^\n]*haste|target token)/,
  ),
);
export const paysToCopy = family(
  says(
    "}, {t}: create a token that's a copy of",
    /copy of (?:another )?target (?:nonlegendary )?creature/,
  ),
);
const untapsOnEntering = family(
  says(
    'untap',
    /when ~ enters, [^\n]*untap (?:(?:another |up to one )?target (?:artifact or )?(?:creature|permanent)|all (?:other )?creatures|that (?:permanent|creature)|them)/,
  ),
  isPlainCreature,
).and('Deceiver Exarch; Coercive Recruiter');
const tapsToUntap = family(
  says(
    'untap',
    /(?:^|\n)\{t\}: (?:you may tap or )?untap (?:another )?target (?:artifact or )?(?:permanent|creature)(?: you control)?\./,
  ),
  isPlainCreature,
);
const blinksOnEntering = family(
  says(
    'then return',
    /when ~ enters, (?:you may )?exile [^.]*target [^.]*(?:creature|permanent) you control, then return/,
  ),
  isPlainCreature,
);
const mutates = family(says('mutate {'), isPlainCreature);
const copiesSpellOnEntering = family(
  says('when ~ enters, copy target instant or sorcery'),
  isCreature,
);
const blinksAndDraws = family(
  says('then return', /exile [^.]*target [^.]*you control, then return[^.]*\.\sdraw a card/),
  isSpell,
).and('Ghostly Flicker');
const auraThatReanimates = family(says('enchant creature put onto the battlefield with'));

const copiesEnchantment = family(
  says(
    'a copy of',
    /copy of (?:any|an|target) (?:artifact or )?enchantment|target enchantment you control[^.]*\. create a token that's a copy/,
  ),
);
const makesAllCopies = family(
  says('becomes a copy of', /each other (?:nontoken )?creature(?: you control)? becomes a copy/),
);
const doublesTokens = family(says('twice that many of those tokens'));

/** Combos in which a copy or a returning creature sets up the next one. */
export const COPY_LOOPS = [
  unaided(tapsToCopy, untapsOnEntering, 'Each hasty copy untaps the copier: endless attackers.'),
  unaided(
    'Kiki-Jiki, Mirror Breaker',
    tapsToUntap,
    'Each hasty copy untaps Kiki-Jiki: endless tokens.',
  ),
  unaided(
    'Kiki-Jiki, Mirror Breaker',
    blinksOnEntering,
    'Each hasty copy blinks Kiki-Jiki, which comes back untapped: endless attackers.',
  ),
  unaided(
    'Kiki-Jiki, Mirror Breaker',
    mutates,
    'Mutated, Kiki-Jiki is no legend and can copy itself.',
  ),
  unaided(
    tapsToCopy,
    'Combat Celebrant; Fear of Missing Out',
    'Each copy brings another combat and untaps the copier.',
  ),
  aided(tapsToCopy, 'Intruder Alarm', 'The copier is ready again after every copy.'),
  aided(
    paysToCopy,
    untapsAllOnEntering,
    'Each copy untaps the copier and the creatures that pay for it.',
  ),
  unaided(
    copiesSpellOnEntering,
    spellThatClones,
    'The copied spell copies the creature, which copies the spell: endless tokens.',
  ),
  unaided(
    copiesSpellOnEntering,
    blinksAndDraws,
    'The copied spell blinks the creature, which copies the spell again.',
  ),
  unaided(
    "Worldgorger Dragon; Abdel Adrian, Gorion's Ward",
    auraThatReanimates,
    'The creature exiles the Aura that raised it, dies and returns, over and over.',
  ),
  unaided(
    'Worldgorger Dragon',
    copiesArrivals,
    'The Dragon and its copy exile and return each other.',
  ),
  unaided(
    'Terra, Magical Adept',
    copiesEnchantment,
    'A copy of the Saga that is no legend copies itself without end.',
  ),
  aided('Biovisionary', makesAllCopies, 'Four Biovisionaries win at the end step.'),
  aided(
    'Replication Technique',
    doublesTokens,
    'Each copy of the doubler multiplies the next: countless tokens.',
  ),
];
