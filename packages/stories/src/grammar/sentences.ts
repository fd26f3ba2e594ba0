import { isPlural, splitAt, type Token, type Words } from '../english/token';
import { find, has, without } from './pattern';

const TIME = '( in|after #time / #time ( ago|later|hence / from now ) )';
const SUBJECT = `( he|she|they|it|there|this|i / # ADJ+ NOUN
  / the|a|an|each|another|his|her|their|my ( ADJ|NOUN|'s / of the|their|a? )* NOUN )`;
const NAME = "NOUN ( 's NOUN / a|b )?";

const isFiniteVerb = (token: Token): boolean => /VERB|AUX/.test(token.tag) && !token.word.endsWith('ing');

/** Whether a new subject and its verb start here, straight after a statement that could have ended. */
function startsSentence(earlier: Words, rest: Words, hasStops: boolean): boolean {
  const last = earlier.at(-1);
  if (!last || !has(earlier.slice(-2), '( NOUN|NUM|old|together|altogether|apart|me|them / # ADJ|ADV ) $'))
    return false;
  const endsPhrase = (last.unit && !has(earlier.slice(-2), 'DET #')) || isPlural(last);
  const subject = endsPhrase ? `( ${SUBJECT} / ${NAME} )` : SUBJECT;
  const opening = find(
    rest,
    `^ ( ${TIME} ( ${SUBJECT} / ${NAME} ) / now? ${subject} ) already|also? VERB|AUX`,
  );
  if (!opening || !opening.slice(-1).every(isFiniteVerb)) return false;
  const [statement, next] = [
    without(earlier, '^ _* if|,|when|that|which'),
    without(rest.slice(opening.length), 'how|find _*'),
  ];
  // A writer who uses stops seldom drops one, so then both halves must plainly have their own numbers.
  const isWhole = hasStops
    ? has(statement, '#') && has(next, '^ ( away|up|in / DET NOUN ADP )? #')
    : has(next, '#');
  // "The time it takes" goes on with the sentence.
  return (
    isWhole &&
    statement.some(isFiniteVerb) &&
    !has(statement, `( how / ( time|number|amount|money / and ( ${TIME} / in|on|the NOUN ) ) $ )`)
  );
}

/** Cut at each full stop, and wherever one is plainly missing. */
export function sentencesOf(words: Words): Words[] {
  const written = splitAt(words, ({ word }) => word === '.');
  const hasStops = written.length > 1 || has(words, ',');
  return written.flatMap((run) => {
    const sentences: Token[][] = [];
    run.forEach((token, at) => {
      const current = sentences.at(-1);
      if (current && !startsSentence(current, run.slice(at), hasStops)) current.push(token);
      else sentences.push([token]);
    });
    return sentences;
  });
}
