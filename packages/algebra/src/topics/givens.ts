import {
  type Expression,
  functionsOf,
  isExpression,
  number,
  print,
  relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import {
  type Conditions,
  isOfSort,
  mustBeUsed,
  type Phrase,
  type Question,
  type Sort,
  type Term,
} from '@algebra-photo-solver/questions';

/**
 * A question's givens, as one topic reads them. It notes what is taken, since a question with a given or a fact
 * that nothing took is not the question that was answered.
 */
export class Givens {
  readonly taken = new Set<Statement | Phrase>();

  /** Looking at `question` itself takes nothing. */
  constructor(readonly question: Question) {}

  get conditions(): Conditions {
    return this.question.conditions;
  }

  /** The next maths that stands by itself and is of one of these sorts. */
  take(...sorts: readonly Sort[]): Statement | null {
    return this.first(this.question.givens, (given) => isOfSort(given, ...sorts));
  }

  takeAll(...sorts: readonly Sort[]): Statement[] {
    return this.takeWhere((given) => isOfSort(given, ...sorts));
  }

  takeWhere(fits: (given: Statement) => boolean): Statement[] {
    return this.all(this.question.givens, fits);
  }

  /** Plain values, whether they are one list or stand apart: "9, 15" and "9 and 15". */
  takeValues(): Statement[] {
    return this.takeAll('list', 'number', 'letter', 'expression').flatMap((given) =>
      given.kind === 'list' && !given.continues ? given.items : [given],
    );
  }

  /** The one expression that stands by itself, or that "find" was followed by. */
  takeExpression(): Expression | null {
    const [tree, another] = [
      ...this.alsoAsks('value').flatMap(({ values }) => values),
      ...this.takeAll('number', 'expression'),
    ];
    return tree && !another && isExpression(tree) ? tree : null;
  }

  /** The next fact of one of these terms. */
  fact(...terms: readonly Term[]): Phrase | null {
    return this.first(this.question.facts, ({ term }) => terms.includes(term));
  }

  facts(...terms: readonly Term[]): Phrase[] {
    return this.all(this.question.facts, ({ term }) => terms.includes(term));
  }

  /** Takes every mention of these terms. */
  has(...terms: readonly Term[]): boolean {
    return this.facts(...terms).length > 0;
  }

  /** Other things asked that this exercise answers too, so that they get no part of their own. */
  alsoAsks(...terms: readonly Term[]): Phrase[] {
    return this.all(this.question.asks, ({ term }) => terms.includes(term));
  }

  /** The 3 of "m = 3" or "when a_1 = 3", by its left side as it prints. */
  assigned(name: string): Expression | null {
    const gives = (tree: Statement | undefined): tree is Statement =>
      tree?.kind === 'relation' &&
      isOfSort(tree, 'assignment') &&
      print(tree.sides[0] as Expression) === name;
    const found =
      this.first(this.question.facts, ({ term, values }) => term === 'assigned' && gives(values[0]))
        ?.values[0] ?? this.first(this.question.givens, gives);
    return found?.kind === 'relation' ? (found.sides[1] ?? null) : null;
  }

  /** "x is negative" as x < 0. */
  signs(): Statement[] {
    return this.facts('sign').flatMap(({ values, said }) => {
      const sign = /non/i.test(said) ? '≥' : /negative/i.test(said) ? '<' : '>';
      return values.filter(isExpression).map((letter) => relation(letter, sign, number(0)));
    });
  }

  private first<Item extends Statement | Phrase>(
    items: readonly Item[],
    fits: (item: Item) => boolean,
  ): Item | null {
    const found = items.find((item) => !this.taken.has(item) && fits(item));
    if (found) this.taken.add(found);
    return found ?? null;
  }

  private all<Item extends Statement | Phrase>(
    items: readonly Item[],
    fits: (item: Item) => boolean,
  ): Item[] {
    const found = items.filter((item) => !this.taken.has(item) && fits(item));
    for (const item of found) this.taken.add(item);
    return found;
  }
}

/** What no topic took, as it was written. One heading often defines more functions than an exercise needs. */
export function leftOver({ givens, facts }: Question, taken: ReadonlySet<Statement | Phrase>): string[] {
  if (facts.length === 0 && givens.every((given) => taken.has(given))) return [];
  const usesFunctions = givens.some((given) => taken.has(given) && isOfSort(given, 'definition'));
  // A function that is named twice is in an equation, or another is built from it.
  const named = givens.filter((given) => isOfSort(given, 'definition')).flatMap(functionsOf);
  const isSpare = (given: Statement): boolean =>
    usesFunctions &&
    isOfSort(given, 'definition') &&
    functionsOf(given).every((name) => named.indexOf(name) === named.lastIndexOf(name));
  return [
    ...givens.filter((given) => !taken.has(given) && !isSpare(given)).map((given) => print(given)),
    ...facts.filter((fact) => !taken.has(fact) && mustBeUsed(fact.term)).map(({ said }) => said),
  ];
}
