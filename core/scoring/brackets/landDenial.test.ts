import {makeCard} from '../../../testing/support/makeCard';
import {sorcery} from '../../../testing/support/scoringCards';
import {givesExtraTurn} from './extraTurns';
import {isMassLandDenial} from './landDenial';

test.each([
  'Destroy all artifacts, creatures, and lands.',
  "Return all lands to their owners' hands.",
  'Exile all permanents.',
  'Each player sacrifices four lands of their choice.',
  'Each player chooses three permanents they control, then sacrifices the rest.',
  "Nonbasic lands don't untap during their controllers' untap steps.",
  "Players can't untap more than one land during their untap steps.",
  'Nonbasic lands are Swamps.',
  'Lands your opponents control are Islands.',
  'Destroy each nonbasic land.',
  'Each opponent sacrifices all nonbasic lands they control.',
  "At the beginning of each player's upkeep, that player sacrifices a land of their choice.",
  'Destroy all Forests. For each land destroyed this way, its controller loses 1 life.',
])('"%s" is mass land denial', text => {
  expect(isMassLandDenial(sorcery('Spell', text))).toBe(true);
});

test.each([
  'Destroy target land.',
  'Destroy all nonland permanents.',
  'Destroy all permanents except for artifacts and lands.',
  'Each player sacrifices a land of their choice.',
  "You can't untap more than one land during your untap step.",
  "Return all lands you control to their owner's hand.",
  'Destroy all nonbasic lands. For each land destroyed this way, its controller may search for a basic land.',
])('"%s" is not', text => {
  expect(isMassLandDenial(sorcery('Spell', text))).toBe(false);
});

test('a card that is alone of its kind goes by name', () => {
  expect(isMassLandDenial(makeCard('Stasis'))).toBe(true);
});

test("a planeswalker's ultimate is too rare to be mass land denial", () => {
  const fields = {type_line: 'Legendary Planeswalker — Oru', oracle_text: '−9: Destroy all lands.'};
  expect(isMassLandDenial(makeCard('Oru', fields))).toBe(false);
});

test.each([
  ['Target player takes two extra turns after this one.', true],
  ['If a player would begin an extra turn, that player skips that turn instead.', false],
])('whether "%s" gives an extra turn is %s', (text, expected) => {
  expect(givesExtraTurn(sorcery('Spell', text))).toBe(expected);
});
