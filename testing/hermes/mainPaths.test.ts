import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import {loadAsOnPhone} from './hermesContext';
import * as inNode from './mainPaths';

const onPhone = loadAsOnPhone('testing/hermes/mainPaths.ts');
// An Arena list cannot name a token.
const CARDS = SAMPLE_CARDS.filter(card => card.layout !== 'token');
const COPIES = 2 * CARDS.length;
const cards = JSON.stringify(CARDS);

/** The path's result with a phone's globals, which must be the same as with Node's. */
async function resultOf(path) {
  const result = JSON.parse(await onPhone.runPath(path, cards));
  assert.deepEqual(result, JSON.parse(await inNode.runPath(path, cards)));
  return result;
}

test("the phone's context lacks what Hermes lacks", async () => {
  assert.equal(await onPhone.runPath('globals', '[]'), '[]');
  assert.equal(JSON.parse(await inNode.runPath('globals', '[]')).length, 6);
});

test('on a phone, a collection is stored, opened again and searched', async () => {
  const {cards: count, found} = await resultOf('collection');
  assert.deepEqual([count, found], [COPIES, ["Jötun's Séance"]]);
});

test('on a phone, a misread name is corrected and looked up', async () => {
  assert.deepEqual(await resultOf('nameCorrection'), ["Jötun's Séance", 'Meridian Ring']);
  assert.equal(await resultOf('cardLookup'), 'Cinder Volley');
});

test('on a phone, every export and a .dek file import again', async () => {
  assert.deepEqual(await resultOf('exportAndImport'), [COPIES, COPIES, COPIES, 3]);
});

test('on a phone, a backup restores', async () => {
  assert.equal((await resultOf('backup')).cards, COPIES);
});

test('on a phone, a deck is scored', async () => {
  const {score} = await resultOf('deckScoring');
  assert.equal(score.bracket, 4);
});

test('on a phone, trade and score codes read back', async () => {
  const {names, rival} = await resultOf('codes');
  assert.deepEqual(names.sort(), CARDS.map(card => card.name).sort());
  assert.deepEqual(rival, {crispi: 6.5, deckName: 'Séance'});
});

test('on a phone, changes are sent and received', async () => {
  assert.deepEqual(await resultOf('sync'), {unsent: 0, received: COPIES});
});
