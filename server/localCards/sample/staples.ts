import {type Color, COLORS} from '@deckbuilder/core/cards/card';
import {type Design, design} from './design';

/** A noun for the name, a cost in which `C` is the colour, a type line and a text. */
type Pattern = [string, string, string, string];

interface Flavour {
  basic: string;
  /** Each pattern is printed once for each of these. */
  places: string[];
  tribe: string;
  keyword: string;
  patterns: Pattern[];
}

const FLAVOURS: Record<Color, Flavour> = {
  W: {
    basic: 'Plains',
    places: ['Dawnspire', 'Ivory', 'Hallowed'],
    tribe: 'Human Soldier',
    keyword: 'Vigilance',
    patterns: [
      [
        'Verdict',
        'C',
        'Instant',
        'Exile target creature. Its controller gains life equal to its power.',
      ],
      ['Reckoning', '2CC', 'Sorcery', 'Destroy all creatures.'],
      [
        'Aegis',
        '1C',
        'Instant',
        'Permanents you control gain hexproof and indestructible until end of turn.',
      ],
      ['Muster', '2C', 'Sorcery', 'Create three 1/1 white Soldier creature tokens.'],
      [
        'Chaplain',
        '1C',
        'Creature — Human Cleric',
        'Whenever another creature you control enters, you gain 1 life.',
      ],
    ],
  },
  U: {
    basic: 'Island',
    places: ['Mistveil', 'Sapphire', 'Undertow'],
    tribe: 'Merfolk Wizard',
    keyword: 'Flying',
    patterns: [
      ['Denial', 'CC', 'Instant', 'Counter target spell.'],
      ['Insight', '2C', 'Sorcery', 'Draw two cards.'],
      ['Dismissal', '1C', 'Instant', "Return target nonland permanent to its owner's hand."],
      ['Deluge', '4CC', 'Sorcery', "Return all nonland permanents to their owners' hands."],
      ['Glimpse', 'C', 'Instant', 'Scry 2, then draw a card.'],
    ],
  },
  B: {
    basic: 'Swamp',
    places: ['Gravemire', 'Obsidian', 'Withering'],
    tribe: 'Vampire Rogue',
    keyword: 'Deathtouch',
    patterns: [
      ['Demise', '1C', 'Instant', 'Destroy target creature.'],
      ['Plague', '3CC', 'Sorcery', 'All creatures get -5/-5 until end of turn.'],
      ['Whispers', '1C', 'Sorcery', 'You draw two cards and you lose 2 life.'],
      [
        'Petition',
        '2CC',
        'Sorcery',
        'Search your library for a card, put that card into your hand, then shuffle.',
      ],
      [
        'Leech',
        '1C',
        'Creature — Vampire',
        'Whenever another creature dies, each opponent loses 1 life and you gain 1 life.',
      ],
    ],
  },
  R: {
    basic: 'Mountain',
    places: ['Ashfall', 'Crimson', 'Smoldering'],
    tribe: 'Goblin Warrior',
    keyword: 'Haste',
    patterns: [
      ['Javelin', '1C', 'Instant', '~ deals 4 damage to target creature or planeswalker.'],
      ['Eruption', '3CC', 'Sorcery', '~ deals 6 damage to each creature.'],
      [
        'Gamble',
        '1C',
        'Sorcery',
        'As an additional cost to cast this spell, discard a card.\nDraw two cards.',
      ],
      ['Plunder', '2C', 'Sorcery', 'Create two Treasure tokens.'],
      [
        'Wyrm',
        '4CC',
        'Creature — Dragon',
        'Flying\nWhenever this creature attacks, it deals 3 damage to any target.',
      ],
    ],
  },
  G: {
    basic: 'Forest',
    places: ['Thornwood', 'Emerald', 'Wildroot'],
    tribe: 'Elf Druid',
    keyword: 'Trample',
    patterns: [
      ['Mystic', 'C', 'Creature — Elf Druid', '{T}: Add {G}.'],
      [
        'Harvest',
        '1C',
        'Sorcery',
        'Search your library for a basic land card, put that card onto the battlefield tapped, then shuffle.',
      ],
      ['Uprooting', '1C', 'Instant', 'Destroy target artifact or enchantment.'],
      [
        'Ambush',
        '1C',
        'Instant',
        "Target creature you control fights target creature you don't control.",
      ],
      ['Renewal', '1C', 'Sorcery', 'Return target card from your graveyard to your hand.'],
    ],
  },
};

