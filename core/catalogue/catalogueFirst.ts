import type {Card} from '../cards/card';
import {isFresh} from '../cards/cardCache';
import type {
  BatchOptions,
  CardIdentifier,
  CardPage,
  CardProvider,
  CardSource,
  FuzzyAnswer,
  LookupOptions,
} from '../cards/cardSource';
import {Refusal} from '../shared/refusal';
import type {CatalogueReader} from './catalogueReader';
import type {DeviceCatalogue} from './deviceCatalogue';
import {searchCatalogue} from './searchCatalogue';

const isRefusal = (error: unknown, ...codes: string[]) =>
  error instanceof Refusal && codes.includes(error.code);

/** A shop's Wi-Fi may answer every request with its sign-in page. */
const isUnreachable = (error: unknown) => isRefusal(error, 'offline', 'cardService');

/** For `catch`: gives `answer` if Scryfall cannot be reached. */
const ifOffline =
  <T>(answer: T) =>
  (error: unknown) =>
    isUnreachable(error) ? answer : Promise.reject(error);

/** Answers from the device's catalogue, and asks Scryfall for whatever that lacks. */
export class CatalogueFirst implements CardProvider {
  constructor(
    private readonly catalogue: DeviceCatalogue,
    private readonly scryfall: CardProvider,
  ) {}

  readonly pausedUntil = () => this.scryfall.pausedUntil();

  readonly onPause = (listener: () => void) => this.scryfall.onPause(listener);

  migrations(options?: LookupOptions) {
    return this.scryfall.migrations(options);
  }

  rulings(card: Card, options?: LookupOptions) {
    return this.scryfall.rulings(card, options);
  }

  async onDevice(): Promise<CardSource | undefined> {
    const read = async <T>(ask: (reader: CatalogueReader) => Promise<T>) => {
      const answer = await this.catalogue.read(ask);
      if (answer === undefined) throw new Error('The catalogue is gone.');
      return answer;
    };
    return this.catalogue.read(async () => ({
      names: () => read(reader => reader.names()),
      sets: () => read(reader => reader.sets()),
      printings: name => read(reader => reader.printings(name)),
      byNumber: (setCode, number) => read(reader => reader.byNumber(setCode, number)),
      byTcgplayerId: id => read(reader => reader.byTcgplayerId(id)),
      lookUp: (identifiers, options) => read(reader => reader.lookUp(identifiers, options)),
    }));
  }

  async names(options?: LookupOptions) {
    return (await this.catalogue.read(reader => reader.names())) ?? this.scryfall.names(options);
  }

  async sets(options?: LookupOptions) {
    return (await this.catalogue.read(reader => reader.sets())) ?? this.scryfall.sets(options);
  }

  async printings(name: string, options?: LookupOptions) {
    const found = await this.catalogue.read(reader => reader.printings(name));
    return found?.length ? found : this.scryfall.printings(name, options);
  }

  /** A misread number is common in scanning, and must not need the network to be ruled out. */
  async byNumber(setCode: string, collectorNumber: string, options?: LookupOptions) {
    const known = await this.catalogue.read(async reader => ({
      card: await reader.byNumber(setCode, collectorNumber),
      hasSet: (await reader.sets()).some(set => set.code === setCode.toLowerCase()),
      isFresh: isFresh(reader.origin),
    }));
    if (known?.card || (known?.hasSet && known.isFresh)) return known.card;
    const asking = this.scryfall.byNumber(setCode, collectorNumber, options);
    return known?.hasSet ? asking.catch(ifOffline(null)) : asking;
  }

  async byTcgplayerId(tcgplayerId: number, options?: LookupOptions) {
    return (await this.lookUp([{tcgplayerId}], options))[0] ?? null;
  }

  async lookUp(
    identifiers: CardIdentifier[],
    options: BatchOptions = {},
  ): Promise<(Card | null)[]> {
    const found = await this.catalogue.read(async reader =>
      options.mustBeFresh && !isFresh(reader.origin)
        ? undefined
        : reader.lookUp(identifiers, options),
    );
    if (!found) return this.scryfall.lookUp(identifiers, options);
    const missed = identifiers.filter((_, at) => !found[at]);
    const fetched = missed.length > 0 ? await this.scryfall.lookUp(missed, options) : [];
    let next = 0;
    return found.map(card => card ?? fetched[next++] ?? null);
  }

  async fuzzy(text: string, options?: LookupOptions): Promise<FuzzyAnswer> {
    const [card] = (await this.catalogue.read(reader => reader.lookUp([{name: text}]))) ?? [];
    return card ? {kind: 'found', card} : this.scryfall.fuzzy(text, options);
  }

  async search(query: string, page: number, options?: LookupOptions): Promise<CardPage> {
    const ask = () => this.scryfall.search(query, page, options);
    let found: CardPage | undefined;
    try {
      found = await this.catalogue.read(reader => searchCatalogue(reader, query, page));
    } catch (fault) {
      if (!isRefusal(fault, 'unknownTerm')) throw fault;
      return ask().catch(error => Promise.reject(isUnreachable(error) ? fault : error));
    }
    if (!found) return ask();
    return found.cards.length > 0 ? found : ask().catch(ifOffline(found));
  }

  suggest(text: string, options?: LookupOptions) {
    return this.scryfall.suggest(text, options);
  }
}
