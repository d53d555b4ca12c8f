import {type Design, design, twoFaced} from './design';

const PARTNER = 'Partner (You can have two commanders if both have partner.)';
const GAME_CHANGER = {game_changer: true, rarity: 'mythic'};

const usd = (plain: string | null, foil: string | null = null) => ({
  prices: {
    usd: plain,
    usd_foil: foil,
    eur: plain && (Number(plain) * 0.9).toFixed(2),
    eur_foil: foil && (Number(foil) * 0.9).toFixed(2),
  },
});
const legend = (name: string, cost: string, kinds: string, text: string) =>
  design(name, cost, `Legendary Creature — ${kinds}`, text, {rarity: 'mythic'});

const spark = design('Cinder Volley', 'R', 'Instant', '~ deals 3 damage to any target.');
const ring = design('Meridian Ring', '1', 'Artifact', '{T}: Add {C}{C}.', {edhrec_rank: 1});
const duelist = legend(
  'Quillon, Mirror Duelist',
  '2UR',
  'Human Wizard',
  'Whenever you cast an instant or sorcery spell, draw a card.',
);

/** The cards that tests name. A repeated name is a further printing. */
export const FEATURED: Design[] = [
  {...spark, ...usd('1.20', '4.50')},
  {...spark, set: 'old', ...usd('3.00'), finishes: ['nonfoil']},
  {...spark, set: 'far', ...usd('6.00', '12.00'), flavor_name: 'Starship Broadside'},
  {...spark, set: 'web', ...usd(null), digital: true, games: ['arena']},
  {...ring, ...usd('2.00', '8.00')},
  {...ring, set: 'old', ...usd('15.00', '60.00')},
  design('Harbor Sentinel', '1W', 'Creature — Human Soldier', 'Vigilance', usd('10.00', '20.00')),
  design(
    'Tidewater Scholar',
    '1U',
    'Creature — Merfolk Wizard',
    'When this creature enters, draw a card.',
    usd('10.50', '21.00'),
  ),
  design('Mossback Colossus', '6GG', 'Creature — Giant', 'Trample', usd('0.25', '1.00')),
  design('Gilded Phoenix', '2RR', 'Creature — Phoenix', 'Flying\nHaste', {
    ...usd(null, '40.00'),
    finishes: ['foil'],
  }),
  design('Etched Reliquary', '3', 'Artifact', '{T}: Add one mana of any color.', {
    prices: {usd_etched: '7.00'},
    finishes: ['etched'],
  }),
  design('Forgotten Trinket', '1', 'Artifact', '{1}, {T}: Scry 1.', usd(null)),
  design(
    "Jötun's Séance",
    '2B',
    'Sorcery',
    'Return target creature card from your graveyard to the battlefield.',
  ),
  design('Teeming Vermin', '1B', 'Creature — Rat', 'A deck can have any number of cards named ~.'),
  design('Forbidden Hourglass', '2', 'Artifact', '{T}: Take an extra turn after this one.', {
    legalities: {commander: 'banned'},
  }),
  design('Squirrel', '', 'Token Creature — Squirrel', '', {
    layout: 'token',
    legalities: {commander: 'not_legal'},
  }),

  design(
    'Tollkeeper Study',
    '2U',
    'Enchantment',
    'Whenever an opponent casts a spell, you may draw a card unless that player pays {1}.',
    {...GAME_CHANGER, ...usd('38.00', '70.00')},
  ),
  design(
    'Midnight Bargain',
    '1B',
    'Sorcery',
    'Search your library for a card, put that card into your hand, then shuffle.',
    {...GAME_CHANGER, ...usd('45.00', '90.00')},
  ),
  design('Vault of Embers', '0', 'Artifact', '{T}: Add {C}{C}.', {
    ...GAME_CHANGER,
    ...usd('80.00', '150.00'),
  }),
  design('Crown of Ages Past', '4', 'Legendary Artifact', 'Indestructible\n{T}: Draw two cards.', {
    ...GAME_CHANGER,
    ...usd('62.00', '99.00'),
  }),
  design(
    'Stifling Tribute',
    '3W',
    'Enchantment',
    "Whenever an opponent draws a card, that player may pay {2}. If the player doesn't, you create a Treasure token.",
    GAME_CHANGER,
  ),
  design(
    'Call of the Canopy',
    'G',
    'Instant',
    'Search your library for a creature card, reveal it, then shuffle and put the card on top.',
    GAME_CHANGER,
  ),
  design('Stolen Tomorrow', '3UU', 'Sorcery', 'Take an extra turn after this one.'),
  design('Salt the Earth', '3W', 'Sorcery', 'Destroy all lands.'),

  legend(
    'Maelis, Grove Warden',
    '2GG',
    'Elf Druid',
    'Other Elves you control get +1/+1.\nWhenever you cast a creature spell, draw a card.',
  ),
  legend(
    'Brakka, Forge Tyrant',
    '2RR',
    'Goblin Warrior',
    '{T}: Create two 1/1 red Goblin creature tokens.',
  ),
  legend(
    'Ysolde, Dusk Regent',
    '2WB',
    'Vampire Noble',
    'Lifelink\nWhenever you gain life, each opponent loses 1 life.',
  ),
  legend(
    'Orrin, Prism Sovereign',
    'WUBRG',
    'Dragon',
    'Flying\nDragon spells you cast cost {1} less to cast.',
  ),
  legend(
    'Tamsin, Tide Caller',
    '1GU',
    'Merfolk Wizard',
    `{4}: Scry 1, then draw a card.\n${PARTNER}`,
  ),
  legend(
    'Corvin, Night Courier',
    '1WB',
    'Human Rogue',
    `Whenever ~ deals combat damage to a player, draw a card.\n${PARTNER}`,
  ),
  design(
    'Unit Nine, Clockwork Mind',
    '6',
    'Legendary Artifact Creature — Construct',
    'Artifact spells you cast cost {1} less to cast.',
  ),
  {
    ...legend(
      'Captain Vega, Star Voyager',
      '1WU',
      'Human Pilot',
      'Flying\nWhenever an artifact you control enters, draw a card.',
    ),
    set: 'far',
  },
  duelist,
  {...twoFaced('reversible_card', duelist, duelist), set: 'far'},

  twoFaced(
    'split',
    design('Flare', '1R', 'Instant', '~ deals 2 damage to any target.'),
    design('Frost', '1U', 'Instant', 'Tap target permanent.\nDraw a card.'),
  ),
  twoFaced(
    'adventure',
    design('Hillside Ogre', '2R', 'Creature — Ogre', 'Trample'),
    design('Hurl Boulder', '1R', 'Instant — Adventure', '~ deals 2 damage to any target.'),
  ),
  twoFaced(
    'transform',
    design(
      'Village Lamplighter',
      '1G',
      'Creature — Human Werewolf',
      'At the beginning of each upkeep, if no spells were cast last turn, transform this creature.',
    ),
    design('Moonlit Prowler', '', 'Creature — Werewolf', 'Trample'),
  ),
  twoFaced(
    'modal_dfc',
    design(
      'Verdant Recovery',
      '2G',
      'Sorcery',
      'Return target card from your graveyard to your hand.',
    ),
    design('Verdant Sanctuary', '', 'Land', 'This land enters tapped.\n{T}: Add {G}.'),
  ),
];
