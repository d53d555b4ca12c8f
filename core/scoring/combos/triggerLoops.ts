import {hasType} from '../../cards/card';
import {allOf, says} from '../says';
import {aided, part, unaided} from './comboRule';

const tapsForThree = part(
  'Gyre Sage; Incubation Druid; Viridian Joiner',
  allOf(
    card => hasType(card, 'Creature'),
    says('{t}: add', /(?:^|\n)\{t\}: add (?:\{.\}\{.\}\{.\}\.|three mana)/),
  ),
);

/** Combos in which two triggers, or a trigger and an ability, feed each other. */
export const TRIGGER_LOOPS = [
  aided(
    'Shorikai, Genesis Engine',
    'Intruder Alarm',
    'Each Pilot untaps a crewed Shorikai and the creature that pays for it.',
  ),
  aided(
    'Aurelia, the Warleader',
    'Sword of Hearth and Home',
    'The Sword blinks Aurelia, who brings another combat.',
  ),
  aided(
    'Blightsteel Colossus',
    "Chandra's Ignition; Cybermen Squadron; Blade of Selves",
    'One Colossus poisons every opponent at once.',
  ),
  aided(
    'Fathom Mage; Benthic Biomancer',
    'Wizard Class',
    'Each card drawn adds a counter, and each counter draws a card.',
  ),
  aided(
    'Amalia Benavides Aguirre',
    'Wildgrowth Walker',
    'Each explore gains life, and each gain explores again.',
  ),
  aided(
    tapsForThree,
    'Umbral Mantle',
    'The creature taps for what it costs to untap, and grows without end.',
  ),
  unaided(
    'Mind Over Matter',
    'Temple Bell; Azami, Lady of Scrolls; Arcanis the Omnipotent; The One Ring; Kwain, Itinerant Meddler; Niv-Mizzet, the Firemind',
    'Each card drawn untaps whatever drew it.',
  ),
  aided(
    'Felidar Guardian',
    "Restoration Angel; Aminatou, the Fateshifter; Wispweaver Angel; Machine God's Effigy",
    'The two blink each other for as many arrivals as you like.',
  ),
  aided(
    'Brago, King Eternal',
    'Strionic Resonator; Lithoform Engine',
    "Each copy of Brago's trigger resets the copier and the rocks that pay for it.",
  ),
  aided(
    'Emiel the Blessed',
    'Workhorse; Village Bell-Ringer',
    'Each blink brings back the mana for the next.',
  ),
  aided(
    'Lithoform Engine',
    'Dramatic Reversal',
    'Each copy untaps the Engine and the rocks that pay for it.',
  ),
  aided(
    'The Reaver Cleaver',
    'Aggravated Assault; Hellkite Charger',
    'Each attack makes the Treasures for another combat.',
  ),
];
