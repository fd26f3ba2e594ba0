import { after, before, isIn, splitAt, type Token, wordSet, type Words } from '../english/token';
import { tokensOf } from '../english/tokens';
import { STORY_VERBS } from '../english/vocabulary';
import { find, has, isAll, matchesAt, without } from './pattern';
import { sentencesOf } from './sentences';

/** One statement or question. "He has 3 pens and 2 pads" is two, and the second borrows "he has". */
export interface Clause {
  readonly words: Words;
  readonly sentence: Words;
  readonly isQuestion: boolean;
  /** The words of the clause whose verb it borrows; otherwise its own. */
  lead: Words;
  subject: Words;
  /** The main verb, past any "has to" or "decided to". */
  verb: Token | undefined;
}

export interface Story {
  readonly text: string;
  readonly words: Words;
  readonly sentences: readonly Words[];
  readonly clauses: readonly Clause[];
  readonly questions: readonly Clause[];
  /** The words of all the questions. */
  readonly asking: Words;
}

const JOINERS = wordSet(
  ', : and but while whereas if when after before so then because since until or though',
);
export const LINK = `^ ( ${[...JOINERS].join('|')}|also|later|now )+`;
const ASKING =
  '( in|for|at|after|by|about|approximately? how|what / !find|calculate|determine|compute / ^ work out / when will|would|do )';
const HELPERS = wordSet('want wish plan decide like try hope intend need have manage go come start');
const COUNTING = '( #|some|several|rest|others|remainder / a penny|nickel|dime|quarter )';

export function isVerb(token: Token | undefined): boolean {
  return token?.tag === 'VERB' || token?.tag === 'AUX';
}

/** "To build" and the "going" of "and 9 going down" only describe. */
function finiteVerbs(words: Words): Words {
  const isDescribing = (token: Token, at: number): boolean =>
    words[at - 1]?.word === 'to' ||
    (/ing$/.test(token.word) &&
      (!isAll(words.slice(0, at), `${LINK} ADV*`) || has(words.slice(at), 'he|she|they|there VERB|AUX #')));
  return words.filter((token, at) => isVerb(token) && !isDescribing(token, at));
}

function isAsking(words: Words, at: number): boolean {
  const earlier = words.slice(Math.max(0, at - 1), at);
  const isOrder = has(words.slice(at, at + 1), 'find|calculate|determine|compute');
  const isTold = isOrder
    ? has(earlier, 'NOUN|PRON|PART|AUX') && words[at + 1]?.word !== 'the'
    : has(earlier, 'than|of|VERB|times|on');
  return !isTold && matchesAt({ words }, ASKING, at).length > 0;
}

function isQuestion(run: Words): boolean {
  const start = run.findIndex((token, at) => isAsking(run, at) || !has([token], LINK));
  return isAsking(run, start);
}

/** Runs that start at each joining word, at a question, or at a new subject where a stop is missing. */
function runsOf(sentence: Words): Words[] {
  const runs: Token[][] = [[]];
  sentence.forEach((token, at) => {
    const run = runs.at(-1) as Token[];
    const opening = sentence.slice(at, at + 5);
    const isSubject =
      has(opening, '^ ( # NOUN* / he|she|they|there ) VERB|AUX') && finiteVerbs(opening).length > 0;
    const isComplete =
      run.some(isVerb) && has(run, COUNTING) && !isQuestion(run) && !has(run, 'than|as|each|that');
    const isRunOn = isSubject && isComplete && has(run, 'NOUN|NUM|some $');
    const isReported =
      has(run, '( learn|see|know|notice|say|find|realize out? that / say|know ) $') &&
      sentence.slice(at).some(isVerb) &&
      token.word !== 'that';
    const isRelative =
      token.word === 'which' && has(sentence.slice(at), '^ which have|be _* #') && !has(run, ', $');
    const isAsked = isAsking(sentence, at) && !has(run, 'in|for|at|after|by|about|find $');
    if (
      (isIn(JOINERS, token) ||
        isRunOn ||
        isAsked ||
        isReported ||
        isRelative ||
        (token.word === 'that' && has(run, 'such a way $'))) &&
      !isAll(run, `( ${LINK} )?`)
    )
      runs.push([token]);
    else run.push(token);
  });
  return runs;
}

function standsApart(clause: Words, run: Words): boolean {
  const [hasVerb, counts] = [clause.some(isVerb), has(clause, COUNTING)];
  if (isQuestion(run)) return hasVerb || counts || isQuestion(clause);
  if (isQuestion(clause))
    return has(run, '^ ,? if|when|given|since|so') && run.some(isVerb) && has(run, COUNTING);
  if (isAll(clause, '( if|and|, )? in|after|on|for|during? #time ( ago|later|hence / from now )?'))
    return false;
  if (has(clause, '# $') && has(run, '^ : #')) return false;
  if (hasVerb && (finiteVerbs(run).length > 0 || has(run, '^ , one # times|ADJ|ADV'))) return true;
  return counts ? has(run, COUNTING) : hasVerb && has(run, '^ _? ,|but|:|while #');
}

function mainVerb(words: Words, first = finiteVerbs(words)[0]): Token | undefined {
  const isHelper = first?.tag === 'AUX' || first?.lemma === 'do';
  const chain = isHelper ? '^ ( ADV|not|each|all )* ( able? to )? VERB|AUX' : '^ to VERB|AUX';
  const next = isHelper || isIn(HELPERS, first) ? find(after(words, first), chain)?.at(-1) : undefined;
  return !next || (next.word === 'left' && first?.lemma === 'have') ? first : mainVerb(words, next);
}

