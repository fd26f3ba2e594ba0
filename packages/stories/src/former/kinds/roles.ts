import { type Expression } from '@algebra-photo-solver/notation';
import { Model, stated } from '../model';
import { need, type Mention } from '../reading/story';

export function atMostOne(mentions: readonly Mention[]): Mention | undefined {
  need(mentions.length <= 1);
  return mentions[0];
}

/** The number that the story gives for a role, or else a new unknown. */
export function known(
  model: Model,
  given: Mention | undefined,
  letter: string,
  label: string,
  unit: string,
): Expression {
  return given === undefined ? model.quantity(letter, label, unit, 'positive').tree : stated(given);
}
