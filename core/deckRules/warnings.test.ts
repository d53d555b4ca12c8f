import {leader, line, makeBasic, makeLegend} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {canLead, canPair, partnerTerms} from './commanders';
import {warningsOf} from './warnings';

const boss = makeLegend('Boss', '', {color_identity: ['B', 'G']});
const faults = (...lines) =>
  warningsOf(lines)
    .filter(({rule}) => rule !== 'size')
    .map(({rule, card}) => `${rule} ${card}`);

describe('size', () => {
  test('100 cards with the commander is the only right size', () => {
    const withForests = qty => warningsOf([leader(boss), line(makeBasic('Forest', 'G'), qty)]);
    expect(withForests(99)).toEqual([]);
    expect(withForests(98)).toEqual([{rule: 'size', card: null, count: 99, limit: 100}]);
    expect(withForests(100)).toEqual([{rule: 'size', card: null, count: 101, limit: 100}]);
  });

  test('an unresolved row counts towards it and is named', () => {
    const lines = [leader(boss), line(makeBasic('Forest', 'G'), 97)];
    expect(warningsOf(lines, [{name: 'Sol Rign', qty: 2}])).toEqual([
      {rule: 'unknown', card: 'Sol Rign'},
    ]);
  });
});

describe('copies', () => {
  const printings = (name, fields, ...counts) =>
    counts.map((qty, index) =>
      line(makeCard(name, {...fields, collector_number: `${index}`}), qty),
    );

  test('a reprint does not evade the singleton rule', () => {
    expect(faults(leader(boss), ...printings('Sol Ring', {}, 1, 1))).toEqual([
      'singleton Sol Ring',
    ]);
  });

  test('a second copy of the commander is a duplicate', () => {
    expect(faults(leader(boss), line(boss))).toEqual(['singleton Boss']);
  });

  test('snow basics may repeat, but lands that only have a basic type may not', () => {
    const snow = makeCard('Snow-Covered Forest', {type_line: 'Basic Snow Land — Forest'});
    const dual = makeCard('Bayou', {type_line: 'Land — Swamp Forest'});
    expect(faults(leader(boss), line(snow, 2), line(dual, 2))).toEqual(['singleton Bayou']);
  });

  test('a card may allow any number of itself', () => {
    const oracle_text = 'A deck can have any number of cards named Relentless Rats.';
    expect(faults(leader(boss), line(makeCard('Relentless Rats', {oracle_text}), 30))).toEqual([]);
  });

  test('a limit of nine is counted across printings', () => {
    const fields = {oracle_text: 'Deathtouch\nA deck can have up to nine cards named Nazgûl.'};
    expect(faults(leader(boss), ...printings('Nazgûl', fields, 4, 5))).toEqual([]);
    expect(warningsOf([leader(boss), ...printings('Nazgûl', fields, 4, 5, 1)])).toContainEqual({
      rule: 'singleton',
      card: 'Nazgûl',
      count: 10,
      limit: 9,
    });
  });
});

describe('commanders', () => {
  test.each([
    ['Legendary Creature — Elf', {}, true],
    ['Legendary Artifact — Vehicle', {}, true],
    ['Legendary Artifact — Spacecraft', {power: '5'}, true],
    ['Legendary Artifact — Spacecraft', {}, false],
    ['Legendary Planeswalker — Teferi', {oracle_text: 'Teferi can be your commander.'}, true],
    [
      'Legendary Planeswalker — Grist',
      {oracle_text: "As long as Grist isn't on the battlefield, it's a 1/1 Insect creature."},
      true,
    ],
    ['Legendary Planeswalker — Jace', {}, false],
    ['Legendary Enchantment — Background', {}, false],
    ['Creature — Elf', {}, false],
  ])('%s %j may lead: %s', (type_line, fields, expected) => {
    expect(canLead(makeCard('Card', {type_line, ...fields}))).toBe(expected);
  });

  test('a two-faced card is judged by its front and lends both faces’ colours', () => {
    const twoFaced = (name, front, back) =>
      makeCard(name, {
        layout: 'transform',
        color_identity: ['B', 'R'],
        card_faces: [
          {name, type_line: front, colors: ['B']},
          {name: 'Back', type_line: back, colors: ['R']},
        ],
      });
    const grub = twoFaced('Grub, Storied Matriarch', 'Legendary Creature', 'Legendary Creature');
    const lands = [makeBasic('Swamp', 'B'), makeBasic('Mountain', 'R'), makeBasic('Island', 'U')];
    expect(faults(leader(grub), ...lands.map(land => line(land)))).toEqual(['identity Island']);
    expect(faults(leader(twoFaced('Abbey', 'Land', 'Legendary Creature')))).toEqual([
      'commander Abbey',
    ]);
  });

  test('a deck without one is told so, and not that every card is off-colour', () => {
    expect(faults(line(makeBasic('Island', 'U')))).toEqual(['commander null']);
  });

  test('a commander that chooses a colour takes the one that the deck needs most', () => {
    const piper = makeLegend(
      'Piper',
      'If Piper is your commander, choose a color before the game begins.',
    );
    const card = (name, color) => line(makeCard(name, {color_identity: [color]}));
    expect(faults(leader(piper), card('A', 'W'), card('B', 'R'), card('C', 'R'))).toEqual([
      'identity A',
    ]);
  });
});

