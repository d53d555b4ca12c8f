import {namesIn, ratingKey} from '../ratings/ratings';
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
    'Trinisphere; Tangle Wire; Narset, Parter of Veils; Notion Thief; Teferi, Time Raveler; Elesh Norn, Grand Cenobite; Elesh Norn, Mother of Machines; Chains of Mephistopheles; Mycosynth Lattice; Ward of Bones; Overwhelming Splendor; Stranglehold; Knowledge Pool; Gaddock Teeg',
  ],
  [
    'stax',
    1.4,
    'Null Rod; Collector Ouphe; Stony Silence; Sphere of Resistance; Rule of Law; Grand Abolisher; Karn, the Great Creator; Ensnaring Bridge; Chalice of the Void; Moat; The Abyss; Lavinia, Azorius Renegade; Vorinclex, Monstrous Raider; Maralen of the Mornsong; Mana Breach; Overburden',
  ],
  [
    'stax',
    1.3,
    "Mana Vortex; Storm Cauldron; Mana Web; Root Maze; Arcane Laboratory; Deafening Silence; Archon of Emeria; Thorn of Amethyst; Cursed Totem; Torpor Orb; Lodestone Golem; Storage Matrix; Damping Matrix; Possessed Portal; Sire of Insanity; Dovescape; Decree of Silence; Solemnity; Mindlock Orb; Uba Mask; Omen Machine; Teferi's Puzzle Box; Magus of the Tabernacle; Embargo; Mana Maze; In the Eye of Chaos; Counterbalance; Dragonlord Dromoka; Myrel, Shield of Argive; Linvala, Keeper of Silence; Teferi, Mage of Zhalfir; Urabrask the Hidden; Desolation; Lethal Vapors; Oppression",
  ],
  [
    'stax',
    1.05,
    "Thalia, Guardian of Thraben; Aven Mindcensor; Rest in Peace; Leyline of the Void; Silence; Blind Obedience; Authority of the Consuls; Ethersworn Canonist; Hushbringer; Meekstone; Damping Sphere; Defense Grid; Constant Mists; Spore Frog; Kismet; Frozen Aether; Ashiok, Dream Render; Spirit of the Labyrinth; Vexing Bauble; Maze of Ith; Darksteel Mutation; Aura of Silence; God-Pharaoh's Statue",
  ],
  ['hardToStop', 2.1, "Teferi's Protection"],
  ['hardToStop', 1.7, 'Glacial Chasm'],
  ['hardToStop', 1.4, 'Avacyn, Angel of Hope'],
  ['hardToStop', 1.05, 'Platinum Angel; Darksteel Forge'],
  ['repeatedRemoval', 1.8, 'Hullbreaker Horror'],
  [
    'repeatedRemoval',
    1.4,
    'Aura Shards; Grave Pact; Dictate of Erebos; Sheoldred, Whispering One; Braids, Cabal Minion',
  ],
  ['repeatedRemoval', 1.15, 'Archon of Cruelty; Butcher of Malakir; Tidespout Tyrant; Capsize'],
  ['tax', 2.6, 'Rhystic Study; Smothering Tithe'],
  ['tax', 1.5, 'Mystic Remora; Esper Sentinel'],
  ['tax', 1.05, 'Propaganda; Ghostly Prison'],
  ['cardAdvantage', 2.6, 'The One Ring'],
  ['cardAdvantage', 1.8, 'Ad Nauseam'],
  ['cardAdvantage', 1.5, 'Consecrated Sphinx'],
  ['cardAdvantage', 1.4, 'Necropotence'],
  ['cardAdvantage', 1.15, 'Timetwister; Skullclamp; Sylvan Library; Trouble in Pairs'],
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
  [
    'landDenial',
    1.7,
    'Tectonic Break; Wildfire; Burning of Xinye; Destructive Force; Death Cloud; Boiling Seas; Tsunami; Acid Rain; Flashfires; Choke; Epicenter; Bend or Break; Keldon Firebombers; Desolation Angel; Thoughts of Ruin; Wake of Destruction; Boom // Bust; Restore Balance',
  ],
  ['landDenial', 1.5, 'Strip Mine; Magus of the Moon; Harbinger of the Seas; Worldslayer'],
  [
    'landDenial',
    1.2,
    'Wasteland; Price of Glory; Pox; Numot, the Devastator; Terastodon; Sinkhole; From the Ashes; Wave of Vitriol',
  ],
  ['theft', 2.6, 'Tergrid, God of Fright; Expropriate'],
  ['theft', 1.9, 'Mindslaver; Emrakul, the Promised End; Sen Triplets; Agent of Treachery'],
  [
    'theft',
    1.3,
    'Bribery; Gilded Drake; Dauthi Voidwalker; Etali, Primal Conqueror; Ragavan, Nimble Pilferer; Insurrection',
  ],
  [
    'theft',
    1.1,
    "Worst Fears; Praetor's Grasp; Treachery; Blatant Thievery; Memnarch; Hellkite Tyrant; Etali, Primal Storm; Sorin Markov; Commandeer; Villainous Wealth; Breach the Multiverse; Rise of the Dark Realms; Portal to Phyrexia",
  ],
  ['extraTurns', 2.0, 'Time Stretch; Nexus of Fate'],
  ['extraTurns', 1.6, 'Time Warp; Temporal Manipulation; Capture of Jingzhou; Time Sieve'],
  ['suddenWin', 2.6, "Thassa's Oracle"],
  [
    'suddenWin',
    1.8,
    'Craterhoof Behemoth; Demonic Consultation; Underworld Breach; Omniscience; Triumph of the Hordes; Blightsteel Colossus; Torment of Hailfire',
  ],
  [
    'suddenWin',
    1.4,
    "Tainted Pact; Food Chain; Bolas's Citadel; Aetherflux Reservoir; Exquisite Blood; Isochron Scepter; Coalition Victory; Approach of the Second Sun; Tooth and Nail; Doomsday; Protean Hulk; Serra Ascendant; Biorhythm",
  ],
  [
    'suddenWin',
    1.15,
    "Sanguine Bond; Walking Ballista; Kiki-Jiki, Mirror Breaker; Laboratory Maniac; Jace, Wielder of Mysteries; Dramatic Reversal; Deadeye Navigator; Palinchron; Finale of Devastation; Felidar Sovereign; Revel in Riches; Exsanguinate; Enter the Infinite; Peer into the Abyss; Brain Freeze; Mikaeus, the Unhallowed; Moonshaker Cavalry; Akroma's Will; Krark-Clan Ironworks; Yawgmoth's Will; Hermit Druid; Bloodthirsty Conqueror; Bloodchief Ascension; Tainted Strike; Skithiryx, the Blight Dragon; Painter's Servant; Master of Cruelties; Mechanized Production; Splinter Twin; Simic Ascendancy; Rise of the Eldrazi; Thousand-Year Storm; Eye of the Storm; Hive Mind",
  ],
  ['freeSpells', 1.9, 'Fierce Guardianship; Force of Will'],
  ['freeSpells', 1.5, 'Force of Negation; Deflecting Swat; Pact of Negation; Mindbreak Trap'],
  ['freeSpells', 1.1, 'Deadly Rollick; Mental Misstep; Daze; Flare of Denial'],
  ['counterspell', 1.9, 'Mana Drain'],
  ['counterspell', 1.1, "Counterspell; Flusterstorm; Dovin's Veto"],
  ['sweeper', 2.3, 'Cyclonic Rift; Farewell'],
  ['sweeper', 1.8, 'Toxrill, the Corrosive'],
  ['sweeper', 1.4, 'Ugin, the Spirit Dragon'],
  [
    'sweeper',
    1.15,
    'All Is Dust; Vandalblast; Massacre Wurm; The Meathook Massacre; Ruinous Ultimatum; Sheoldred // The True Scriptures',
  ],
  ['punishes', 2.1, 'Sheoldred, the Apocalypse'],
  ['punishes', 1.8, 'Orcish Bowmasters'],
  ['punishes', 1.4, 'Nekusar, the Mindrazer'],
  ['punishes', 1.2, 'Zo-Zu the Punisher'],
  ['punishes', 1.05, 'Painful Quandary'],
  ['fastMana', 2.1, "Gaea's Cradle"],
  [
    'fastMana',
    1.5,
    "Mana Vault; Mox Diamond; Chrome Mox; Lion's Eye Diamond; Grim Monolith; Ancient Tomb; Mishra's Workshop; Serra's Sanctum; Sol Ring",
  ],
  [
    'fastMana',
    1.15,
    "Mox Opal; Mox Amber; Lotus Petal; Jeska's Will; Nyxbloom Ancient; The Great Henge; Cabal Coffers; Nykthos, Shrine to Nyx; Basalt Monolith; Candelabra of Tawnos; Old Gnawbone; Ancient Copper Dragon",
  ],
  ['tutor', 1.4, 'Demonic Tutor; Vampiric Tutor; Imperial Seal'],
  ['tutor', 1.15, "Urza's Saga"],
  ['chaos', 2.0, "Warp World; Thieves' Auction; Scrambleverse; Divine Intervention"],
  [
    'chaos',
    1.5,
    'Possibility Storm; Grip of Chaos; Timesifter; Sway of the Stars; The Great Aurora',
  ],
  ['takesOver', 2.6, 'Vivi Ornitier'],
  ['takesOver', 2.1, "Urza, Lord High Artificer; Yuriko, the Tiger's Shadow; Edgar Markov"],
  [
    'takesOver',
    1.7,
    "Atraxa, Praetors' Voice; Kinnan, Bonder Prodigy; Winota, Joiner of Forces; Korvold, Fae-Cursed King; Koma, Cosmos Serpent; Oko, Thief of Crowns; Ulamog, the Ceaseless Hunger; Ulamog, the Infinite Gyre; Ulamog, the Defiler; Kozilek, Butcher of Truth; Sensei's Divining Top; Seedborn Muse",
  ],
  [
    'takesOver',
    1.4,
    'Kaalia of the Vast; The Ur-Dragon; Chulane, Teller of Tales; Jodah, the Unifier; Miirym, Sentinel Wyrm; Doubling Season; Field of the Dead; Narset, Enlightened Master; Atraxa, Grand Unifier; Sliver Overlord; Scute Swarm; It That Betrays; Kozilek, the Great Distortion; Najeela, the Blade-Blossom; Thrasios, Triton Hero; Tymna the Weaver; Voja, Jaws of the Conclave',
  ],
  [
    'takesOver',
    1.15,
    "Krenko, Mob Boss; Lord Xander, the Collector; Prossh, Skyraider of Kher; Zur the Enchanter; Derevi, Empyrial Tactician; Oloro, Ageless Ascetic; Purphoros, God of the Forge; Muldrotha, the Gravetide; Kenrith, the Returned King; Niv-Mizzet, Parun; K'rrik, Son of Yawgmoth; Tivit, Seller of Secrets; Magda, Brazen Outlaw; Rograkh, Son of Rohgahh; Krark, the Thumbless; The First Sliver; Sliver Queen; Sliver Hivelord; Sliver Legion; Pantlaza, Sun-Favored; Baral, Chief of Compliance; Light-Paws, Emperor's Voice; Emrakul, the World Anew; Zhulodok, Void Gorger; Brago, King Eternal; Animar, Soul of Elements; Sisay, Weatherlight Captain; Esika, God of the Tree; Teferi, Master of Time; Teferi, Hero of Dominaria; Jace, the Mind Sculptor; Karn Liberated; Valgavoth, Terror Eater; Sephiroth, Fabled SOLDIER; Displacer Kitten; Anointed Procession; Parallel Lives; Cathars' Crusade; Umezawa's Jitte; Sword of Feast and Famine; Eldrazi Conscription; Maha, Its Feathers Night; Roaming Throne",
  ],
];

export const NOTORIOUS = new Map(
  TABLE.flatMap(([annoyance, salt, names]) =>
    namesIn(names).map(name => [ratingKey(name), {annoyance, salt}] as const),
  ),
);
