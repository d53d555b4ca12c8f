import {byAxis, crispiPartsOf, crispiWeightOf} from '@deckbuilder/core/scoring/crispiWeight';
import {rolesOf} from '@deckbuilder/core/scoring/roles';
import {saltOf} from '@deckbuilder/core/scoring/salt/cardSalt';
import {legalCards} from './legalCards';
import {catalogFor, defineVerb, printLine} from './verb';

const toHundredth = (value: number) => Math.round(value * 100) / 100;

export const rateVerb = defineVerb('rate', 'Rates every Commander-legal card.').action(
  async (options: {cards: string}) => {
    for (const card of legalCards(await catalogFor(options))) {
      printLine({
        name: card.name,
        salt: saltOf(card).salt,
        crispiWeight: toHundredth(crispiWeightOf(card)),
        crispiParts: byAxis(axis => toHundredth(crispiPartsOf(card)[axis])),
        roles: rolesOf(card),
      });
    }
  },
);
