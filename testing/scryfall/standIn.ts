import type {Card} from '@deckbuilder/core/cards/card';
import {usualFirst} from '@deckbuilder/core/cards/cardCatalog';
import {ensure} from '@deckbuilder/core/shared/collections';
import {ApiError, badRequest} from '@deckbuilder/server/localCards/apiError';
import {LocalCardService} from '@deckbuilder/server/localCards/cardService';
import {CardShelf, type ServedCard} from '@deckbuilder/server/localCards/cardShelf';
import fastify, {type FastifyReply, type FastifyRequest} from 'fastify';

const LIBRARY_AGENT = /^(okhttp|axios|node|undici|python|java|go-http|dalvik)/i;
const SLOW_PATH = /^\/cards\/(search|named|random|collection)/;
const UNLIMITED_PATH = /^\/(pictures|files)\//;
const LOCKOUT_SECONDS = 60;

export interface Visit {
  /** With its query, without the stand-in's prefix. */
  path: string;
  at: number;
  /** Refused with 429. */
  limited: boolean;
}

/**
 * The local card service with Scryfall's demands on every request, a log and fault switches.
 * A test may replace its `shelf`, to change prices or withdraw a card.
 */
export class ScryfallStandIn extends LocalCardService {
  /** Every API request so far. Pictures and bulk files are left out. */
  visits: Visit[] = [];
  /** While set, API requests fail: with this status, by a dropped connection, or by silence. */
  fault?: number | 'drop' | 'hang';
  /** While set, the bulk file ends after this many bytes. */
  bulkBytes?: number;
  private lockedUntil = 0;
  private readonly recent = new Map<string, number[]>();

  lockOut(seconds: number) {
    this.lockedUntil = Date.now() + seconds * 1000;
  }

  reset() {
    this.visits = [];
    this.fault = undefined;
    this.bulkBytes = undefined;
    this.lockedUntil = 0;
    this.recent.clear();
  }

  /** Scryfall often lets a digital printing with no price stand for a card. Here it always does. */
  protected prefer = (a: Card, b: Card) =>
    Number(b.digital) - Number(a.digital) || usualFirst(a, b);

  protected forBareName = (usual: Card) =>
    this.shelf.catalog.cards.find(card => card.digital && card.oracleId === usual.oracleId) ??
    usual;

  protected bulkFile() {
    return [Buffer.concat(this.shelf.blocks).subarray(0, this.bulkBytes)];
  }

  protected admit(path: string, request: FastifyRequest, reply: FastifyReply) {
    const {'user-agent': agent, accept} = request.headers;
    if (!agent || !accept) throw badRequest('Send the User-Agent and Accept headers.');
    if (LIBRARY_AGENT.test(agent)) {
      throw new ApiError(400, 'bad_request', 'Name your app in the User-Agent header.', {
        subcode: 'generic_user_agent',
      });
    }
    if (UNLIMITED_PATH.test(path)) return;

    const at = Date.now();
    if (at >= this.lockedUntil && this.isTooFast(agent, path, at)) this.lockOut(LOCKOUT_SECONDS);
    const limited = at < this.lockedUntil;
    this.visits.push({path, at, limited});
    if (limited) {
      const seconds = Math.ceil((this.lockedUntil - at) / 1000);
      reply.header('Retry-After', seconds);
      throw new ApiError(
        429,
        'rate_limited',
        `You are being rate-limited, try again after ${seconds} seconds.`,
      );
    }
    if (typeof this.fault === 'number')
      throw new ApiError(this.fault, 'fault', 'The service failed.');
    if (this.fault) reply.hijack();
    if (this.fault === 'drop') request.socket.destroy();
  }

  /** All clients share one address here, so the agent tells devices apart. */
  private isTooFast(agent: string, path: string, at: number) {
    const perSecond = SLOW_PATH.test(path) ? 2 : 10;
    const times = ensure(this.recent, `${perSecond} ${agent}`, () => []);
    times.push(at);
    return times.length > perSecond && at - (times.shift() ?? 0) < 1000;
  }
}

/** A stand-in by itself on a free loopback port. */
export async function startStandIn(cards: Iterable<ServedCard> | AsyncIterable<ServedCard>) {
  const standIn = new ScryfallStandIn(await CardShelf.of(cards));
  const app = fastify({forceCloseConnections: true}).register(standIn.routes);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {standIn, url, close: () => app.close()};
}