/** The noun phrase before the first verb, past any opening such as "On Monday" or "If". */
function subjectOf(words: Words): Words {
  const head = without(before(words, finiteVerbs(words)[0]), `( ${LINK} / ADV+ $ )`);
  if (has(head, '^ about|around|only #')) return head.slice(1);
  const pronoun = head.findLast(
    (token) => has([token], 'he|she|they|we|i|you') || (token.word === 'it' && token === head.at(-1)),
  );
  if (pronoun && !has(before(head, pronoun), 'and $')) return [pronoun];
  const part =
    splitAt(head, ({ word }, at) => word === ',' && !has(head.slice(at), '^ , NOUN ,? and')).at(-1) ?? [];
  if (has(part, '^ # NOUN|of|ADJ') || !has(part, '^ ( ADP|SCONJ|VERB / last|next|this NOUN )')) return part;
  const opensPhrase = (token: Token, at: number): boolean =>
    has([token], 'a|an|the|his|her|their|each|#') || (token.isName === true && part[at - 1]?.word !== 'and');
  const start = part.findLastIndex(
    (token, at) => at > 1 && opensPhrase(token, at) && part[at - 1]?.tag !== 'ADP',
  );
  return part.slice(start < 0 ? -1 : start);
}

/** "How many pens did Tom buy?" has its subject between two verbs. */
function questionParts(words: Words): Pick<Clause, 'subject' | 'verb'> {
  const helper = words.slice(1).find(isVerb);
  const rest = after(words, helper);
  const isFitting = (token: Token, at: number): boolean =>
    at > 0 && !has(rest.slice(at - 1, at), "the|a|each|to|'s|his|her|their|my|your|our|its");
  const verbs = rest.filter(
    (token, at) => isFitting(token, at) && (isVerb(token) || isIn(STORY_VERBS, token)),
  );
  const later = verbs.find(isVerb) ?? verbs[0];
  const isInverted =
    has(helper ? [helper] : [], 'AUX|do|have') && !has(rest, '^ ( not? VERB|AUX / ADP|ADV|there )');
  // "How tall is Al?" and "How much is the hat?"
  if (
    !later &&
    helper?.lemma === 'be' &&
    has(words, 'how _ ADJ? be') &&
    has(rest, '^ DET|PRON|NOUN') &&
    !has(rest, '^ there')
  )
    return { subject: rest, verb: helper };
  if (!later || !isInverted) return { subject: [], verb: mainVerb(words, helper) };
  if (later.tag !== 'AUX') later.tag = 'VERB';
  return { subject: without(before(rest, later), 'ADV+ $'), verb: mainVerb(words, later) };
}

function clausesOf(sentence: Words): Clause[] {
  const parts: Token[][] = [];
  let waiting: Words = [];
  for (const run of runsOf(sentence)) {
    const last = parts.at(-1);
    if (!last || waiting.length > 0 || standsApart(last, run)) {
      parts.push([...waiting, ...run]);
      waiting = [];
    } else if (last.some(isVerb) && !isQuestion(last) && has(run, '^ ( , and|but / if|but|while|when )')) {
      // In "…, and Tom and Ann sold 4" the run belongs to what follows.
      waiting = run;
    } else last.push(...run);
  }
  parts.at(-1)?.push(...waiting);
  const clauses = parts.map((words): Clause => {
    const asks =
      isQuestion(words) || has(without(words, '!asked|!wondered|see how'), 'how many|much|old|long|far');
    const own = asks ? questionParts(words) : { subject: subjectOf(words), verb: mainVerb(words) };
    return { words, sentence, isQuestion: asks, lead: words, ...own };
  });
  const leads = clauses.filter(({ verb, isQuestion: asks }) => verb && !asks);
  for (const clause of clauses.filter(({ isQuestion: asks }) => !asks)) {
    const earlier = leads.findLast((other) => clauses.indexOf(other) < clauses.indexOf(clause));
    const lead = clause.verb ? clause : (earlier ?? leads[0] ?? clause);
    const isOwnSubject = !clause.verb && has(lead.subject, `^ the? ${COUNTING}`);
    const subject =
      clause.subject.length > 0
        ? clause.subject
        : isOwnSubject
          ? without(clause.words, LINK)
          : (earlier ?? lead).subject;
    Object.assign(clause, { lead: lead.words, verb: lead.verb, subject });
  }
  return clauses;
}

export function readStory(text: string): Story {
  const words = tokensOf(text);
  const sentences = sentencesOf(words);
  const clauses = sentences.flatMap(clausesOf);
  const questions = clauses.filter((clause) => clause.isQuestion);
  return {
    text,
    words,
    sentences,
    clauses,
    questions,
    asking: questions.flatMap((question) => question.words),
  };
}

/** The words as the student wrote them. */
export function quoted({ text }: Story, words: Words): string {
  const kept = without(words, '( ^ ( ,|:|and|but|if|then )+ / , $ )');
  return text.slice(kept[0]?.start ?? 0, kept.at(-1)?.end ?? 0).replace(/\s+/g, ' ');
}

export function clauseOf({ clauses }: Story, token: Token): Clause {
  return clauses.find(({ words }) => words.includes(token)) as Clause;
}
