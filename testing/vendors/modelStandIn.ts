import fastify from 'fastify';
import {z} from 'zod';

const KEY = 'stand-in-key';
const MODEL = 'stand-in-model';

const requestSchema = z.strictObject({
  model: z.string(),
  messages: z
    .array(z.strictObject({role: z.enum(['system', 'user', 'assistant']), content: z.string()}))
    .min(1),
  response_format: z.strictObject({type: z.enum(['text', 'json_object'])}).optional(),
});

/** An HTTP status, no answer at all, a reply that hit its token limit, or prose in place of JSON. */
type Fault = number | 'hang' | 'cutOff' | 'prose';

/** A chat-completions endpoint on a free loopback port, which answers whatever a test sets. */
export async function startModelStandIn() {
  const model = {
    answer: {} as object,
    /** Refuses JSON mode in LM Studio's own words and shape, as lmstudio-bug-tracker#189 reports. */
    isLmStudio: false,
    /** Used up one a request, before `answer` is given. */
    faults: [] as Fault[],
    asked: [] as z.infer<typeof requestSchema>['messages'][],
  };
  const app = fastify({forceCloseConnections: true});

  app.post('/v1/chat/completions', async (request, reply) => {
    const refuse = (status: number, code: string, message: string) =>
      reply
        .status(status)
        .header('retry-after-ms', 1)
        .send({error: {message, type: 'invalid_request_error', param: null, code}});
    if (request.headers.authorization !== `Bearer ${KEY}`) {
      return refuse(401, 'invalid_api_key', 'Incorrect API key provided.');
    }
    const {data: body, error} = requestSchema.safeParse(request.body);
    if (error) return refuse(400, 'invalid_value', z.prettifyError(error));
    if (body.model !== MODEL) return refuse(404, 'model_not_found', 'No such model.');
    if (model.isLmStudio && body.response_format?.type === 'json_object') {
      return reply
        .status(400)
        .send({error: "'response_format.type' must be 'json_schema' or 'text'"});
    }
    const mentionsJson = body.messages.some(message => /json/i.test(message.content));
    if (body.response_format?.type === 'json_object' && !mentionsJson) {
      return refuse(400, 'invalid_value', "'messages' must contain the word 'json'.");
    }

    model.asked.push(body.messages);
    const fault = model.faults.shift();
    if (typeof fault === 'number') return refuse(fault, 'refused', `Refused with the key ${KEY}.`);
    if (fault === 'hang') return reply.hijack();
    const whole = fault === 'prose' ? 'Here are some fine cards.' : JSON.stringify(model.answer);
    const content = fault === 'cutOff' ? whole.slice(0, whole.length / 2) : whole;
    const choice = {
      index: 0,
      message: {role: 'assistant', content, refusal: null},
      finish_reason: fault === 'cutOff' ? 'length' : 'stop',
    };
    return {id: 'chat-1', object: 'chat.completion', created: 0, model: MODEL, choices: [choice]};
  });

  const url = await app.listen({host: '127.0.0.1', port: 0});
  const env = {AI_URL: `${url}/v1`, AI_KEY: KEY, AI_MODEL: MODEL};
  return Object.assign(model, {env, close: () => app.close()});
}
export type ModelStandIn = Awaited<ReturnType<typeof startModelStandIn>>;
