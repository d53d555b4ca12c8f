import type {LanguageModel, Question} from '@deckbuilder/core/ai/engine/languageModel';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import OpenAI from 'openai';
import {z} from 'zod';
import {type Environment, parseGroup} from '../settings';
import {messagesFor} from './prompts';

const settingsSchema = z.object({
  AI_URL: z.url({protocol: /^https?$/}),
  AI_MODEL: z.string(),
  /** A self-run model may want none, but the client insists on one. */
  AI_KEY: z.string().default('none'),
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(300).default(90),
});

/** For all the tries at one question together. */
const DEADLINE_MS = 5 * 60_000;
const TRIES_FOR_A_READABLE_REPLY = 2;
const MOST_ITEMS = 300;

const cardsSchema = z.object({cards: z.array(z.string()).max(MOST_ITEMS)});
const swapsSchema = z.object({
  swaps: z
    .array(z.object({add: z.string(), cut: z.string(), reason: z.string().trim().min(1)}))
    .max(MOST_ITEMS),
});

/** The endpoint's own words may quote the key, so only the kind of failure is passed on. */
function refusalFor(error: unknown): Refusal {
  if (
    error instanceof OpenAI.APIConnectionTimeoutError ||
    error instanceof OpenAI.APIUserAbortError
  ) {
    return new Refusal('aiModelSlow', 'The language model took too long.');
  }
  if (error instanceof OpenAI.RateLimitError) {
    return new Refusal('aiModelBusy', 'The language model is busy.');
  }
  const status = error instanceof OpenAI.APIError && error.status;
  const cause = status ? `HTTP ${status}` : 'no answer';
  return new Refusal('aiModelFailed', `The language model failed: ${cause}.`, {cause});
}

const refusesJsonMode = (error: unknown) =>
  error instanceof OpenAI.BadRequestError && error.message.includes('response_format');

/** Some models put their JSON in a code fence even when asked not to. */
function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

/** The operator's chat-completions endpoint, or nothing if none is set. */
export function modelGateway(env: Environment, closing: AbortSignal): LanguageModel | undefined {
  const settings = parseGroup(settingsSchema, env);
  if (!settings) return undefined;
  // The client itself retries timeouts, rate limits and server errors, twice.
  const client = new OpenAI({
    baseURL: settings.AI_URL,
    apiKey: settings.AI_KEY,
    timeout: Math.ceil(settings.AI_TIMEOUT_SECONDS * 1_000),
    organization: null,
    project: null,
  });

  // JSON mode keeps small models to the format, but LM Studio refuses it. The prompt asks for JSON too.
  let hasJsonMode = true;
  const complete = async (
    question: Question,
    signal: AbortSignal,
  ): Promise<OpenAI.ChatCompletion> => {
    const format = hasJsonMode ? ({type: 'json_object'} as const) : undefined;
    const body = {
      model: settings.AI_MODEL,
      messages: messagesFor(question),
      response_format: format,
    };
    try {
      return await client.chat.completions.create(body, {signal});
    } catch (error) {
      if (!format || !refusesJsonMode(error)) throw refusalFor(error);
      hasJsonMode = false;
      return complete(question, signal);
    }
  };

  const ask = async <T>(question: Question, schema: z.ZodType<T>): Promise<T> => {
    const signal = AbortSignal.any([closing, AbortSignal.timeout(DEADLINE_MS)]);
    for (let tries = 0; tries < TRIES_FOR_A_READABLE_REPLY; tries++) {
      const reply = await complete(question, signal);
      const choice = reply?.choices?.[0];
      const {data} = schema.safeParse(jsonIn(String(choice?.message?.content)));
      if (data && choice?.finish_reason !== 'length') return data;
    }
    throw new Refusal('aiModelUnreadable', "The language model's reply was cut off or malformed.");
  };

  return {
    pickCards: async question => (await ask(question, cardsSchema)).cards,
    pickSwaps: async question => (await ask(question, swapsSchema)).swaps,
  };
}
