import {chunk} from 'es-toolkit/array';
import {ensure} from '../shared/collections';
import {Pacer, stopIfCancelled} from '../shared/pace';
import {CARDS_PER_BATCH} from './batchLookup';
import type {Card} from './card';
import {type CardQuery, inquire, type Inquiry, type Match, type Question} from './cardQuery';
import type {BatchOptions, CardIdentifier, CardSource} from './cardSource';
import {SetDirectory} from './setDirectory';

/** Each search for a card's printings is a slow request of its own. */
const OVER_NETWORK = {batch: CARDS_PER_BATCH, searches: 60};
const ON_DEVICE = {batch: 1_000, searches: Infinity};

export interface ResolveOptions extends BatchOptions {
  /** Cards that are already at hand, which answer ids and numbers without a request. */
  known?: Iterable<Card>;
}

export interface Resolved {
  /** One for each query: null if there is no such card, undefined if `failure` left it open. */
  matches: (Match | null | undefined)[];
  /** Why the source could not be asked everything. */
  failure?: unknown;
}

interface Case {
  inquiry: Inquiry;
  question?: Question;
  key: string;
  match?: Match | null;
}

function keyOf(question: Question): string {
  if ('scryfallId' in question) return question.scryfallId;
  if ('collectorNumber' in question) return `${question.setCode}/${question.collectorNumber}`;
  return JSON.stringify(question);
}

const queryKey = (query: CardQuery) =>
  `${query.scryfallId}\t${query.name}\t${query.setCode}\t${query.collectorNumber}\t` +
  `${query.setName}\t${query.mtgoId}\t${query.tcgplayerId}\t${query.cardmarketId}\t` +
  `${query.language === 'en'}`;

const isIdentifier = (question: Question): question is CardIdentifier =>
  !('printingsOf' in question);

/** Runs every row's inquiry side by side, so that each round of questions fills whole batches. */
class Resolver {
  private readonly answers = new Map<string, Card[]>();
  private readonly pacer: Pacer;
  private searches = 0;
  private asked = 0;

  constructor(
    private readonly source: CardSource,
    private readonly options: ResolveOptions,
    private readonly limits = OVER_NETWORK,
  ) {
    this.pacer = new Pacer(options.signal);
    for (const card of options.known ?? []) {
      this.answers.set(card.scryfallId, [card]);
      this.answers.set(keyOf({setCode: card.setCode, collectorNumber: card.collectorNumber}), [
        card,
      ]);
    }
  }

  async run(queries: readonly CardQuery[]): Promise<Resolved> {
    let failure: unknown;
    const fail = (error: unknown) => {
      stopIfCancelled(this.options.signal);
      failure = error;
      return [];
    };
    const namesSets = queries.some(query => query.setCode || query.setName);
    const sets = new SetDirectory(namesSets ? await this.source.sets(this.lookup).catch(fail) : []);

    const distinct = new Map<string, Case>();
    const cases = await this.pacer.map(queries, query =>
      ensure(distinct, queryKey(query), (): Case => ({inquiry: inquire(query, sets), key: ''})),
    );
    let open = await this.advance([...distinct.values()]);
    while (open.length > 0 && !failure) {
      await this.ask(open).catch(fail);
      open = await this.advance(open);
    }
    return {matches: cases.map(({match}) => match), failure};
  }

  private get lookup() {
    return {signal: this.options.signal, background: this.options.background};
  }

  /** Takes each case as far as the answers so far allow, and returns those still open. */
  private async advance(cases: Case[]): Promise<Case[]> {
    await this.pacer.map(cases, item => {
      let answer = item.question ? this.answers.get(item.key) : [];
      while (answer) {
        const step = item.inquiry.next(answer);
        if (step.done) {
          item.match = step.value;
          return;
        }
        item.question = step.value;
        item.key = keyOf(step.value);
        answer = this.answers.get(item.key);
      }
    });
    return cases.filter(item => item.match === undefined);
  }

  private async ask(cases: Case[]) {
    const distinct = new Map(cases.map(item => [item.key, item.question]));
    const questions = [...distinct.values()].filter(question => question !== undefined);
    const total = this.asked + questions.length;
    const record = async (batch: Question[], answers: Card[][]) => {
      batch.forEach((question, at) => this.answers.set(keyOf(question), answers[at] ?? []));
      this.asked += batch.length;
      this.options.onProgress?.(this.asked, total);
      await this.pacer.rest();
    };
    for (const batch of chunk(questions.filter(isIdentifier), this.limits.batch)) {
      const cards = await this.source.lookUp(batch, this.lookup);
      await record(
        batch,
        cards.map(card => (card ? [card] : [])),
      );
    }
    for (const question of questions) {
      if (!isIdentifier(question))
        await record([question], [await this.printings(question.printingsOf)]);
    }
  }

  private async printings(name: string): Promise<Card[]> {
    return ++this.searches > this.limits.searches ? [] : this.source.printings(name, this.lookup);
  }
}

/**
 * Finds the cards that rows name, in as few requests as it can. If the source fails part-way, what
 * was found is returned with the failure. Only cancelling throws.
 */
export async function resolveRefs(
  source: CardSource,
  queries: readonly CardQuery[],
  options: ResolveOptions = {},
): Promise<Resolved> {
  const device = await source.onDevice?.();
  if (!device) return new Resolver(source, options).run(queries);
  // A row takes several guesses, and the network is asked only if none of them fits on the device.
  const {matches} = await new Resolver(device, {...options, known: []}, ON_DEVICE).run(queries);
  const isSettled = (at: number) => matches[at] && !matches[at].differs;
  const rest = await new Resolver(source, options).run(queries.filter((_, at) => !isSettled(at)));
  let next = 0;
  return {
    ...rest,
    matches: matches.map((match, at) => (isSettled(at) ? match : rest.matches[next++])),
  };
}
