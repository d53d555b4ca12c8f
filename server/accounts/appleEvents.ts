import {eq, inArray} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {type Issuer, verifyToken} from './issuer';
import {sessions, users} from './schema';

const ENDS_SESSIONS = ['consent-revoked', 'account-delete', 'account-deleted'];

const bodySchema = z.object({payload: z.string()});
const eventSchema = z.object({type: z.string(), sub: z.string()});

/** Apple reports that a user has stopped using their Apple ID with the app. */
export function appleEventRoute(api: FastifyInstance, {db, now}: ServerContext, issuer: Issuer) {
  api.post('/auth/apple/events', async ({body}) => {
    const {events} = await verifyToken(issuer, bodySchema.parse(body).payload, now());
    const {type, sub} = eventSchema.parse(typeof events === 'string' ? JSON.parse(events) : events);
    if (ENDS_SESSIONS.includes(type)) {
      const user = db.select({id: users.id}).from(users).where(eq(users.appleSub, sub));
      await db.delete(sessions).where(inArray(sessions.userId, user));
    }
    return {};
  });
}
