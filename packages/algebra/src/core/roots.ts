import { type Expression, number, root } from '@algebra-photo-solver/notation';

export function rootOf(radicand: Expression, index: number): Expression {
  return index === 1 ? radicand : root(radicand, index === 2 ? null : number(index));
}

const ORDINALS = ['square', 'cube', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

export function rootName(index: number): string {
  const ordinal = ORDINALS[index - 2];
  return ordinal ? `${ordinal} root` : `root with index ${index}`;
}
