import {curveOf} from '@deckbuilder/core/deckRules/curve';
import {warningsOf} from '@deckbuilder/core/deckRules/warnings';
import {byAxis} from '@deckbuilder/core/scoring/crispiWeight';
import {scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import {userPath} from '@deckbuilder/server/userPath';
import {type FileDeck, readDecks} from './deckFile';
import {catalogFor, defineVerb, printLine} from './verb';

function report({id, lines, unknown}: FileDeck) {
  const score = scoreDeck(lines, {intent: 'normal'});
  return {
    id,
    curve: curveOf(lines).bars.map(bar => bar.count),
    crispi: score.crispi.score,
    axes: byAxis(axis => score.crispi.axes[axis].score),
    complete: score.crispi.isComplete,
    bracket: score.bracket,
    playsLike: score.playsLike,
    salt: score.salt.total,
    gameChangers: score.gameChangers.map(card => card.name),
    combos: score.combos.map(combo => combo.cards.map(card => card.name)),
    warnings: warningsOf(lines, unknown),
  };
}

export const scoreVerb = defineVerb('score', 'Scores each deck in a file and checks its rules.')
  .argument('<decks>', 'JSON Lines of {id, commanders, cards: [{name, qty}]}, plain or gzipped')
  .action(async (path: string, options: {cards: string}) => {
    const decks = await readDecks(userPath(path), await catalogFor(options));
    for (const deck of decks) printLine(report(deck));
  });
