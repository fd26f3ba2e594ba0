import Anthropic from '@anthropic-ai/sdk';
import { schemaFor } from './analysis';
import { dataFor, instructionsFor } from './prompt';
import { MAX_OUTPUT_TOKENS, type Provider, type ProviderSettings } from './provider';
import { PHOTO_BASE64, transportFor } from './transport';

export function anthropic({ apiKey, baseUrl, model, effort }: ProviderSettings): Provider {
  return {
    name: `Anthropic (${model})`,
    async ask(question, signal) {
      const { problem } = question;
      const client = new Anthropic({ ...transportFor(problem), apiKey, authToken: null, baseURL: baseUrl });
      const content: Anthropic.ContentBlockParam[] = [{ type: 'text', text: dataFor(question) }];
      if ('photo' in problem) {
        content.unshift({
          type: 'image',
          source: { type: 'base64', media_type: 'image/jpeg', data: PHOTO_BASE64 },
        });
      }
      const message = await client.messages.create(
        {
          model,
          max_tokens: MAX_OUTPUT_TOKENS,
          system: instructionsFor(question),
          messages: [{ role: 'user', content }],
          output_config: {
            effort: effort ?? undefined,
            format: { type: 'json_schema', schema: schemaFor(problem) },
          },
        },
        { signal },
      );
      const text = message.content.flatMap((block) => (block.type === 'text' ? [block.text] : [])).join('');
      return message.stop_reason === 'end_turn' ? text : null;
    },
  };
}
