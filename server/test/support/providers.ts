import { setTimeout as sleep } from 'node:timers/promises';
import type { Analysis } from '../../src/providers/analysis';
import { listenOnLoopback, sendJson, type Received } from './loopback';

type Ending = 'complete' | 'refusal' | 'truncation';

/** What the provider does with one call. `after` holds the reply back, for a time or until a promise settles. */
export type Act =
  | { analysis: Partial<Analysis>; ending?: Ending; after?: number | Promise<unknown> }
  | { text: string }
  | { status: number }
  | 'hang'
  | 'reset'
  | 'broken-json';

export const RIGHT: Analysis = {
  status: 'solved',
  instruction: '',
  problemText: '2x + 3 = 11',
  problemType: 'equation',
  lines: [],
  equations: [],
  steps: [
    { math: '2x = 8', explanation: 'Take 3 from each side.' },
    { math: 'x = 4', explanation: 'Halve each side.' },
  ],
  finalAnswer: 'x = 4',
};

/** Each provider's reply as its documentation gives it. A truncated one holds whole JSON, which must still not be used. */
const WIRE: Record<string, (text: string, ending: Ending) => unknown> = {
  '/v1/responses': (text, ending) => ({
    id: 'resp_1',
    object: 'response',
    status: ending === 'truncation' ? 'incomplete' : 'completed',
    incomplete_details: ending === 'truncation' ? { reason: 'max_output_tokens' } : null,
    output: [
      { type: 'reasoning', id: 'rs_1', summary: [] },
      {
        type: 'message',
        role: 'assistant',
        phase: 'commentary',
        content: [{ type: 'output_text', text: 'I will read the problem first.', annotations: [] }],
      },
      {
        type: 'message',
        role: 'assistant',
        phase: 'final_answer',
        content: [
          ending === 'refusal'
            ? { type: 'refusal', refusal: 'No.' }
            : { type: 'output_text', text, annotations: [] },
        ],
      },
    ],
  }),
  '/v1/messages': (text, ending) => ({
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    stop_reason: { complete: 'end_turn', refusal: 'refusal', truncation: 'max_tokens' }[ending],
    content: [
      { type: 'thinking', thinking: '', signature: 'c2ln' },
      { type: 'text', text },
    ],
  }),
  '/v1/chat/completions': (text, ending) => ({
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: ending === 'truncation' ? 'length' : 'stop',
        message: {
          role: 'assistant',
          content: ending === 'refusal' ? null : text,
          refusal: ending === 'refusal' ? 'No.' : null,
        },
      },
    ],
  }),
};

/** A server that speaks all three wire formats, and follows `script` and then `usual`. */
export async function startProvider() {
  const state = {
    usual: { analysis: RIGHT } as Act,
    script: [] as Act[],
    calls: [] as Received[],
    /** Calls that the client dropped before their reply. */
    cancelled: 0,
  };
  const server = await listenOnLoopback(async (request, response) => {
    if (request.path === '/v1/models')
      return sendJson(response, 200, { object: 'list', data: [{ id: 'listed-model' }] });
    const wire = WIRE[request.path];
    if (wire === undefined) return sendJson(response, 404, {});
    state.calls.push(request);
    response.once('close', () => response.writableFinished || (state.cancelled += 1));
    const act = state.script.shift() ?? state.usual;
    if (act === 'hang') return;
    if (act === 'reset') return response.destroy();
    if (act === 'broken-json')
      return response.writeHead(200, { 'content-type': 'application/json' }).end('{"id":');
    // An error may quote the request, which is why none is ever logged whole.
    if ('status' in act)
      return sendJson(response, act.status, {
        type: 'error',
        error: { type: 'api_error', message: request.body },
      });
    if ('text' in act) return sendJson(response, 200, wire(act.text, 'complete'));
    await (typeof act.after === 'number' ? sleep(act.after) : act.after);
    sendJson(response, 200, wire(JSON.stringify({ ...RIGHT, ...act.analysis }), act.ending ?? 'complete'));
  });
  return Object.assign(state, server, {
    settings: {
      openai: { OPENAI_API_KEY: 'openai-test-key', OPENAI_BASE_URL: `${server.url}/v1` },
      anthropic: { ANTHROPIC_API_KEY: 'anthropic-test-key', ANTHROPIC_BASE_URL: server.url },
      'self-hosted': { SELF_HOSTED_BASE_URL: server.url },
    },
    reset() {
      Object.assign(state, { usual: { analysis: RIGHT }, script: [], calls: [], cancelled: 0 });
    },
  });
}

export type LoopbackProvider = Awaited<ReturnType<typeof startProvider>>;
