import { print } from '@algebra-photo-solver/notation';
import { listed } from '../core/listed';
import type { Mention, Step } from './step';

const LONGEST_DETAIL = 130;

function phrasesOf(mention: Mention): string[] {
  if (typeof mention === 'string') return [mention];
  if ('all' in mention) return mention.all.flatMap(phrasesOf);
  return ['kind' in mention ? print(mention) : mention.map((part) => print(part)).join(' = ')];
}

function filled(template: string, about: readonly Mention[]): string {
  return template.replace(/\{(\d)(?:\|(.*?)\|(.*?))?\}/g, (_, place: string, one?: string, many?: string) => {
    const mention = about[Number(place)] ?? '';
    const phrases = [...new Set(phrasesOf(mention))].filter(Boolean);
    if (one !== undefined) return phrases.length > 1 ? (many ?? '') : one;
    return listed(phrases, typeof mention === 'object' && 'all' in mention ? mention.joiner : undefined);
  });
}

export function sentenceOf({ rule, about }: Step): string {
  const template = rule.says.replace(/\[(.*?)\]/g, (_, detail: string) => {
    const isEmpty = detail.match(/\{\d\}/g)?.some((slot) => filled(slot, about) === '');
    return isEmpty || filled(detail, about).length > LONGEST_DETAIL ? '' : detail;
  });
  return filled(template, about);
}
