import type { Step as StepText } from '../types';
import type { Step } from './step';
import { printAnswer } from '../answers/printAnswer';
import { printStep } from './printStep';
import type { Answer, Worked } from '../answers/answer';
import type { Worked as WorkedText } from '../types';
import { aside, type StepRule } from './step';

const TEXT: StepRule = { id: 'text', says: '{0}', why: '' };

const sentence = (text: string): Answer => ({ kind: 'sentence', text, values: [] });

/** Carries work that is still written as text, until every topic gives typed steps. */
export function fromText(worked: WorkedText | Worked): Worked {
  if ('answer' in worked) return worked;
  return {
    title: worked.topic,
    steps: worked.steps.map(({ math, explanation }) => aside(TEXT, { answer: sentence(math) }, explanation)),
    answer: sentence(worked.finalAnswer),
  };
}

export function toSteps(steps: readonly Step[]): StepText[] {
  return steps.map(printStep).map(({ math, explanation }) => ({ math, explanation }));
}

export function toText({ title, steps, answer }: Worked): WorkedText {
  return { topic: title, steps: toSteps(steps), finalAnswer: printAnswer(answer) };
}
