import type { Key } from '@algebra-photo-solver/calculator';
import type { IconName } from '../../components/Icon';

export type KeyTone = 'digit' | 'operator' | 'function' | 'control' | 'equals';

export interface KeyFace {
  /** What a screen reader says. */
  readonly name: string;
  readonly tone: KeyTone;
  /** Text, an icon, or maths to typeset. */
  readonly label: string | { readonly icon: IconName } | { readonly maths: string };
  readonly held?: { readonly key: Key; readonly name: string };
}

/** The two toggles change their faces, so they are not listed here. */
export type FixedKey = Exclude<Key, 'angle' | 'mixed'>;

function digit(label: string): KeyFace {
  return { name: label, tone: 'digit', label };
}

export const FACES: Readonly<Record<FixedKey, KeyFace>> = {
  '0': digit('0'),
  '1': digit('1'),
  '2': digit('2'),
  '3': digit('3'),
  '4': digit('4'),
  '5': digit('5'),
  '6': digit('6'),
  '7': digit('7'),
  '8': digit('8'),
  '9': digit('9'),
  '.': { name: 'point', tone: 'digit', label: '.' },
  '+': { name: 'plus', tone: 'operator', label: '+' },
  '-': { name: 'minus', tone: 'operator', label: '−' },
  '×': { name: 'times', tone: 'operator', label: '×' },
  '÷': { name: 'divided by', tone: 'operator', label: '÷' },
  '(': { name: 'open bracket', tone: 'function', label: '(' },
  ')': { name: 'close bracket', tone: 'function', label: ')' },
  '^': { name: 'power', tone: 'function', label: { maths: 'x^n' } },
  '√': { name: 'square root', tone: 'function', label: { maths: '√x' } },
  'ⁿ√': { name: 'nth root', tone: 'function', label: { maths: 'root(n, x)' } },
  fraction: {
    name: 'fraction',
    tone: 'function',
    label: { maths: 'a/b' },
    held: { key: 'mixed', name: 'mixed number' },
  },
  sin: { name: 'sine', tone: 'function', label: 'sin' },
  cos: { name: 'cosine', tone: 'function', label: 'cos' },
  tan: { name: 'tangent', tone: 'function', label: 'tan' },
  log: { name: 'logarithm', tone: 'function', label: 'log' },
  ln: { name: 'natural logarithm', tone: 'function', label: 'ln' },
  π: { name: 'pi', tone: 'function', label: { maths: 'π' } },
  e: { name: "Euler's number", tone: 'function', label: { maths: 'e' } },
  left: { name: 'move left', tone: 'control', label: { icon: 'chevron-left' } },
  right: { name: 'move right', tone: 'control', label: { icon: 'chevron-right' } },
  clear: { name: 'clear', tone: 'control', label: 'C' },
  backspace: {
    name: 'backspace',
    tone: 'control',
    label: { icon: 'backspace-outline' },
    held: { key: 'clear', name: 'clear' },
  },
  '=': { name: 'equals', tone: 'equals', label: '=' },
};

export const ROWS: readonly (readonly (FixedKey | 'angle' | 'format')[])[] = [
  ['angle', 'format', 'left', 'right', 'clear', 'backspace'],
  ['sin', 'cos', 'tan', '(', ')', '÷'],
  ['log', 'ln', '7', '8', '9', '×'],
  ['√', 'ⁿ√', '4', '5', '6', '-'],
  ['^', 'fraction', '1', '2', '3', '+'],
  ['π', 'e', '0', '.', '='],
];
