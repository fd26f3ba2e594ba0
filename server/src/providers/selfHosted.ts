import OpenAI from 'openai';
import { schemaFor } from './analysis';
import { dataFor, instructionsFor } from './prompt';
import { MAX_OUTPUT_TOKENS, type Provider } from './provider';
import { PHOTO_URL, transportFor } from './transport';

export interface SelfHostedSettings {
  readonly baseUrl: string;
  readonly apiKey: string;
  /** Null takes the first model that the server lists. */
  readonly model: string | null;
}

/** Any server with OpenAI's chat completions, such as Ollama, llama.cpp or vLLM. */
export function selfHosted({ baseUrl, apiKey, model }: SelfHostedSettings): Provider {
  let chosen = model ?? undefined;
  return {
    name: `${new URL(baseUrl).host} (${model ?? 'its first model'})`,
    async ask(question, signal) {
      const { problem } = question;
      const client = new OpenAI({
        ...transportFor(problem),
        apiKey,
        baseURL: baseUrl,
        organization: null,
        project: null,
      });
      chosen ??= (await client.models.list({ signal })).data[0]?.id;
      if (chosen === undefined) throw new OpenAI.OpenAIError('The server lists no model.');
      const content: OpenAI.ChatCompletionContentPart[] = [{ type: 'text', text: dataFor(question) }];
      if ('photo' in problem) content.unshift({ type: 'image_url', image_url: { url: PHOTO_URL } });
      // These servers enforce the schema without showing it to the model, so the prompt holds it too.
      const system = `${instructionsFor(question)}\n\nReply in JSON: ${JSON.stringify(schemaFor(problem))}`;
      const { choices } = await client.chat.completions.create(
        {
          model: chosen,
          max_tokens: MAX_OUTPUT_TOKENS,
          messages: [
            { role: 'system', content: system },
            { role: 'user', content },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'analysis', strict: true, schema: schemaFor(problem) },
          },
        },
        { signal },
      );
      const [choice] = choices;
      return choice?.finish_reason === 'stop' ? choice.message.content : null;
    },
  };
}
