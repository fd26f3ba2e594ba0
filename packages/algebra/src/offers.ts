import { readQuestion } from '@algebra-photo-solver/questions';
import { exerciseFor } from './exercise';
import { type Offer, orDeclined } from './outcome';

const MOST_OFFERS = 3;

function offerFor(problemText: string): Offer[] {
  const reading = readQuestion(problemText, '');
  if (reading.kind !== 'question') return [];
  const worked = orDeclined(problemText, () => exerciseFor(reading.question).work());
  return 'title' in worked ? [{ label: worked.title, problemText, note: '' }] : [];
}

/** What can be done with the maths of a question that was declined: all of it together, or else each piece. */
export function offersFor(maths: readonly string[]): Offer[] {
  const lettered = [...new Set(maths)].filter(
    (text) => /[a-z].*[-+=<>≤≥^]|[-+=<>≤≥^].*[a-z]/i.test(text) && !/^\w+ = -?[\d./]+$/.test(text),
  );
  const together = lettered.length > 1 ? offerFor(lettered.join('\n')) : [];
  return together.length > 0 ? together : lettered.slice(0, MOST_OFFERS).flatMap(offerFor);
}
