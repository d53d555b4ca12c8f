import {leader, line, makeBasic} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {
  EARLY_PAIR,
  extraTurn,
  gameChanger,
  LATE_PAIR,
  sorcery,
} from '../../testing/support/scoringCards';
import {bracketRise} from './brackets/bracketRise';
import {scoreDeck} from './scoreDeck';

const linesOf = cards => cards.map(card => line(card));
const score = (cards, intent = 'normal') => scoreDeck(linesOf(cards), {intent});
const changers = count => Array.from({length: count}, (_, at) => gameChanger(`Changer ${at}`));
const armageddon = sorcery('Armageddon', 'Destroy all lands.');

describe('the bracket', () => {
  test.each([
    [0, 'normal', 2],
    [0, 'casual', 1],
    [0, 'cedh', 5],
    [1, 'casual', 3],
    [2, 'normal', 3],
    [3, 'normal', 3],
    [4, 'normal', 4],
    [4, 'cedh', 5],
  ])('with %i Game Changers and the intent %s is %i', (count, intent, bracket) => {
    expect(score(changers(count), intent).bracket).toBe(bracket);
  });

  test('counts a commander, and two printings of a card once', () => {
    const [first, ...rest] = changers(3);
    const reprint = makeCard(rest[0].name, {set: 'old', game_changer: true});
    const result = scoreDeck([leader(first), ...linesOf([...rest, reprint])], {intent: 'normal'});
    expect([result.bracket, result.gameChangers.length]).toEqual([3, 3]);
  });

  test('is 3 with a combo and no Game Changer, and names its cards', () => {
    expect(score(LATE_PAIR, 'casual')).toMatchObject({
      bracket: 3,
      playsLike: 3,
      reasons: [{kind: 'combo', cards: LATE_PAIR}],
    });
  });
});

test('with unresolved cards the bracket is a lower bound, until it can rise no further', () => {
  const isAtLeast = cards =>
    scoreDeck(linesOf(cards), {intent: 'normal', hasUnresolved: true}).isAtLeast;
  expect([changers(1), changers(4)].map(isAtLeast)).toEqual([true, false]);
  expect(score(changers(1)).isAtLeast).toBe(false);
});

describe('plays like', () => {
  test('4 with Armageddon, while the bracket stays 2', () => {
    expect(score([armageddon])).toMatchObject({
      bracket: 2,
      playsLike: 4,
      playsLikeReasons: [{kind: 'landDenial', cards: [armageddon]}],
    });
  });

  test('the bracket with a card that only some call land denial, which is pointed out', () => {
    const card = makeCard('Vorinclex, Voice of Hunger');
    expect(score([card])).toMatchObject({playsLike: 2, disputedDenial: [card]});
  });

  test('4 with an early combo', () => {
    expect(score(EARLY_PAIR)).toMatchObject({bracket: 3, playsLike: 4});
  });

  test('4 when extra turns can be chained, and not before', () => {
    const [a, b, c] = ['A', 'B', 'C'].map(extraTurn);
    const gamble = sorcery(
      'Gamble',
      "Take an extra turn after this one. At the beginning of that turn's end step, you lose the game.",
    );
    const decks = [
      [a, b],
      [a, b, gamble],
      [a, b, sorcery('Toss', 'Flip a coin. If you win, take an extra turn after this one.')],
      [a, b, c],
    ];
    expect(decks.map(cards => score(cards).playsLike)).toEqual([2, 2, 2, 4]);
  });

  test('2 for a casual deck with an extra turn, which bracket 1 forbids', () => {
    expect(score([extraTurn('A')], 'casual')).toMatchObject({bracket: 1, playsLike: 2});
  });

  test('the bracket however high the CRISPI is', () => {
    const texts = [
      'Counter target spell.',
      'Search your library for a card, put it into your hand, then shuffle.',
      'Add {B}{B}{B}.',
    ];
    const cards = Array.from({length: 60}, (_, at) =>
      sorcery(`Spell ${at}`, texts[at % 3], 1, {edhrec_rank: 50}),
    );
    expect(score(cards).crispi.score).toBeGreaterThan(6.5);
    expect(score(cards)).toMatchObject({bracket: 2, playsLike: 2});
  });

  test('the bracket, with no reasons, when that is already as high', () => {
    expect(score([...changers(4), armageddon])).toMatchObject({playsLike: 4, playsLikeReasons: []});
  });
});

describe('adding a card', () => {
  const rise = (cards, added) =>
    bracketRise(linesOf(cards), linesOf([...cards, added]), {intent: 'normal'});

  test('is flagged when it raises the bracket or what the deck plays like', () => {
    expect(rise(changers(3), gameChanger('Fourth'))).toMatchObject({
      measure: 'bracket',
      from: 3,
      to: 4,
    });
    expect(rise([LATE_PAIR[0]], LATE_PAIR[1])).toMatchObject({
      to: 3,
      reasons: [{cards: LATE_PAIR}],
    });
    expect(rise([], armageddon)).toMatchObject({measure: 'playsLike', from: 2, to: 4});
  });

  test('is not flagged otherwise', () => {
    expect(rise(changers(1), gameChanger('Second'))).toBeNull();
    expect(rise([], makeBasic('Forest', 'G'))).toBeNull();
  });
});
