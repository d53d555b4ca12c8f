import {searchCatalogue} from '@deckbuilder/core/catalogue/searchCatalogue';
import {holdingsOf, tallyOf} from '@deckbuilder/core/collection/holdings';
import {naturalOrder, sortHoldings} from '@deckbuilder/core/collection/order';
import {stacksOf} from '@deckbuilder/core/collection/stack';
import {importToCollection} from '@deckbuilder/core/formats/collectionImport';
import {mayNotBeOwned, withoutRepeats} from '@deckbuilder/core/formats/importPlan';
import {namesFound, searchHoldings} from '@deckbuilder/core/insights/collectionSearch';
import {openRecords} from '@deckbuilder/core/records/tables';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {blankDisk} from './blankDisk';
import {catalogueOf} from './nodeDatabase';
import {planFile} from './read';
import {catalogFor, defineVerb, printLine} from './verb';

interface Options {
  cards: string;
  in?: string;
}

async function catalogueSearch(options: Options) {
  const {cards: everyCard} = await catalogFor(options);
  const catalogue = await catalogueOf(everyCard);
  return async (query: string) => {
    const {cards} = await searchCatalogue(catalogue, query, 1, everyCard.length);
    const [first] = cards;
    return {
      names: [...new Set(cards.map(card => card.name))],
      first: first && {set: first.setCode, number: first.collectorNumber, prices: first.prices},
    };
  };
}

async function collectionSearch(path: string, options: Options) {
  const {rows} = await planFile(path, options);
  const owned = withoutRepeats(rows).filter(row => !mayNotBeOwned(row));
  const store = await openRecords(blankDisk());
  await store.transact(tx => importToCollection(tx, owned, {label: ''}));
  const stacks = stacksOf(store.list('entries'));
  const holdings = sortHoldings(holdingsOf(stacks, store, 'usd'), naturalOrder('name'));
  return (query: string) => {
    const found = searchHoldings(holdings, query);
    const {cards, cents} = tallyOf(found);
    return {names: namesFound(found, query), copies: cards, usdCents: cents};
  };
}

export const findVerb = defineVerb('find', 'Searches every card or a collection, as the app does.')
  .option('--in <export>', 'search the collection that this file imports as')
  .argument('<query...>', 'a name, or a search in Scryfall syntax')
  // A query may start with a minus, as in `-t:land`.
  .allowUnknownOption()
  .action(async (queries: string[], options: Options) => {
    const path = options.in;
    const isCollection = path !== undefined;
    const search = await (isCollection
      ? collectionSearch(path, options)
      : catalogueSearch(options));
    for (const query of queries) {
      try {
        printLine({query, ...(await search(query))});
      } catch (fault) {
        if (!(fault instanceof Refusal)) throw fault;
        // The other queries are still answered, each on its own line.
        printLine({query, names: [], ...(isCollection && {copies: 0}), problem: fault.message});
        console.error(`cards: ${fault.message}`);
        process.exitCode = 1;
      }
    }
  });
