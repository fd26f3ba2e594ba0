import { compound, isExpression, parse, print, type Statement } from '@algebra-photo-solver/notation';
import { isEquation, isSolvedForm } from '../core/shape';
import { hasPlainLabel, withoutBlank, withoutLabel } from './cleaning';
import { fitTask } from './fitTask';
import { endsInAnswer, formASystem, isConditioned, unknownsOf } from './lines';
import { type Problem, type Stated, unsupported } from './problem';

function partsOf(tree: Statement): readonly Statement[] {
  return tree.kind === 'compound' && tree.joiner !== 'or' && tree.joiner !== 'union' ? tree.parts : [tree];
}

function maths(stated: Stated, tree: Statement): Problem {
  const task = fitTask(stated.task, tree);
  return typeof task === 'string' ? unsupported(stated.text, task) : { ...stated, kind: 'maths', tree, task };
}

/** "3x + 2; x = 5" is an expression and the values to put in it. */
function withListedValues(stated: Stated, parts: readonly Statement[]): Problem | null {
  const [expression, ...others] = parts.filter(isExpression);
  if (expression === undefined || others.length > 0) return null;
  const values = { ...stated.task.values };
  const given = parts.filter((part) => part !== expression).flatMap(partsOf);
  for (const part of given) {
    const [letter, value] = isEquation(part) && isSolvedForm(part) ? part.sides : [];
    if (letter?.kind !== 'variable' || value === undefined || letter.name in values) return null;
    values[letter.name] = value;
  }
  if (!unknownsOf([expression]).some((name) => name in values)) return null;
  const instruction = `${stated.instruction || 'Evaluate'} when ${given.map((part) => print(part)).join(', ')}`;
  return maths({ text: print(expression), instruction, task: { ...stated.task, values } }, expression);
}

function readOneLine(stated: Stated, tree: Statement): Problem {
  const parts = partsOf(tree);
  if (parts.length === 1) return maths(stated, tree);
  if (isConditioned(parts)) return maths(stated, compound('and', parts));
  if (formASystem(parts)) return maths(stated, { kind: 'compound', joiner: 'lines', parts });
  if (tree.kind === 'compound' && tree.joiner === 'and') return maths(stated, tree);
  return (
    withListedValues(stated, parts) ?? {
      kind: 'several',
      problems: parts.map((part) => print(part)),
      working: null,
    }
  );
}

/** Whether the lines are one problem, several, or a piece of working. */
export function readLines(stated: Stated, written: readonly string[]): Problem {
  const isNumbered = written.some(hasPlainLabel);
  const cleaned = written.map((line) => withoutBlank(withoutLabel(line)));
  const continues = cleaned.slice(1).some((line) => line.startsWith('='));
  const texts = cleaned.map((line, index) => (index > 0 ? line.replace(/^(?:=>|[=⇒→∴])\s*/, '') : line));
  const text = cleaned.join(stated.text.includes('\n') ? '\n' : '; ');
  const lines: Statement[] = [];
  for (const line of texts) {
    const parsed = parse(line, { imaginary: stated.task.complex });
    if (parsed.ok) lines.push(parsed.tree);
    else if (isNumbered) return { kind: 'several', problems: texts, working: null };
    else return { kind: 'declined', reason: 'syntax', message: parsed.fault.message, text };
  }
  const together = { ...stated, text };
  const [first] = lines;
  if (first !== undefined && lines.length === 1) return readOneLine(together, first);
  if (stated.task.goal === 'check-work' || (!isNumbered && (continues || endsInAnswer(lines)))) {
    return { ...together, kind: 'working', lines };
  }
  if (!isNumbered && isConditioned(lines)) return maths(together, compound('and', lines));
  if (formASystem(lines) && (!isNumbered || /system|simultaneous/i.test(stated.instruction))) {
    return maths(together, { kind: 'compound', joiner: 'lines', parts: lines });
  }
  const couldBeWorking = !isNumbered && unknownsOf(lines).length <= unknownsOf(lines.slice(0, 1)).length;
  const problems = texts.map((line) => (stated.instruction === '' ? line : `${stated.instruction}: ${line}`));
  return (
    (isNumbered ? null : withListedValues(together, lines)) ?? {
      kind: 'several',
      problems,
      working: couldBeWorking ? text : null,
    }
  );
}
