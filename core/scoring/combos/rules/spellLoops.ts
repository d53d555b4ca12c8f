import {says} from '../../says';
import {aided, family, named, unaided} from '../comboRule';
import {isA, isCreature} from '../sharedParts';

const untapsYourBoard = family(says('untap all nonland permanents you control'), isA('Instant'));
const untapsYourCreatures = family(
  says('untap all creatures', /untap all creatures (?:you control|target player controls)/),
  isA('Instant'),
).and('Dramatic Reversal');
const creatureThatRepeatsSpells = family(
  says('{t}: copy ', /\}, \{t\}: copy (?:target instant or sorcery spell|the exiled card)/),
  isCreature,
);
const copiesTriggers = family(
  says('{t}: copy target', /\{t\}: copy target (?:activated or )?triggered ability you control\./),
  isA('Artifact'),
);
const untapsBoardByTrigger = named('Brago, King Eternal; Unstoppable Plan');

const paysOffCopies = family(
  says(
    'cast or copy an instant or sorcery',
    /spell, (?:each opponent loses|~ deals|~ gets \+|create|draw|put a \+1)/,
  ),
);
const castFromExile = family(
  says('you may cast ~ from', /you may cast ~ from (?:your graveyard or from )?exile\./),
  isCreature,
);

const RESETS = 'Each copy untaps the copier and whatever pays for it.';

/** Combos that cast or copy one thing without end. */
export const SPELL_LOOPS = [
  aided('Isochron Scepter; Lithoform Engine', untapsYourBoard, RESETS),
  aided(creatureThatRepeatsSpells, untapsYourCreatures, RESETS),
  aided(copiesTriggers, untapsBoardByTrigger, RESETS),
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
];
