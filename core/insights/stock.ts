import type {Finish} from '../cards/card';
import type {CollectionEntry} from '../collection/entry';
import {destinationOf} from '../collection/ledger';
import {DAY_MS} from '../shared/days';
import {stampOf} from '../store/fields';

/** Copies of one printing that came (above 0) or went. */
export interface Movement {
  /** An index into the stock's printings. */
  printing: number;
  copies: number;
  /** Days since 1970, in UTC. */
  day: number;
}

/** What the collection holds and has held, in the order in which its prices are asked for. */
export interface Stock {
  /** Scryfall id and finish. */
  printings: [string, Finish][];
  /** The copies of each that are held now. */
  held: number[];
  movements: Movement[];
}

/** The copies that each entry has lost to removals, trades and recounts. A move loses none. */
function lostCopies(entries: readonly CollectionEntry[]): Map<string, number> {
  const lost = new Map<string, number>();
  const add = (id: string, copies: number) => lost.set(id, (lost.get(id) ?? 0) + copies);
  entries.forEach(({id, ledger, recount = 0}) => {
    if (!ledger) return;
    if (recount < 0) add(id, -recount);
    for (const key in ledger.flows) {
      const [copiesIn, copiesOut] = ledger.flows[key] as [number, number];
      // Where moved copies arrive, they are an inflow, which this cancels.
      add(destinationOf(id, key) ?? id, copiesOut - copiesIn);
    }
  });
  return lost;
}

/**
 * `entries` includes the emptied ones. Copies count from their date, or else from when they were
 * added. An entry knows only when copies last left it, so all that it lost went on that day.
 */
export function stockOf(entries: readonly CollectionEntry[]): Stock {
  const stock: Stock = {printings: [], held: [], movements: []};
  const places = {plain: new Map<string, number>(), foil: new Map(), etched: new Map()};
  const lost = lostCopies(entries);
  entries.forEach(entry => {
    const {scryfallId, finish, quantity, acquired, ledger} = entry;
    const gone = ledger && !entry.undone ? Math.max(0, lost.get(entry.id) ?? 0) : 0;
    if (!scryfallId || entry.proxy || quantity + gone === 0) return;
    let printing: number | undefined = places[finish].get(scryfallId);
    if (printing === undefined) {
      printing = stock.printings.push([scryfallId, finish]) - 1;
      places[finish].set(scryfallId, printing);
    }
    stock.held[printing] = (stock.held[printing] ?? 0) + quantity;
    const day = Math.floor((acquired ? Date.parse(acquired) : entry.addedAt) / DAY_MS);
    stock.movements.push({printing, copies: quantity + gone, day});
    if (gone === 0) return;
    const leftAt = Math.max(ledger?.outAt ?? 0, stampOf(entry, 'recount'));
    stock.movements.push({
      printing,
      copies: -gone,
      day: Math.max(day, Math.floor(leftAt / DAY_MS)),
    });
  });
  return stock;
}
