import type { Step } from '@algebra-photo-solver/algebra/toolkit';
import { keyOf } from './grammar/nouns';
import { type Expression, type Relation, relation, variable } from '@algebra-photo-solver/notation';
import { type Amount, amountsIn, isAmount, isIn, type Token, type Words } from './english/token';
import type { Unit } from './english/units';
import { IDLE_VERBS, WEIGHTY } from './english/vocabulary';
import type { Clause, Story } from './grammar/clauses';
import { findAll, has } from './grammar/pattern';
import { misread, unplaced } from './misread';

/** Which values make sense in the story. */
export type Range = 'any' | 'integer' | 'even' | 'odd' | 'digit' | 'positive' | 'amount' | 'count';

export interface Unknown {
  readonly range: Range;
  /** The letters that it would like, best first. */
  readonly letters: string;
}

export interface Fact {
  readonly relation: Relation;
  /** The words that say so, or a formula or reason as a sentence with no full stop. */
  readonly source: Words | string;
}

export interface Asked {
  readonly tree: Expression;
  /** Fits "… is 5". */
  readonly label: string;
  /** A unit of measure, or the singular and plural of a thing. */
  readonly unit?: Unit | { readonly one: string; readonly many: string };
  readonly per?: Unit;
  /** The decimal places of an estimate, such as a population, where no rounding is asked for. */
  readonly places?: number;
  /** Whole boxes: enough of them, or only the full ones. */
  readonly whole?: 'up' | 'down';
}

const PAIR =
  '( two|2 ADJ|NOUN* type|kind|variety|grade|account|investment|fund|loan|solution|alloy|venture|price|bond|coffee|company|plan|job|way|ingredient|option|order|purchase / the two|2 / between two|2 of / two|2 of the angle|side )';

/** Weighty words where they have another sense. */
const HARMLESS =
  '( first|second half / NOUN !cubes|!squares / in case _* / trick or / no tie|draw / ^ they be either NOUN|ADJ+ or /  more|less traffic / without VERB $ )';

/** A story as unknowns, facts about them, and what is asked. An unknown's name is its label: "the width". */
export class Model {
  readonly unknowns = new Map<string, Unknown>();
  readonly facts: Fact[] = [];
  /** What a solution must also satisfy, such as that the larger number is the larger. */
  readonly conditions: Relation[] = [];
  readonly asked: Asked[] = [];
  /** The answer's sentence, where it is more than the values that were asked. */
  conclusion: ((values: readonly Expression[]) => string) | null = null;
  /** The steps of a topic that worked out what is asked. */
  readonly working: Step[] = [];
  /** The heads, then the rows, of the table that a book would draw. */
  table: readonly (readonly (Expression | string)[])[] = [];
  /** Names all that is asked at once, where order does not matter: "the numbers". */
  together: string | null = null;
  /** Whether each reading that works gives an answer of its own, as with "one number" and "the larger". */
  hasCases = false;

  /** Whether hours and days may both appear, as they do in "2 hours a day". */
  mixesTimes = false;
  /** Whether the last fact is itself the answer, as in "write an equation for the cost". */
  asksEquation = false;
  readonly amounts = new Set<Amount>();
  private readonly placed = new Set<Token>();
  private readonly spare = new Set<Token>();

  constructor(
    readonly story: Story,
    public title: string,
    /** Whether the answer can be said by turning the question round. A plain question holds no number. */
    public echoes: 'always' | 'never' | 'ifPlain' = 'always',
  ) {}

  unknown(label: string, range: Range, letters = ''): Expression {
    if (!this.unknowns.has(label)) this.unknowns.set(label, { range, letters });
    return variable(label);
  }

  equate(left: Expression, right: Expression, source: Fact['source']): void {
    this.facts.push({ relation: relation(left, '=', right), source });
  }

  /** Asks for an amount that one formula gives. */
  answer(
    asked: Omit<Asked, 'tree'>,
    formula: Expression,
    reason: string,
    letters = '',
    range: Range = 'positive',
  ): this {
    const tree = this.unknown(asked.label, range, letters);
    this.equate(tree, formula, reason);
    this.asked.push({ ...asked, tree });
    return this;
  }

  /** The number, which now has its place. */
  take(amount: Amount): Expression {
    this.placed.add(amount);
    this.amounts.add(amount);
    return amount.tree;
  }

  place(words: Words): void {
    for (const token of words) {
      if (isAmount(token)) this.take(token);
      else this.placed.add(token);
    }
  }