const creaturesOf = ({tribe, keyword}: Flavour): Pattern[] => [
  ['Recruit', 'C', `Creature — ${tribe}`, keyword],
  [
    'Outrider',
    '1C',
    `Creature — ${tribe}`,
    'Whenever this creature attacks, put a +1/+1 counter on it.',
  ],
  [
    'Chronicler',
    '2C',
    `Creature — ${tribe}`,
    'Whenever this creature deals combat damage to a player, draw a card.',
  ],
  [
    'Marshal',
    '1CC',
    `Creature — ${tribe}`,
    `Other ${tribe.split(' ')[0]} creatures you control get +1/+1.`,
  ],
  [
    'Champion',
    '3C',
    `Creature — ${tribe}`,
    `${keyword}\nWhen this creature enters, you gain 3 life.`,
  ],
  ['Behemoth', '3CC', 'Creature — Beast', `${keyword}\nWhen this creature dies, draw two cards.`],
  [
    'Avatar',
    '5CC',
    'Creature — Avatar',
    `${keyword}\nWhen this creature enters, creatures you control get +3/+3 until end of turn.`,
  ],
  ['Covenant', '3C', 'Enchantment', 'At the beginning of your upkeep, draw a card.'],
];

const ARTIFACTS: Pattern[] = [
  ['Signet', '2', 'Artifact', "{T}: Add one mana of any color in your commander's color identity."],
  ['Lodestone', '2', 'Artifact', '{T}: Add {C}.\n{1}, {T}, Sacrifice this artifact: Draw a card.'],
  ['Obelisk', '4', 'Artifact', '{T}: Add {C}{C}.'],
  ['Codex', '3', 'Artifact', '{2}, {T}: Draw a card.'],
  ['Greaves', '2', 'Artifact — Equipment', 'Equipped creature has hexproof and haste.\nEquip {1}'],
  ['Saber', '3', 'Artifact — Equipment', 'Equipped creature gets +2/+2.\nEquip {2}'],
  [
    'Ballista',
    '3',
    'Artifact',
    '{4}, {T}, Sacrifice this artifact: Destroy target nonland permanent.',
  ],
  ['Cataclysm', '5', 'Artifact', '{2}, {T}, Sacrifice this artifact: Destroy all creatures.'],
  ['Myrmidon', '1', 'Artifact Creature — Construct', 'When this creature dies, scry 1.'],
  [
    'Surveyor',
    '4',
    'Artifact Creature — Golem',
    'When this creature enters, you may search your library for a basic land card, put that card onto the battlefield tapped, then shuffle.',
  ],
  ['Gargoyle', '3', 'Artifact Creature — Gargoyle', 'Flying'],
  ['Juggernaut', '6', 'Artifact Creature — Juggernaut', 'Trample'],
];
const METALS = ['Bronze', 'Pewter', 'Cobalt', 'Tarnished', 'Filigree'];

const spread = (prefixes: string[], patterns: Pattern[], color = '') =>
  prefixes.flatMap(prefix =>
    patterns.map(([noun, cost, typeLine, text]) =>
      design(`${prefix} ${noun}`, cost.replaceAll('C', color), typeLine, text),
    ),
  );

function basicLands(name: string, symbol: string): Design[] {
  const typeLine = symbol === 'C' ? 'Basic Land' : `Basic Land — ${name}`;
  const land = design(name, '', typeLine, `({T}: Add {${symbol}}.)`, {
    rarity: 'common',
    prices: {usd: '0.10', usd_foil: '0.50', eur: '0.08'},
  });
  return [land, {...land, set: 'old'}];
}

const dualLands = COLORS.flatMap((first, at) =>
  COLORS.slice(at + 1).map((second, step) => {
    const name = `${FLAVOURS[first].places[0]} ${['Crossing', 'Terrace', 'Hollow', 'Frontier'][step]}`;
    return design(
      name,
      '',
      'Land',
      `This land enters tapped.\n{T}: Add {${first}} or {${second}}.`,
    );
  }),
);

/** Enough ordinary cards to fill a deck in any colours. */
export const STAPLES: Design[] = [
  ...COLORS.flatMap(color => {
    const flavour = FLAVOURS[color];
    return [
      ...spread(flavour.places, [...flavour.patterns, ...creaturesOf(flavour)], color),
      ...basicLands(flavour.basic, color),
    ];
  }),
  ...spread(METALS, ARTIFACTS),
  ...basicLands('Wastes', 'C'),
  ...dualLands,
  design(
    'Herald Tower',
    '',
    'Land',
    "{T}: Add one mana of any color in your commander's color identity.",
  ),
  design(
    'Shifting Wilds',
    '',
    'Land',
    '{T}, Sacrifice this land: Search your library for a basic land card, put it onto the battlefield tapped, then shuffle.',
  ),
];
