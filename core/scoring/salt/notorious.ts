import {namesIn} from '../combos/comboRule';
import {ratingKey} from '../ratings/ratings';
import type {Annoyance} from './traits';

/**
 * Cards whose reputation their text does not explain, by why they annoy and how much.
 * Model-labelled: these are a language model's judgements, not survey results.
 */
const TABLE: [Annoyance, number, string][] = [
  ['stax', 2.9, 'Stasis; Winter Orb'],
  [
    'stax',
    2.5,
    'Static Orb; The Tabernacle at Pendrell Vale; Vorinclex, Voice of Hunger; Jin-Gitaxias, Core Augur; Drannith Magistrate; Grand Arbiter Augustin IV',
  ],
  [
    'stax',
    2.1,
    'Opposition Agent; Hokori, Dust Drinker; Rising Waters; Humility; Smokestack; Nether Void; Void Winnower; Winter Moon; Jin-Gitaxias, Progress Tyrant',
  ],
  [
    'stax',
    1.7,
    'Trinisphere; Tangle Wire; Narset, Parter of Veils; Notion Thief; Teferi, Time Raveler; Elesh Norn, Grand Cenobite; Elesh Norn, Mother of Machines; Chains of Mephistopheles; Mycosynth Lattice; Glacial Chasm; Ward of Bones; Overwhelming Splendor; Stranglehold; Knowledge Pool; Gaddock Teeg',
  ],
  [
    'stax',
    1.4,
    'Null Rod; Collector Ouphe; Stony Silence; Sphere of Resistance; Rule of Law; Grand Abolisher; Karn, the Great Creator; Ensnaring Bridge; Chalice of the Void; Moat; The Abyss; Lavinia, Azorius Renegade; Aura Shards; Vorinclex, Monstrous Raider; Maralen of the Mornsong; Mana Breach; Overburden',
  ],
  ['tax', 2.6, 'Rhystic Study; Smothering Tithe'],
  ['tax', 1.5, 'Mystic Remora; Esper Sentinel; Consecrated Sphinx'],
  [
    'landDenial',
    2.5,
    'Armageddon; Obliterate; Jokulhaups; Ravages of War; Devastation; Decree of Annihilation; Sunder',
  ],
  [
    'landDenial',
    2.0,
    'Blood Moon; Back to Basics; Apocalypse; Worldfire; Cataclysm; Ruination; Land Equilibrium; Contamination; Catastrophe; Impending Disaster; Fall of the Thran; Global Ruin; Boil',
  ],
  ['landDenial', 1.5, 'Strip Mine; Magus of the Moon; Harbinger of the Seas; Worldslayer'],
  ['theft', 2.6, 'Tergrid, God of Fright; Expropriate'],
  ['theft', 1.9, 'Mindslaver; Emrakul, the Promised End; Sen Triplets; Agent of Treachery'],
  [
    'theft',
    1.3,
    'Bribery; Gilded Drake; Dauthi Voidwalker; Etali, Primal Conqueror; Ragavan, Nimble Pilferer; Insurrection',
  ],
  ['extraTurns', 2.0, 'Time Stretch; Nexus of Fate'],
  ['extraTurns', 1.6, 'Time Warp; Temporal Manipulation; Capture of Jingzhou; Time Sieve'],
  ['suddenWin', 2.6, "Thassa's Oracle"],
  [
    'suddenWin',
    1.8,
    'Craterhoof Behemoth; Demonic Consultation; Ad Nauseam; Underworld Breach; Omniscience; Triumph of the Hordes; Blightsteel Colossus; Torment of Hailfire',
  ],
  [
    'suddenWin',
    1.4,
    "Tainted Pact; Food Chain; Bolas's Citadel; Aetherflux Reservoir; Exquisite Blood; Isochron Scepter; Coalition Victory; Approach of the Second Sun; Tooth and Nail; Doomsday; Protean Hulk; Necropotence; Serra Ascendant; Biorhythm",
  ],
  ['freeSpells', 1.9, 'Fierce Guardianship; Force of Will; Mana Drain'],
  ['freeSpells', 1.5, 'Force of Negation; Deflecting Swat; Pact of Negation; Mindbreak Trap'],
  ['sweeper', 2.3, 'Cyclonic Rift; Farewell'],
  ['sweeper', 1.8, 'Toxrill, the Corrosive; Hullbreaker Horror; Orcish Bowmasters'],
  [
    'sweeper',
    1.4,
    'Grave Pact; Dictate of Erebos; Ugin, the Spirit Dragon; Sheoldred, Whispering One; Braids, Cabal Minion',
  ],
  ['fastMana', 2.1, "Gaea's Cradle"],
  [
    'fastMana',
    1.5,
    "Mana Vault; Mox Diamond; Chrome Mox; Lion's Eye Diamond; Grim Monolith; Ancient Tomb; Mishra's Workshop; Serra's Sanctum; Sol Ring",
  ],
  ['tutor', 1.4, 'Demonic Tutor; Vampiric Tutor; Imperial Seal'],
  ['chaos', 2.0, "Warp World; Thieves' Auction; Scrambleverse; Divine Intervention"],
  [
    'chaos',
    1.5,
    'Possibility Storm; Grip of Chaos; Timesifter; Sway of the Stars; The Great Aurora',
  ],
  ['takesOver', 2.6, 'The One Ring; Vivi Ornitier'],
  [
    'takesOver',
    2.1,
    "Urza, Lord High Artificer; Yuriko, the Tiger's Shadow; Edgar Markov; Sheoldred, the Apocalypse; Teferi's Protection",
  ],
  [
    'takesOver',
    1.7,
    "Atraxa, Praetors' Voice; Kinnan, Bonder Prodigy; Winota, Joiner of Forces; Korvold, Fae-Cursed King; Koma, Cosmos Serpent; Oko, Thief of Crowns; Ulamog, the Ceaseless Hunger; Ulamog, the Infinite Gyre; Ulamog, the Defiler; Kozilek, Butcher of Truth; Sensei's Divining Top; Seedborn Muse",
  ],
  [
    'takesOver',
    1.4,
    'Avacyn, Angel of Hope; Kaalia of the Vast; The Ur-Dragon; Chulane, Teller of Tales; Jodah, the Unifier; Miirym, Sentinel Wyrm; Doubling Season; Field of the Dead; Narset, Enlightened Master; Atraxa, Grand Unifier; Nekusar, the Mindrazer; Sliver Overlord; Scute Swarm; It That Betrays; Kozilek, the Great Distortion; Najeela, the Blade-Blossom; Thrasios, Triton Hero; Tymna the Weaver; Voja, Jaws of the Conclave',
  ],
];

export const NOTORIOUS = new Map(
  TABLE.flatMap(([annoyance, salt, names]) =>
    namesIn(names).map(name => [ratingKey(name), {annoyance, salt}] as const),
  ),
);