describe('pairs', () => {
  const cards = {
    plain: makeLegend(
      'Tymna',
      'Lifelink\nPartner (You can have two commanders if both have partner.)',
    ),
    plainOnOneLine: makeLegend('Thrasios', '{4}: Scry 1. Partner'),
    pir: makeLegend(
      'Pir, Imaginative Rascal',
      'Partner with Toothy, Imaginary Friend (When this enters…)',
    ),
    toothy: makeLegend('Toothy, Imaginary Friend', 'Partner with Pir, Imaginative Rascal\nFlying'),
    rhoda: makeLegend('Rhoda, Geist Avenger', 'Partner with Timin, Youthful Geist'),
    friend: makeLegend('Will', 'Partner—Friends forever (You can have two commanders.)'),
    olderFriend: makeLegend('Mike', 'Friends forever (You can have two commanders.)'),
    survivor: makeLegend('Joel', 'Partner—Survivors'),
    otherSurvivor: makeLegend('Ellie', 'Partner—Survivors (You can have two commanders.)'),
    chooser: makeLegend('Wilson', 'Choose a Background'),
    background: makeCard('Raised by Giants', {type_line: 'Legendary Enchantment — Background'}),
    companion: makeLegend('Rose', "Doctor's companion"),
    doctor: makeLegend('The Tenth Doctor', '', {
      type_line: 'Legendary Creature — Time Lord Doctor',
    }),
    notOnlyDoctor: makeLegend('Mixed', '', {
      type_line: 'Legendary Creature — Human Time Lord Doctor',
    }),
    solo: boss,
  };
  const PAIRS = [
    'plain plainOnOneLine',
    'pir toothy',
    'friend olderFriend',
    'survivor otherSurvivor',
    'chooser background',
    'companion doctor',
  ];

  test('each kind pairs only within itself, in either order', () => {
    for (const [a, first] of Object.entries(cards)) {
      for (const [b, second] of Object.entries(cards)) {
        const expected = PAIRS.includes(`${a} ${b}`) || PAIRS.includes(`${b} ${a}`);
        expect([a, b, canPair(first, second)]).toEqual([a, b, expected]);
      }
    }
  });

  test('"Partner with" accepts only the named card', () => {
    expect(faults(leader(cards.pir), leader(cards.toothy))).toEqual([]);
    expect(faults(leader(cards.pir), leader(cards.rhoda))).toEqual(['pair Rhoda, Geist Avenger']);
  });

  test('a Background cannot lead alone, and two commanders are the most', () => {
    expect(faults(leader(cards.background), leader(cards.chooser))).toEqual([]);
    expect(faults(leader(cards.background))).toEqual(['commander Raised by Giants']);
    expect(faults(leader(cards.pir), leader(cards.toothy), leader(cards.plain))).toEqual([
      'pair Tymna',
    ]);
  });

  test('only a card that can have a partner has terms to search for one', () => {
    expect(partnerTerms(cards.pir)).toEqual(['name:"Toothy, Imaginary Friend"']);
    expect(partnerTerms(cards.chooser)).toEqual(['t:background']);
    expect(partnerTerms(boss)).toEqual([]);
  });
});

test('banned and never-legal cards warn, and unknown legality does not', () => {
  const withLegality = commander => line(makeCard(`${commander}`, {legalities: {commander}}));
  const lines = ['banned', 'not_legal', undefined].map(withLegality);
  expect(faults(leader(boss), ...lines)).toEqual(['legality banned', 'legality not_legal']);
});

test('a commander that is not resolved yet is not called missing', () => {
  const rules = warningsOf([], [{name: 'Tergrd', qty: 1, isCommander: true}]).map(({rule}) => rule);
  expect(rules).toEqual(['size', 'unknown']);
});