  /** Gives a place to each sentence that holds a number, a question or the cue, for a scene that has judged them whole. */
  placeSentences(cue: string): void {
    const { sentences, questions } = this.story;
    for (const sentence of sentences)
      if (has(sentence, `( # / ${cue} )`) || questions.some((question) => question.sentence === sentence))
        this.place(sentence);
  }

  /** Gives a place to each run of words that fits, and says whether there was one. */
  accept(pattern: string, words = this.story.words): boolean {
    const found = findAll(words, pattern).flat();
    this.place(found);
    return found.length > 0;
  }

  /** Words that were understood, and have no bearing on the question. */
  setAside(words: Words): void {
    for (const token of words) this.spare.add(token);
  }

  isPlaced(token: Token): boolean {
    return this.placed.has(token);
  }

  /** The numbers that still need a place, once dates and the "two" of "two kinds" have theirs. */
  openAmounts(dimension?: Unit['dimension']): Amount[] {
    const { words } = this.story;
    this.place(
      findAll(words, PAIR)
        .filter((pair) => pair.every(({ unit }) => !unit))
        .flat(),
    );
    this.place(
      findAll(words, 'child|kid|senior under|over the? age? of? #')
        .filter((limit) => !limit.at(-1)?.unit)
        .flat(),
    );
    const dates = findAll(words, '( in|during|since|year / class of ) #').filter(
      (date) => /^(19|20)\d\d$/.test(date.at(-1)?.word ?? '') && !date.at(-1)?.unit,
    );
    this.place(dates.flat());
    return amountsIn(words, dimension).filter((amount) => !this.placed.has(amount));
  }

  /** Whether a clause with no number only sets the scene, or tells of an act that the story counts elsewhere. */
  private isIdle({ verb, words, sentence }: Clause): boolean {
    if (
      !verb ||
      isIn(IDLE_VERBS, verb) ||
      has(words, '( want|wish|decide|plan to / ^ assuming / explanation|algebraic|appreciate )')
    )
      return true;
    const isCounted = this.story.clauses.some(
      (other) =>
        (other.isQuestion || other.words.some(isAmount)) &&
        other.words.some((token) => keyOf(token) === keyOf(verb)),
    );
    return (
      isCounted &&
      sentence.some(isAmount) &&
      has(words, '^ ,? after|because|since|when|while|if') &&
      !has(words, 'some|several|others|all|also|again|another|a|an')
    );
  }

  /** The clauses that were passed over. Gives up if a number or a weighty word has no place. */
  passedOver(): Clause[] {
    const { clauses, words } = this.story;
    const units = [...this.amounts].flatMap(({ unit, per }) => [unit, per].flatMap((each) => each ?? []));
    const clash = units.find((unit) =>
      units.some(({ dimension, family }) => dimension === unit.dimension && family !== unit.family),
    );
    if (clash && !(this.mixesTimes && clash.dimension === 'time')) misread();
    const told = new Set(clauses.flatMap((clause) => (clause.isQuestion ? [] : clause.words.map(keyOf))));
    const isNameless = clauses.every(({ isQuestion, subject }) => isQuestion || !has(subject, '^ NOUN $'));
    const isStranger = (token: Token): boolean =>
      !(isNameless && has(words, 'he|she')) &&
      token.isName === true &&
      !told.has(keyOf(token)) &&
      !this.placed.has(token);
    for (const { subject } of this.story.questions) if (subject.some(isStranger)) misread(subject);
    this.setAside(clauses.flatMap((clause) => findAll(clause.words, HARMLESS).flat()));
    const firstNumber = words.find(isAmount)?.start ?? 0;
    return clauses.filter((clause) => {
      const hasNumber = clause.words.some(isAmount);
      const isUsed =
        clause.isQuestion ||
        clause.words.some((token) => this.placed.has(token) && (!hasNumber || isAmount(token)));
      if (!isUsed && !hasNumber && (clause.words[0]?.start ?? 0) < firstNumber) return true;
      const isLoose = (token: Token): boolean => !this.placed.has(token) && !this.spare.has(token);
      if (
        clause.words.some(
          (token) =>
            isLoose(token) &&
            (isAmount(token) || (isIn(WEIGHTY, token) && token.word !== 'time' && !token.isName)),
        )
      )
        unplaced(clause.words);
      if (!isUsed && !this.isIdle(clause) && clause.words.every(isLoose)) unplaced(clause.words);
      return !isUsed;
    });
  }
}

/** Reads a story as one kind of problem: no model if it is not of that kind, and several if it reads in several ways. */
export type Scene = (story: Story) => Model | readonly Model[] | null;
