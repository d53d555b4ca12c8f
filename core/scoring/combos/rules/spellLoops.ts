import {says} from '../../says';
import {aided, part, unaided} from '../comboRule';
import {isA, isCreature} from '../sharedParts';

const untapsYourBoard = part(
  'Dramatic Reversal',
  says('untap all nonland permanents you control'),
  isA('Instant'),
);
const untapsYourCreatures = part(
  'Dramatic Reversal; Vitalize',
  says('untap all creatures', /untap all creatures (?:you control|target player controls)/),
  isA('Instant'),
);
const creatureThatRepeatsSpells = part(
  'Elite Arcanist',
  says('{t}: copy ', /\}, \{t\}: copy (?:target instant or sorcery spell|the exiled card)/),
  isCreature,
);
const copiesTriggers = part(
  'Strionic Resonator; Lithoform Engine',
  says('{t}: copy target', /\{t\}: copy target (?:activated or )?triggered ability you control\./),
  isA('Artifact'),
);
const untapsBoardByTrigger = part(
  'Brago, King Eternal',
  says(
    'untap all nonland permanents you control',
    /at the beginning of your end step, untap all nonland/,
  ),
);

const paysOffCopies = part(
  'Witherbloom Apprentice; Professor Onyx; Ral, Storm Conduit; Sedgemoor Witch; Storm-Kiln Artist',
  says(
    'cast or copy an instant or sorcery',
    /spell, (?:each opponent loses|~ deals|~ gets \+|create|draw|put a \+1)/,
  ),
);
const castFromExile = part(
  'Squee, the Immortal; Eternal Scourge; Misthollow Griffin',
  says('you may cast ~ from', /you may cast ~ from (?:your graveyard or from )?exile\./),
  isCreature,
);

const RESETS = 'Each copy untaps the copier and whatever pays for it.';

/** Combos that cast or copy one thing without end. */
export const SPELL_LOOPS = [
  aided('Isochron Scepter; Lithoform Engine', untapsYourBoard, RESETS),
  aided(creatureThatRepeatsSpells, untapsYourCreatures, RESETS),
  aided(copiesTriggers, untapsBoardByTrigger, RESETS),
  aided(
    'Stella Lee, Wild Card',
    'Twisted Fealty; Cerulean Wisps',
    'Stella copies the spell that untaps her, as often as you like.',
  ),
  unaided(
    'Chain of Smog',
    paysOffCopies,
    'Copy the Chain at yourself for as many triggers as you like.',
  ),
  aided(
    'Chain of Acid; Fury Storm',
    paysOffCopies,
    'The spell copies itself for as many triggers as you like.',
  ),
  unaided(
    'Food Chain',
    castFromExile,
    'Exile it and cast it again at a profit: endless mana for creatures.',
  ),
  unaided(
    'Food Chain',
    'Prossh, Skyraider of Kher; Etali, Primal Conqueror; The First Sliver',
    'The commander brings enough creatures to pay for its next casting.',
  ),
  unaided(
    'Auriok Salvagers',
    "Lion's Eye Diamond",
    'The Diamond makes three mana and returns for two: endless mana.',
  ),
  aided(
    'Reiterate',
    "Jeska's Will; Mana Geyser; Turnabout",
    'Each copy of the ritual pays for the next, with buyback.',
  ),
  unaided(
    'Sprout Swarm',
    'Witherbloom, the Balancer; Intruder Alarm',
    'Each Saproling pays for the next casting, with buyback.',
  ),
  unaided(
    'Storm-Kiln Artist',
    'Haze of Rage',
    'The storm copies make the Treasures that buy it back.',
    2,
  ),
  unaided(
    'Acererak the Archlich',
    'Rooftop Storm; Aluren; Omniscience',
    'Cast Acererak for free again and again, draining the table through the dungeon.',
  ),
  unaided(
    'Animar, Soul of Elements',
    'Ancestral Statue',
    'The Statue is free and bounces itself, so Animar grows without end.',
  ),
  aided(
    'Birgi, God of Storytelling; Runaway Steam-Kin',
    'Grinning Ignus',
    'The Ignus returns to hand for the mana that recasts it.',
  ),
  aided(
    'Zacama, Primal Calamity',
    'Temur Sabertooth; Sanctum of Eternity',
    'Zacama untaps the lands that bounce and recast it.',
  ),
  aided(
    'Tidespout Tyrant',
    'Sol Ring; Mana Vault; Grim Monolith',
    'Each cheap artifact cast bounces the last one, at a profit.',
  ),
];
