import { print, type Statement } from '@algebra-photo-solver/notation';
import type { Conditions, Phrase } from '../question';
import { isTerm } from '../vocabulary';
import type { Slot } from '../vocabulary/entry';
import { sortsIn } from '../vocabulary/slots';
import type { Maths } from '../words/tokens';
import { itemsOf, type Part, type Said } from './scan';

/** What a text says, before it is weighed against the note. */
export interface Meaning {
  readonly givens: Maths[];
  /** The maths of `value` asks. */
  readonly wanted: Maths[];
  readonly facts: Phrase[];
  readonly asks: Phrase[];
  readonly conditions: Partial<Conditions>[];
}

/**
 * Where the sentence stands: after "find" it is `requesting`, and once it has named something it is `asking`.
 * After "with" or "if" it is `telling`, and after "the domain of" it is `describing` what that is asked of.
 * After "given" or "use" it is `announcing`: a property may be named whose value comes elsewhere.
 */
type Mood = 'plain' | 'requesting' | 'asking' | 'telling' | 'announcing' | 'describing';

function hasRole<Role extends Said['entry']['role']>(
  part: Part | undefined,
  ...roles: readonly Role[]
): part is Said & { entry: { role: Role } } {
  return part?.kind === 'phrase' && roles.some((role) => role === part.entry.role);
}

/** After "the first term and common difference:", each of a_1 = 2, d = 3 says itself what it is. */
function isNamedBelow(parts: readonly Part[], colon: number): boolean {
  return [1, 3].every((gap) => {
    const part = parts[colon + gap];
    return part?.kind === 'maths' && part.sort === 'assignment';
  });
}

/** The value of "a slope of 3", "slope m = 3" or "the zeros of g(x) are 1 and 2", and the parts that hold it. */
function statedValue(
  parts: readonly Part[],
  place: number,
  slots: readonly Slot[],
): { values: Statement[]; used: Part[] } | null {
  const sorts = slots.flatMap(sortsIn);
  let [isLinked, isInterrupted, isOf] = [false, false, false];
  let at = place + 1;
  for (let part; (part = parts[at]); at++) {
    const isName =
      part.kind === 'maths' &&
      (part.sort === 'call' || part.sort === 'letter') &&
      hasRole(parts[at + 1], 'copula');
    const isScene =
      hasRole(part, 'noun') || (hasRole(part, 'fact') && part.values.length === 0) || (isName && isOf);
    const isAt = hasRole(part, 'telling') && part.words === 'at';
    const isColon = part.kind === 'stop' && part.text === ':' && at === place + 1 && !isNamedBelow(parts, at);
    if (hasRole(part, 'filler') && part.words === 'and') return null;
    if (!(isScene || isAt || isColon || hasRole(part, 'filler', 'of', 'copula'))) break;
    isOf ||= hasRole(part, 'of');
    isInterrupted ||= isScene;
    isLinked ||= hasRole(part, 'copula');
  }
  if (isInterrupted && !isLinked) return null;
  const valueOf = (part: Part | undefined): Statement | null => {
    if (part?.kind !== 'maths') return null;
    const named = part.sort === 'assignment' && (isLinked || !isOf) && sorts.includes('number');
    if (named && part.tree.kind === 'relation' && !sorts.includes('assignment'))
      return part.tree.sides[1] ?? null;
    return sorts.includes(part.sort) ? part.tree : null;
  };
  const first = valueOf(parts[at]);
  if (!first) return null;
  const stated = { values: [...itemsOf(first)], used: parts.slice(at, at + 1) };
  // Only a property that may be a list goes on past its first value.
  for (let next = at + 1; sorts.includes('list') && next < parts.length; next++) {
    const part = parts[next] as Part;
    const value = valueOf(part);
    if (value) stated.values.push(...itemsOf(value));
    if (value) stated.used.push(part);
    else if (part.kind !== 'comma' && !(hasRole(part, 'filler') && part.words === 'and')) break;
  }
  return stated;
}

/** "When it is solved, the solution is": a clause that ends open, for an option or an answer to finish it. */
function startsMainClause(rest: readonly Part[]): boolean {
  const end = rest.findIndex(({ kind }) => kind === 'stop');
  const sentence = end < 0 ? rest : rest.slice(0, end);
  return (
    hasRole(sentence[0], 'filler') &&
    sentence[0].words === 'the' &&
    hasRole(sentence[sentence.length - 1], 'copula')
  );
}

/** "… then the value of k is", for an option to finish. */
function isLeftOpen(parts: readonly Part[], place: number): boolean {
  const [value, of, , is, ...rest] = place < 2 ? [] : parts.slice(place - 2);
  const isValueOf = hasRole(value, 'filler') && /^values?$/.test(value.words) && hasRole(of, 'of');
  const isThen = hasRole(of, 'filler') && of.words === 'then';
  return (isValueOf || isThen) && hasRole(is, 'copula') && rest.every(({ kind }) => kind === 'stop');
}

