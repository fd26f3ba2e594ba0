import type { AngleMode, Key } from '@algebra-photo-solver/calculator';
import type { Box } from '@algebra-photo-solver/notation';
import type { IconName } from '../../components/Icon';

export type KeyTone = 'digit' | 'operator' | 'function' | 'second' | 'control' | 'equals';

export interface KeyFace {
  /** What a screen reader says. */
  readonly name: string;
  readonly tone: KeyTone;
  /** Text, an icon, maths to typeset, or boxes for what is not maths by itself. */
  readonly label:
    string | { readonly icon: IconName } | { readonly maths: string } | { readonly boxes: readonly Box[] };
  readonly held?: { readonly key: Key; readonly name: string };
}

/** The toggles change their faces, and a few keys are only on a keyboard. */
export type FixedKey = Exclude<Key, 'angle' | 'up' | 'down' | '°'>;

export const ANGLE_NAMES: Readonly<Record<AngleMode, string>> = { deg: 'degrees', rad: 'radians' };

function digit(label: string): KeyFace {
  return { name: label, tone: 'digit', label };
}

function text(content: string): Box {
  return { kind: 'text', text: content, role: /^[a-z]$/.test(content) ? 'variable' : 'upright' };
}

function scripted(name: string, kind: 'raised' | 'lowered', script: string): KeyFace['label'] {
  return { boxes: [text(name), { kind, content: [text(script)] }] };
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
  asin: { name: 'inverse sine', tone: 'second', label: scripted('sin', 'raised', '−1') },
  acos: { name: 'inverse cosine', tone: 'second', label: scripted('cos', 'raised', '−1') },
  atan: { name: 'inverse tangent', tone: 'second', label: scripted('tan', 'raised', '−1') },
  abs: { name: 'absolute value', tone: 'second', label: { maths: '|x|' } },
  '%': { name: 'percent', tone: 'second', label: '%' },
  '10^': { name: 'ten to a power', tone: 'second', label: { maths: '10^x' } },
  'e^': { name: 'e to a power', tone: 'second', label: { maths: 'e^x' } },
  square: { name: 'squared', tone: 'second', label: { maths: 'x^2' } },
  logBase: { name: 'logarithm to any base', tone: 'second', label: scripted('log', 'lowered', 'b') },
  '!': { name: 'factorial', tone: 'second', label: { maths: 'n!' } },
  mixed: {
    name: 'mixed number',
    tone: 'second',
    label: { boxes: [text('a'), { kind: 'fraction', numerator: [text('b')], denominator: [text('c')] }] },
  },
  scale: { name: 'times ten to a power', tone: 'second', label: scripted('×10', 'raised', 'n') },
  ans: { name: 'previous answer', tone: 'second', label: 'Ans' },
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

/** What each function key becomes after "2nd". */
export const SECOND: Readonly<Partial<Record<FixedKey, FixedKey>>> = {
  sin: 'asin',
  cos: 'acos',
  tan: 'atan',
  '(': 'abs',
  ')': '%',
  log: '10^',
  ln: 'e^',
  '√': 'square',
  'ⁿ√': 'logBase',
  '^': '!',
  fraction: 'mixed',
  π: 'scale',
  e: 'ans',
};

export const ROWS: readonly (readonly (FixedKey | 'angle' | 'format' | 'second')[])[] = [
  ['angle', 'format', 'left', 'right', 'clear', 'backspace'],
  ['sin', 'cos', 'tan', '(', ')', '÷'],
  ['log', 'ln', '7', '8', '9', '×'],
  ['√', 'ⁿ√', '4', '5', '6', '-'],
  ['^', 'fraction', '1', '2', '3', '+'],
  ['π', 'e', '0', '.', 'second', '='],
];
