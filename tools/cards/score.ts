import {curveOf} from '@deckbuilder/core/deckRules/curve';
import {warningsOf} from '@deckbuilder/core/deckRules/warnings';
import type {Combo} from '@deckbuilder/core/scoring/combos/findCombos';
import {byAxis} from '@deckbuilder/core/scoring/crispiWeight';
import {scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import {userPath} from '@deckbuilder/server/userPath';
import {type FileDeck, readDecks} from './deckFile';
import {catalogFor, defineVerb, printLine} from './verb';

const namesOf = (combo: Combo) => combo.cards.map(card => card.name);

function report({id, lines, unknown}: FileDeck) {
  const score = scoreDeck(lines, {intent: 'normal', hasUnresolved: unknown.length > 0});
  return {
    id,
    curve: curveOf(lines).bars.map(bar => bar.count),
    crispi: score.crispi.score,
    axes: byAxis(axis => score.crispi.axes[axis].score),
    complete: score.crispi.isComplete,
    bracket: score.bracket,
    playsLike: score.playsLike,
    atLeast: score.isAtLeast,
    salt: score.salt.total,
    gameChangers: score.gameChangers.map(card => card.name),
    combos: score.combos.map(namesOf),
    minorCombos: score.otherCombos.filter(({status}) => status === 'minor').map(namesOf),
    possibleCombos: score.otherCombos.filter(({status}) => status === 'possible').map(namesOf),
    warnings: warningsOf(lines, unknown),
  };
}

export const scoreVerb = defineVerb('score', 'Scores each deck in a file and checks its rules.')
  .argument('<decks>', 'JSON Lines of {id, commanders, cards: [{name, qty}]}, plain or gzipped')
  .action(async (path: string, options: {cards: string}) => {
    const decks = await readDecks(userPath(path), await catalogFor(options));
    for (const deck of decks) printLine(report(deck));
  });
