import { plainCharacters } from './characters';
import { type Doubt, respelled } from './doubts/doubt';
import { doubtsInText } from './doubts/inText';
import { doubtsInTree } from './doubts/inTree';
import { ExpressionParser } from './expressionParser';
import { type Fault, FaultSignal, MAX_CALCULATION_LENGTH, MAX_STATEMENT_LENGTH } from './fault';
import { functionsAmong, type LetterOptions, lettersOf } from './letters';
import { unwrapped } from './pasted/clean';
import { withBracketsRecurring } from './recurring';
import { StatementParser } from './statementParser';
import { TokenStream } from './tokenStream';
import { type Token, tokenize } from './tokens';
import type { Expression, Statement } from './tree';

export type Parsed<Tree> =
  { readonly ok: true; readonly tree: Tree } | { readonly ok: false; readonly fault: Fault };

export interface ParseOptions extends LetterOptions {
  /** The words say that a decimal recurs, so 0.1(6) is not a product. */
  readonly recurring?: boolean;
}

interface Grammar<Tree> {
  readonly algebra: boolean;
  readonly read: (stream: TokenStream, tokens: readonly Token[]) => Tree;
}

interface Reading<Tree> {
  readonly text: string;
  readonly tree: Tree;
}

const MOST_READINGS = 4;
/** Bounds the work on a text that is doubtful in many ways at once. */
const MOST_TRIES = 32;

function parseAsWritten<Tree>(text: string, { algebra, read }: Grammar<Tree>): Parsed<Tree> {
  try {
    const tokens = tokenize(text, algebra);
    const stream = new TokenStream(tokens, text.length);
    const tree = read(stream, tokens);
    if (stream.peek().type !== 'end') throw stream.unexpected();
    return { ok: true, tree };
  } catch (signal) {
    if (signal instanceof FaultSignal) return { ok: false, fault: signal.fault };
    throw signal;
  }
}

function examine<Tree extends Statement>(text: string, grammar: Grammar<Tree>): [Parsed<Tree>, Doubt[]] {
  const parsed = parseAsWritten(text, grammar);
  const doubts = doubtsInText(text, grammar.algebra);
  return [
    parsed,
    doubts.length === 0 && parsed.ok && grammar.algebra ? doubtsInTree(text, parsed.tree) : doubts,
  ];
}

/** Settles one kind of doubt after another, and keeps the spellings that turn out to be maths. */
function readings<Tree extends Statement>(
  text: string,
  doubts: Doubt[],
  grammar: Grammar<Tree>,
): Reading<Tree>[] {
  const found: Reading<Tree>[] = [];
  const waiting = respelled(text, doubts);
  for (let tries = 0; tries < MOST_TRIES && found.length < MOST_READINGS; tries++) {
    const next = waiting.shift();
    if (next === undefined) break;
    const [parsed, remaining] = examine(next, grammar);
    if (remaining.length > 0) waiting.unshift(...respelled(next, remaining));
    else if (parsed.ok && found.every((other) => other.text !== next))
      found.push({ text: next, tree: parsed.tree });
  }
  return found;
}

function parseWhole<Tree extends Statement>(text: string, grammar: Grammar<Tree>): Parsed<Tree> {
  const plain = plainCharacters(text);
  const [parsed, doubts] = examine(plain, grammar);
  const [doubt] = doubts;
  if (!doubt) return parsed;
  const found = readings(plain, doubts, grammar);
  if (found.length === 1 && found[0]) return { ok: true, tree: found[0].tree };
  if (found.length === 0 && !parsed.ok) return parsed;
  const [message, span] = [doubt.cause, { start: doubt.start, end: doubt.end }];
  if (found.length === 0)
    return { ok: false, fault: { code: 'form', message: `${message}. Add brackets`, span } };
  return {
    ok: false,
    fault: { code: 'ambiguous', message, span, readings: found.map(({ text }) => text.trim()) },
  };
}

/** Spans point into the text that was given, unless it had to be unwrapped: then a fault marks all of it. */
function parsePasted<Tree extends Statement>(
  text: string,
  bare: string,
  grammar: Grammar<Tree>,
): Parsed<Tree> {
  const limit = grammar.algebra ? MAX_STATEMENT_LENGTH : MAX_CALCULATION_LENGTH;
  if (text.length > limit) {
    const span = { start: limit, end: text.length };
    return { ok: false, fault: { code: 'limit', message: `More than ${limit} characters`, span } };
  }
  const parsed = parseWhole(bare, grammar);
  if (parsed.ok || bare.length === text.length) return parsed;
  return { ok: false, fault: { ...parsed.fault, span: { start: 0, end: text.length } } };
}

/** Reads algebra: expressions, relations, intervals, and several of them joined. It never picks between two readings. */
export function parse(text: string, options: ParseOptions = {}): Parsed<Statement> {
  return parsePasted(text, options.recurring ? withBracketsRecurring(unwrapped(text)) : unwrapped(text), {
    algebra: true,
    read: (stream, tokens) => new StatementParser(stream, lettersOf(tokens, options)).statement(),
  });
}

const CALCULATION: Grammar<Expression> = {
  algebra: false,
  read: (stream) => new ExpressionParser(stream, { imaginary: false, euler: true, functions: [] }).sum(),
};

/** Reads a calculator entry: one expression, with no variables. */
export function parseCalculation(text: string): Parsed<Expression> {
  return parsePasted(text, unwrapped(text).replace(/\n/g, ' '), CALCULATION);
}

/** The honest readings of an ambiguous text, each as text that reads one way only; none for any other text. */
export function readingsOf(text: string, options: ParseOptions = {}): readonly string[] {
  const parsed = parse(text, options);
  return !parsed.ok && parsed.fault.code === 'ambiguous' ? parsed.fault.readings : [];
}

/** A usual name, a letter before a bracket, or a sign beyond ASCII, which may stand for either. */
const MAY_NAME_FUNCTION = /[fgh]|[A-Za-z] *\(|[^ -~]/;

/** The letters that `parse` would take as functions, to carry them from one text to the next. */
export function functionsIn(text: string): string[] {
  const bare = unwrapped(text);
  const plain = plainCharacters(bare);
  return plain.includes('(') && MAY_NAME_FUNCTION.test(plain) ? functionsAmong(tokenize(bare, true)) : [];
}
