import { functionsOf, print, type Statement } from '@algebra-photo-solver/notation';
import type { Phrase, Question } from '../question';
import { isTerm } from '../vocabulary';
import { isOfSort } from '../words/sorts';
import { unknownsOf } from './lines';

/** "The solution is (x, y). What is x + y?" only names the unknowns of the equations. */
function withoutGeneralPoint(question: Question): Question {
  const { givens, facts, asks } = question;
  const unknowns = unknownsOf(
    givens.filter((given) => isOfSort(given, 'equation', 'assignment', 'inequality')),
  );
  const isGeneral = (tree: Statement): boolean =>
    tree.kind === 'point' &&
    tree.coordinates.every((each) => unknowns.includes(print(each))) &&
    print(tree) === `(${unknownsOf([tree]).join(', ')})`;
  const namesIt = ({ term, values }: Phrase): boolean =>
    isTerm(term, 'isRoot', 'solutions') && values.length === 1 && values.every(isGeneral);
  if (!givens.some(isGeneral) && !facts.some(namesIt)) return question;
  const isOfValues = asks.some(({ term }) => term === 'value');
  return {
    ...question,
    givens: givens.filter((given) => !isGeneral(given)),
    facts: facts.filter((fact) => !namesIt(fact) && !(fact.term === 'solutions' && fact.values.length === 0)),
    asks: asks.filter(({ term }) => !isOfValues || !isTerm(term, 'solutions', 'linesMeet', 'intersection')),
  };
}

/** "The graph of y = f(x)" only points to the definition of f. */
function withoutGraphName(question: Question): Question {
  const { givens, facts, asks } = question;
  const defined = givens.filter((given) => isOfSort(given, 'definition')).flatMap(functionsOf);
  const rest = givens.filter((given) => defined.length !== 1 || print(given) !== `y = ${defined[0]}(x)`);
  const isOfY = unknownsOf([...rest, ...[...facts, ...asks].flatMap(({ values }) => values)]).includes('y');
  return rest.length === givens.length || isOfY ? question : { ...question, givens: rest };
}

/** The f of "the linear function f", beside f(0) = 8. */
function withoutFunctionName(question: Question): Question {
  const { givens } = question;
  const called = givens.filter((given) => isOfSort(given, 'equation')).flatMap(functionsOf);
  const isDefined = givens.some((given) => isOfSort(given, 'definition'));
  return isDefined
    ? question
    : { ...question, givens: givens.filter((given) => !called.includes(print(given))) };
}

/** Under a formula, "u = 12, a = -3" are values for it where its last letter is asked for. */
function withValuesAssigned(question: Question): Question {
  const { givens, facts, asks } = question;
  const values = givens.filter((given) => isOfSort(given, 'assignment'));
  const [formula, another] = givens.filter((given) => !values.includes(given));
  const [wanted] = asks.length === 1 && asks[0]?.term === 'value' ? asks[0].values : [];
  if (!formula || another || !wanted || values.length < 2 || !isOfSort(formula, 'equation')) return question;
  const open = unknownsOf([formula]).filter((name) => !unknownsOf(values).includes(name));
  const assigned = values.map((value): Phrase => ({ term: 'assigned', values: [value], said: print(value) }));
  return open.join() === print(wanted)
    ? { ...question, givens: [formula], facts: [...facts, ...assigned] }
    : question;
}

/** "Write A in the form …, and hence find the vertex of y = A" speaks of one thing twice. */
function withoutRepeatedFormula(question: Question): Question {
  const { givens, facts, asks } = question;
  const formulas = givens.flatMap((given) => /^(?:y|\w\(x\)) = (.+)$/.exec(print(given))?.[1] ?? []);
  const rest = asks.filter(
    ({ term, values: [value] }) => term !== 'value' || !value || !formulas.includes(print(value)),
  );
  return rest.length > 0 && facts.some(({ term }) => term === 'inForm')
    ? { ...question, asks: rest }
    : question;
}

/** The question without maths that only refers to other maths in it. */
export function withoutPointers(question: Question): Question {
  return question.givens.length + question.facts.length < 2
    ? question
    : withValuesAssigned(
        withoutFunctionName(withoutGraphName(withoutGeneralPoint(withoutRepeatedFormula(question)))),
      );
}
