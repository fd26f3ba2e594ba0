import { readQuestion } from '@algebra-photo-solver/questions';
import { exerciseFor } from './exercise';
import { type Offer, orDeclined } from './outcome';

const MOST_OFFERS = 3;

function offerFor(problemText: string): Offer[] {
  const reading = readQuestion(problemText, '');
  if (reading.kind !== 'question') return [];
  const tasks = orDeclined(problemText, () => {
    const exercise = exerciseFor(reading.question);
    const { title, answer } = exercise.work();
    // An equation's alternatives are only other methods.
    return [
      { label: title, note: '' },
      ...(answer.kind === 'value' ? (exercise.alternatives?.(answer) ?? []) : []),
    ];
  });
  return Array.isArray(tasks) ? tasks.slice(0, MOST_OFFERS).map((task) => ({ ...task, problemText })) : [];
}

/** What can be done with the maths of a question that was declined: all of it together, or else each piece. */
export function offersFor(maths: readonly string[]): Offer[] {
  const lettered = [...new Set(maths)].filter(
    (text) => /[a-z].*[-+=<>≤≥^]|[-+=<>≤≥^].*[a-z]/i.test(text) && !/^\w+ = -?[\d./]+$/.test(text),
  );
  const together = lettered.length > 1 ? offerFor(lettered.join('\n')) : [];
  return together.length > 0
    ? together
    : lettered
        .slice(0, MOST_OFFERS)
        .flatMap((text) => offerFor(text).slice(0, lettered.length > 1 ? 1 : MOST_OFFERS));
}
