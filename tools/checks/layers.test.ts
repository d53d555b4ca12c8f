import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {ESLint} from 'eslint';

const linter = new ESLint();
const PATHS = 'import-x/no-restricted-paths';
const uses = path => `import {thing} from '${path}';\nexport const used = thing;`;

const BREACHES = [
  ['core/store/tables.ts', uses('../cards/names'), PATHS],
  ['core/play/dice.ts', uses('../trades/trade'), PATHS],
  ['core/cards/card.ts', uses('./cardCatalog'), 'import-x/no-cycle'],
  ['tools/launch/product.ts', uses('../../testing/scryfall/standIn'), PATHS],
  ['app/src/hooks/useOnline.ts', uses('@/components/shared/Button'), PATHS],
  ['app/src/hooks/useOnline.ts', uses('@deckbuilder/core/cards/scryfallGateway'), PATHS],
  [
    'app/src/hooks/useOnline.ts',
    "export const drop = tx => tx.remove('decks', '');",
    'no-restricted-syntax',
  ],
  ['app/src/hooks/useOnline.ts', uses('../theme/look'), 'no-restricted-syntax'],
];

for (const [filePath, added, rule] of BREACHES) {
  test(`the linter refuses ${added.split('\n')[0]} in ${filePath}`, async () => {
    const code = `${added}\n${readFileSync(filePath, 'utf8')}`;
    const [{messages}] = await linter.lintText(code, {filePath});
    assert.ok(
      messages.some(({ruleId}) => ruleId === rule),
      JSON.stringify(messages),
    );
  });
}
