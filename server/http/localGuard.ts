import type {FastifyRequest} from 'fastify';
import {LOOPBACK_HOSTS} from '../settings';
import {ApiError} from './apiError';

/** Keeps out web pages from elsewhere, DNS rebinding, and requests that a proxy has passed on. */
export async function refuseForeignRequest({hostname, host, headers}: FastifyRequest) {
  const isOwnHost = LOOPBACK_HOSTS.includes(hostname.replace(/^\[|\]$/g, ''));
  const isOwnOrigin = headers.origin === undefined || headers.origin === `http://${host}`;
  const isProxied = 'x-forwarded-for' in headers || 'forwarded' in headers;
  if (!isOwnHost || !isOwnOrigin || isProxied) {
    throw new ApiError(403, 'notLocal', 'In local mode the server answers only this machine.');
  }
}
