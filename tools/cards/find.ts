import {searchCatalogue} from '@deckbuilder/core/catalogue/searchCatalogue';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {catalogueOf} from './nodeDatabase';
import {catalogFor, defineVerb, printLine} from './verb';

export const findVerb = defineVerb('find', "Searches every card, as the app's search does.")
  .argument('<query...>', 'a name, or a search in Scryfall syntax')
  // A query may start with a minus, as in `-t:land`.
  .allowUnknownOption()
  .action(async (queries: string[], options: {cards: string}) => {
    const {cards: everyCard} = await catalogFor(options);
    const catalogue = await catalogueOf(everyCard);
    for (const query of queries) {
      try {
        const {cards} = await searchCatalogue(catalogue, query, 1, everyCard.length);
        const [first] = cards;
        printLine({
          query,
          names: [...new Set(cards.map(card => card.name))],
          first: first && {set: first.setCode, number: first.collectorNumber, prices: first.prices},
        });
      } catch (fault) {
        if (!(fault instanceof Refusal)) throw fault;
        // The other queries are still answered, each on its own line.
        printLine({query, names: [], problem: fault.message});
        console.error(`cards: ${fault.message}`);
        process.exitCode = 1;
      }
    }
  });
