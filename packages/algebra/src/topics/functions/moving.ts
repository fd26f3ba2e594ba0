/** Reads the questions about moving a graph. */
import {
  apply,
  type Expression,
  functionsOf,
  isExpression,
  nodesOf,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { isEquation } from '../../core/shape';
import { takeMentions } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { movesIn } from './moves';
import type { Subject } from './subject';
import { describingExercise, movedExercise } from './transformations';

/** f, f(x) or y = f(x): it names a graph and says nothing of it. */
function isPointer(tree: Statement): boolean {
  const named = isEquation(tree) && isOfSort(tree.sides[0] as Expression, 'letter') ? tree.sides[1] : tree;
  return named?.kind === 'apply'
    ? named.arguments.every(({ kind }) => kind === 'variable') && !named.inverse
    : tree.kind === 'variable';
}

/** Each graph that is given, in order. Its formula may call a function that is only named. */
export function takeGraphs(givens: Givens): Subject[] {
  return givens
    .takeWhere(
      (given) => !isPointer(given) && isOfSort(given, 'definition', 'equation', 'expression', 'call'),
    )
    .flatMap((given) => {
      const [named, formula] = isEquation(given) ? given.sides : [variable('y'), given];
      const [letter = 'x', another] = formula ? variablesOf(formula) : [];
      const isNamed = named?.kind === 'variable' ? named.name !== letter : isOfSort(given, 'definition');
      if (named && formula && isExpression(formula) && isNamed && !another)
        return { named, letter, formula, limit: null, steps: [] };
      givens.taken.delete(given);
      return [];
    });
}

export function takeScene(givens: Givens): Statement[] {
  takeMentions(givens, 'transformations');
  givens.alsoAsks('graph', 'transformations', 'equationOf');
  return givens.takeWhere(isPointer);
}

/** "f(x) = x² is shifted 3 units left. Write the new function." */
export function readMoved(givens: Givens): Exercise | null {
  const facts = givens.facts('moved');
  const moves = movesIn(facts.map(({ said }) => said).join(', '));
  if (!moves) return null;
  const [given, another] = takeGraphs(givens);
  const [call] = takeScene(givens)
    .flatMap(nodesOf)
    .filter((node) => node.kind === 'apply');
  const asked = givens.alsoAsks('value', 'solveFor').flatMap(({ values }) => values);
  const [letter = 'x'] = call ? variablesOf(call) : [];
  const subject =
    given ??
    (call && {
      named: variable('y'),
      letter,
      formula: apply(call.name, [variable(letter)]),
      limit: null,
      steps: [],
    });
  if (!subject || another || !asked.every(isPointer) || (given && functionsOf(given.formula).length > 0))
    return null;
  // "g is shifted to give f. Find g" would need the moves undone.
  const isWhatMoves = /(?:shift|translat|mov)ing (?:the graph of )?[a-z]\(/i.test(givens.question.text);
  const names =
    isWhatMoves && asked.length === 1 && givens.question.givens.length === 1
      ? []
      : asked.flatMap(functionsOf);
  const isBackwards =
    given && (functionsOf(given.named).some((name) => names.includes(name)) || isResult(givens));
  return isBackwards ? null : movedExercise(subject, moves);
}

/** Whether the formula is what the moves give: "shifted 2 up to give y = x²", "y = x² is the result of …". */
function isResult({ question }: Givens): boolean {
  const text = `${question.instruction}\n${question.text}`;
  const afterMove = text.replace(
    /^[^]*?(?:shift|translat|reflect|stretch|compress|shr[iu]nk|dilat|mov|slid|flip|units?)/i,
    '',
  );
  return (
    /\b(?:giv|result|get|obtain|becom|produc|form|mak|new)[^.?=\n]*=/i.test(afterMove) ||
    /=(?:(?!which|what)[^.?,\n])*\b(?:is the result|is obtained|results from)/i.test(text) ||
    /\b(?:find|equation of|what (?:is|was)) the original/i.test(text)
  );
}

/** "Describe how g is a transformation of f." The plainer is the original. */
export function readDescribing(givens: Givens): Exercise | null {
  const graphs = takeGraphs(givens);
  takeScene(givens);
  const size = ({ formula }: Subject): number =>
    nodesOf(formula).length + (functionsOf(formula).length > 0 ? 1000 : 0);
  const [first, second, third] = [...graphs].sort((a, b) => size(a) - size(b));
  if (
    !first ||
    third ||
    (second && (second.letter !== first.letter || functionsOf(first.formula).length > 0))
  )
    return null;
  if (!second) return describingExercise(first.formula, first.letter, null);
  const { text } = givens.question;
  // "from A to B" and "maps A onto B" give their own order.
  const isOrdered =
    /\b(?:onto|maps?|takes?)\b|\bfrom\b.*\bto\b/i.test(text) && functionsOf(second.formula).length === 0;
  const [from = first, to = second] = isOrdered ? graphs : [];
  const isNamedInOrder =
    functionsOf(from.named).join() <= functionsOf(to.named).join() || functionsOf(to.formula).length > 0;
  // "Compared with g, f is …" starts from g.
  const [before = '', after] = text.split(/compared? (?:to|with)/i);
  const isBase =
    after === undefined ||
    graphs[before.includes('=') ? 1 : 0] === from ||
    functionsOf(to.formula).length > 0;
  return isNamedInOrder && isBase ? describingExercise(to.formula, to.letter, from) : null;
}

/** "Compared with f, the graph of g is …", for the options to finish. */
export function readCompared(givens: Givens): Exercise | null {
  const isOpen = givens.alsoAsks('value').every(({ values }) => values.every(isPointer));
  return isOpen && givens.question.options.length > 0 && isAbout(givens, 'moving', 'comparedWith')
    ? readDescribing(givens)
    : null;
}
