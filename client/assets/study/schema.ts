import { z } from 'zod';

const QUESTIONS_PER_QUIZ = 10;
const OPTIONS_PER_QUESTION = 4;
const FEWEST_CARDS = 12;

const text = z.string().trim().min(1);

const allDifferent = (items: readonly string[]): boolean => new Set(items).size === items.length;
const idsDiffer = (items: readonly { id: string }[]): boolean => allDifferent(items.map(({ id }) => id));

const questionSchema = z.strictObject({
  id: text,
  /** The task in words, then the problem on the lines below. */
  prompt: text,
  options: z.array(text).length(OPTIONS_PER_QUESTION).refine(allDifferent, 'Two options are the same.'),
  correctIndex: z
    .int()
    .min(0)
    .max(OPTIONS_PER_QUESTION - 1),
  explanation: text,
});

const cardSchema = z.strictObject({ id: text, front: text, back: text });

const sectionSchema = z.strictObject({
  heading: text,
  /** Markdown, with formulas in fenced blocks. */
  body: text,
  /** Each is the task in words, then the problem, its working and its answer, a line each. */
  examples: z.array(text).min(1),
});

/** A topic is at once a quiz, a deck and a cheat sheet. Saved progress names its ids, so they never change. */
export const topicSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  title: text,
  free: z.boolean(),
  questions: z
    .array(questionSchema)
    .length(QUESTIONS_PER_QUIZ)
    .refine(idsDiffer, 'Two questions share an id.'),
  cards: z.array(cardSchema).min(FEWEST_CARDS).refine(idsDiffer, 'Two cards share an id.'),
  sections: z.array(sectionSchema).min(1),
});

export const topicsSchema = z.array(topicSchema).refine(idsDiffer, 'Two topics share an id.');

export type Topic = z.infer<typeof topicSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Card = z.infer<typeof cardSchema>;
