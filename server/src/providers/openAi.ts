import OpenAI from 'openai';
import { schemaFor } from './analysis';
import { dataFor, instructionsFor } from './prompt';
import { MAX_OUTPUT_TOKENS, type Provider, type ProviderSettings } from './provider';
import { PHOTO_URL, transportFor } from './transport';

/** `output_text` would join any commentary to it. Null for a refusal, which is a message with no text. */
function finalText({ output }: OpenAI.Responses.Response): string | null {
  const messages = output.filter((item) => item.type === 'message');
  const parts = messages.findLast(({ phase }) => phase !== 'commentary')?.content ?? [];
  return parts.map((part) => (part.type === 'output_text' ? part.text : '')).join('') || null;
}

export function openAi({ apiKey, baseUrl, model, effort }: ProviderSettings): Provider {
  return {
    name: `OpenAI (${model})`,
    async ask(question, signal) {
      const { problem } = question;
      const client = new OpenAI({ ...transportFor(problem), apiKey, baseURL: baseUrl });
      const content: OpenAI.Responses.ResponseInputContent[] = [
        { type: 'input_text', text: dataFor(question) },
      ];
      if ('photo' in problem) {
        content.unshift({ type: 'input_image', image_url: PHOTO_URL, detail: 'high' });
      }
      const response = await client.responses.create(
        {
          model,
          store: false,
          instructions: instructionsFor(question),
          input: [{ role: 'user', content }],
          max_output_tokens: MAX_OUTPUT_TOKENS,
          reasoning: effort === null ? undefined : { effort },
          text: {
            format: { type: 'json_schema', strict: true, name: 'analysis', schema: schemaFor(problem) },
          },
        },
        { signal },
      );
      if (response.status === 'incomplete') return null;
      if (response.status !== 'completed') throw new OpenAI.OpenAIError('The response did not complete.');
      return finalText(response);
    },
  };
}
