/** Reads the questions about a domain or a range. */
import { isExpression, print, sameTree, variable, type Statement } from '@algebra-photo-solver/notation';
import { labelOf, type Phrase } from '@algebra-photo-solver/questions';
import { titled } from '../../plane/features';
import { takeMentions } from '../../plane/points';
import { either, isAbout, type Reader } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { takeCalls } from './calls';
import { takeDefinitions } from './definitions';
import { domainExercise } from './domain';
import { inverseName } from './inverse';
import { rangeExercise } from './range';
import { ofFunction, ofPairs, type OfSubject } from './reading';
import { membersExercise } from './relations';
import { hasParameters, nameOf, type Subject, subjectFor } from './subject';
import { ofItsInverse } from './usingInverses';

/** "Find f + g and f/g, and the domain of each." */
function ofEachAsked(make: OfSubject): Reader {
  return (givens, ask) => {
    const definitions = takeDefinitions(givens);
    const asked = givens.question.asks.flatMap(({ term, values }) => (term === 'value' ? values : []));
    const calls = asked.length > 0 ? takeCalls(givens, definitions, asked) : [];
    const subjects = calls.flatMap((tree) => (isExpression(tree) && subjectFor(tree, definitions)) || []);
    if (subjects.length < calls.length || subjects.some(hasParameters)) return null;
    if (givens.question.givens.some((given) => !givens.taken.has(given))) return null;
    const [first, ...others] = subjects.flatMap((subject) => {
      const exercise = make(subject, givens, ask);
      return exercise ? { ...exercise, label: `${labelOf(ask.term)} of ${print(subject.named)}` } : [];
    });
    return first ? titled(labelOf(ask.term), [first, ...others]) : null;
  };
}

/** Whose set is meant. After the inverse has been asked for, it is that of the inverse unless f is named. */
function takeOwners(subject: Subject, givens: Givens, ask: Phrase): ('function' | 'inverse')[] {
  const { asks, givens: all } = givens.question;
  const isInverse = (tree: Statement | undefined): boolean =>
    tree !== undefined && sameTree(tree, inverseName(subject));
  const isNamed = givens.takeWhere(isInverse).length > 0 || takeMentions(givens, 'inverse');
  const isAfter = asks
    .slice(0, asks.indexOf(ask))
    .some(({ term, values }) => term === 'inverse' || isInverse(values[0]));
  const namesFunction = all.some(
    (given) => sameTree(given, subject.named) || sameTree(given, variable(nameOf(subject))),
  );
  if (!isNamed && !isAfter) return ['function'];
  return namesFunction || /\b(?:both|each|their)\b/i.test(givens.question.text)
    ? ['function', 'inverse']
    : ['inverse'];
}

/** The domain (0) or the range (1). */
export function setReader(side: 0 | 1): Reader {
  const make = (subject: Subject, givens: Givens, of: number): Exercise =>
    (of === 0 ? domainExercise : rangeExercise)(subject, isAbout(givens, 'intervalNotation'));
  const ofOwners: OfSubject = (subject, givens, ask) => {
    const owners = takeOwners(subject, givens, ask);
    if (!owners.includes('inverse')) return make(subject, givens, side);
    const [first, ...others] = owners.map((owner) => ({
      ...(owner === 'inverse'
        ? ofItsInverse(subject, make(subject, givens, 1 - side), side)
        : make(subject, givens, side)),
      label: `${labelOf(ask.term)} of ${nameOf(subject)}${owner === 'inverse' ? '⁻¹' : ''}`,
    }));
    return first ? titled(labelOf(ask.term), [first, ...others]) : null;
  };
  return either(
    ofEachAsked((subject, givens) => make(subject, givens, side)),
    ofFunction(ofOwners),
    ofPairs((pairs, givens) => {
      if (takeMentions(givens, 'inverse'))
        return membersExercise(
          pairs.map(([x, y]) => [y, x]),
          side,
        );
      return givens.question.asks[0]?.term === 'inverse' ? null : membersExercise(pairs, side);
    }),
  );
}
