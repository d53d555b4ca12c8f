import type {Failure} from '@deckbuilder/core/api/backend';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';

/** A refusal that the client is told about. `code` is for programs and `message` for people. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Failed queries and requests carry their values, so only the innermost cause's text is logged. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown error';
  return error.cause ? describeError(error.cause) : (error.stack ?? error.message);
}

export function firstProblem({issues: [issue]}: ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const fail = (status: number, failure: Failure) => reply.status(status).send(failure);
  if (error instanceof ZodError) {
    return fail(400, {code: 'badRequest', message: firstProblem(error)});
  }
  const {statusCode = 500, code, message} = error;
  if (error instanceof ApiError) return fail(statusCode, {code, message});
  if (statusCode < 500) {
    return fail(statusCode, {code: statusCode === 413 ? 'tooLarge' : 'badRequest', message});
  }
  request.log.error(describeError(error));
  return fail(500, {code: 'internal', message: 'The server could not complete the request.'});
}
