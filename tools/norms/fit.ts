import {writeFileSync} from 'node:fs';
import {crispiOf} from '@deckbuilder/core/scoring/crispi';
import {COUNTED_ROLES, roleCountsOf} from '@deckbuilder/core/scoring/roleCounts';
import {mapValues} from 'es-toolkit/object';
import {loadDeckData} from '../bench/decks/deckData';
import {quantile} from '../bench/measure';

const NORMS_FILE = 'core/scoring/norms.json';
const STEPS = 20;
const USUAL_SHARES = [0.2, 0.8];

// The decks with their owners' own brackets stay out, so that the benchmark can check on them.
const {moxfieldBracket, cedh} = await loadDeckData();
const labelled = (...brackets: number[]) =>
  moxfieldBracket.filter(deck => brackets.includes(deck.bracket ?? NaN));

const crispi = mapValues({2: labelled(1, 2), 3: labelled(3), 4: labelled(4), 5: cedh}, decks => {
  const scores = decks.map(deck => crispiOf(deck.lines).exact);
  return Array.from({length: STEPS}, (_, step) =>
    Number(quantile(scores, (step + 0.5) / STEPS).toFixed(2)),
  );
});

const counts = moxfieldBracket.map(deck => roleCountsOf(deck.lines));
const roles = Object.fromEntries(
  COUNTED_ROLES.map((role, at) => {
    const held = counts.map(deck => deck[at]?.count ?? 0);
    return [role, USUAL_SHARES.map(share => Math.round(quantile(held, share)))];
  }),
);

writeFileSync(NORMS_FILE, `${JSON.stringify({crispi, roles})}\n`);
console.log(`Fitted to ${moxfieldBracket.length + cedh.length} decks: ${NORMS_FILE}`);
