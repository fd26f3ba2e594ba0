import { type Expression, number, root } from '@algebra-photo-solver/notation';

export function rootOf(radicand: Expression, index: number): Expression {
  return index === 1 ? radicand : root(radicand, index === 2 ? null : number(index));
}