/** "… has a horizontal asymptote at", for an option to finish. */
function endsOpen([link, ...rest]: readonly Part[]): boolean {
  return (
    link?.kind === 'phrase' && /^(?:at|of)$/.test(link.words) && rest.every(({ kind }) => kind === 'stop')
  );
}

function toldBy(words: string, mood: Mood, rest: readonly Part[]): Mood {
  const isAdjective = !(hasRole(rest[0], 'filler') && rest[0].words === 'the');
  if (words === 'given' && mood === 'requesting' && isAdjective) return mood;
  // "where the first term and the common ratio are given"
  const end = rest.findIndex(({ kind }) => kind === 'stop');
  const last = rest[(end < 0 ? rest.length : end) - 1];
  const isPromised = last?.kind === 'phrase' && last.words === 'given';
  return isPromised || /^(?:given|use|using)$/.test(words) ? 'announcing' : 'telling';
}

function phraseFrom({ term, values, said }: Said): Phrase {
  return { term, values: isTerm(term, 'inTermsOf', 'sign') ? values.flatMap(itemsOf) : values, said };
}

/** Sorts a text's phrases and maths into what is given and what is asked. In a note, x = 3 always gives a value. */
export function meaningOf(parts: readonly Part[], isNote: boolean): Meaning {
  const meaning: Meaning = { givens: [], wanted: [], facts: [], asks: [], conditions: [] };
  const used = new Set<Part>();
  let mood = 'plain' as Mood;

  const addMaths = (maths: Maths, place: number): void => {
    const isValue = ['number', 'letter', 'call', 'expression'].includes(maths.sort);
    const isCalls =
      maths.sort === 'list' &&
      itemsOf(maths.tree).every(({ kind }) => kind === 'apply' || kind === 'call' || kind === 'variable');
    if (
      (isValue && (maths.isWanted || isLeftOpen(parts, place))) ||
      (mood === 'requesting' && (isValue || isCalls))
    ) {
      meaning.wanted.push(maths);
      meaning.asks.push(
        ...itemsOf(maths.tree).map((tree): Phrase => ({
          term: 'value',
          values: [tree],
          said: isCalls ? print(tree) : maths.text,
        })),
      );
    } else if (maths.sort === 'assignment' && (isNote || mood === 'telling' || mood === 'announcing')) {
      meaning.facts.push({ term: 'assigned', values: [maths.tree], said: maths.text });
    } else {
      meaning.givens.push(maths);
    }
  };

  const addProperty = (part: Said, place: number, slots: readonly Slot[]): void => {
    if (mood === 'telling' && endsOpen(parts.slice(place + 1))) mood = 'requesting';
    const isAsked = mood === 'requesting' || mood === 'asking';
    const stated = isAsked ? null : statedValue(parts, place, slots);
    stated?.used.forEach((each) => used.add(each));
    if (stated) meaning.facts.push({ ...phraseFrom(part), values: [...part.values, ...stated.values] });
    else if (mood === 'describing' || mood === 'telling') meaning.facts.push(phraseFrom(part));
    else if (mood !== 'announcing') meaning.asks.push(phraseFrom(part));
    if (isAsked) mood = 'asking';
  };

  parts.forEach((part, place) => {
    if (used.has(part)) return;
    if (part.kind === 'maths') return addMaths(part, place);
    if (part.kind === 'stop' && !(mood === 'requesting' && /[:\n]/.test(part.text))) mood = 'plain';
    if (part.kind === 'comma' && (mood === 'describing' || startsMainClause(parts.slice(place + 1))))
      mood = 'plain';
    if (part.kind !== 'phrase') return;
    const { entry } = part;
    // In "which is a shift of the graph of f(x)?", f(x) is not what is wanted.
    if (mood === 'requesting' && isTerm(part.term, 'graphOf', 'moving')) mood = 'describing';
    if (entry.role === 'request') mood = 'requesting';
    else if (entry.role === 'telling') mood = toldBy(part.words, mood, parts.slice(place + 1));
    else if (entry.role === 'copula' && mood === 'requesting' && parts[place - 1]?.kind === 'maths')
      mood = 'plain';
    else if (entry.role === 'of' && mood === 'asking') mood = 'describing';
    else if (entry.role === 'filler' && part.words === 'then') mood = 'plain';
    else if (entry.role === 'filler' && part.words === 'and' && mood === 'describing') mood = 'asking';
    else if (entry.role === 'property') addProperty(part, place, entry.given ?? []);
    else if (entry.role === 'condition') meaning.conditions.push(entry.sets(part.values, part.words));
    else if (entry.role === 'fact' || entry.role === 'noun') meaning.facts.push(phraseFrom(part));
    else if (entry.role === 'task') {
      meaning.asks.push(phraseFrom(part));
      mood = isTerm(part.term, 'evaluate')
        ? 'requesting'
        : isTerm(part.term, 'whether')
          ? 'describing'
          : mood === 'requesting'
            ? 'asking'
            : mood;
    }
  });
  return meaning;
}
