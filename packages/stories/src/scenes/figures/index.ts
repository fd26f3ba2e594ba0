import { substitute } from '@algebra-photo-solver/algebra/toolkit';
import type { Rule } from '../../grammar/phrases';
import { type Expression, type Relation, relation, variablesOf } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, isAmount, type Words } from '../../english/token';
import { sideOf, squared, unit } from '../../english/units';
import { type Clause, LINK, type Story } from '../../grammar/clauses';
import { type Names, Parser } from '../../grammar/parser';
import { withOthers } from '../../grammar/passage';
import { find, findAll, has, isAll, without } from '../../grammar/pattern';
import { inRatio, IS } from '../../grammar/statements';
import { misread, need, only } from '../../misread';
import { Model } from '../../model';
import { plus, times, ZERO } from '../../trees';
import { Cast, labelsFor, LARGE, SMALL } from '../cast';
import { type Shape, SHAPES } from './shapes';

const OWNER = '( of|in a|an|the|this|her|his|their? ( ADJ|NOUN|VERB )* NOUN|square )';
const SIZE_OF = 'the? measure|length|size of?';

/** A measure or some parts of the figure, where the text names them. */
interface Mention {
  readonly words: Words;
  readonly trees: readonly Expression[];
}

class Figure implements Names {
  readonly all: readonly Expression[];
  readonly cast: Cast;
  readonly noun: string;
  private readonly given = new Set<string>();

  constructor(
    private readonly model: Model,
    private readonly shape: Shape,
  ) {
    const { words } = model.story;
    this.noun = shape.cast?.noun ?? 'part';
    const labels = labelsFor(words, shape.cast?.count ?? 0, this.noun);
    this.all = labels.map((label) => model.unknown(label, 'positive', this.noun === 'angle' ? '' : 'abc'));
    // "One piece is longer than the other", but "one side is twice the shortest".
    const isFirstLarger =
      has(words, `one ${this.noun}`) && !has(words, `one ${this.noun} _ _? _? shorter|smaller|less`);
    const [first, second, ...rest] = this.all;
    this.cast = new Cast(
      this.all,
      isFirstLarger && first && second ? [second, first, ...rest] : this.all,
      this.noun,
    );
  }

  /** By its name, or a part by its place. */
  measure = (name: string): Expression => {
    const letter = /area|perimeter|^length/.test(name) ? name[0]?.toUpperCase() : name[0];
    return this.all[Number(name)] ?? this.model.unknown(`the ${name}`, 'positive', letter);
  };

  named(words: Words): readonly Expression[] | null {
    const own = without(words, `( ^ the|its|a|an ( NOUN+ 's )? / ${OWNER} $ )`);
    const [name] = Object.entries(this.shape.measures).find(([, pattern]) => isAll(own, pattern)) ?? [];
    if (name) return [this.measure(name)];
    if (
      isAll(words, `( each|both|the dimension / the length and the? width ${OWNER}? )`) &&
      this.shape.measures.width
    )
      return ['length', 'width'].map(this.measure);
    if (isAll(words, 'each side') && this.shape.measures.side) return [this.measure('side')];
    if (isAll(words, 'its|the supplement|complement')) return this.all.slice(1);
    const part = without(
      words,
      `( ^ ${SIZE_OF} / of a|an|the ADJ|NOUN* triangle $ / supplementary|complementary )`,
    );
    return part.length > 0 && this.all.length > 0 ? this.cast.named(part) : null;
  }

  /** "The length of the third side" names a side, and no length. */
  mentionsIn(words: Words): Mention[] {
    const { all, noun } = this;
    const parts =
      all.length > 0
        ? findAll(
            without(words, 'piece of NOUN'),
            `( the|a|an|its|each|both|all|one|other|NUM|ADJ|of )* ${noun}`,
          )
        : [];
    const picked = parts.map((found) => {
      const plain = without(
        found.filter((token) => !token.unit),
        '( small|acute|supplementary|complementary / ^ of )',
      );
      const size = amountsIn(plain)[0]?.value.toNumber() ?? (has(found, 'each') ? all.length : 0);
      const last = has(plain, 'third') && all.length === 2 ? all.slice(1) : all.slice(0, size);
      this.model.place(amountsIn(plain));
      return { words: found, trees: this.cast.named(plain) ?? last };
    });
    const sizes = findAll(
      words,
      'length of ( the|a|each|of|other|shortest|NUM )* side|base|hypotenuse|leg',
    ).map((found) => found[0]);
    const rest = words.filter((token) => !parts.flat().includes(token) && !sizes.includes(token));
    const measures = Object.entries(this.shape.measures).flatMap(([name, pattern]) =>
      findAll(rest, pattern).map((found) => ({ words: found, trees: [this.measure(name)] })),
    );
    const others = findAll(words, 'supplement|complement').map((found) => ({
      words: found,
      trees: all.slice(1),
    }));
    return [...measures, ...picked, ...others].sort(
      (a, b) => (a.words[0]?.start ?? 0) - (b.words[0]?.start ?? 0),
    );
  }

  /** The tree, with "the other" settled; none if it has its number already. */
  open = (tree: Expression): Expression[] => {
    const settled = withOthers(
      tree,
      this.all,
      this.model.facts.map((fact) => fact.relation),
    );
    return this.given.has(String(variablesOf(settled))) ? [] : [settled];
  };

  /** "10 feet long" names its measure after the number; otherwise it is the nearest before that has no number yet. */
  assign(amount: Amount, { words, sentence }: Clause): void {
    const mentions = this.mentionsIn(sentence).filter(({ trees }) => trees.flatMap(this.open).length > 0);
    const next = without(after(words, amount), '^ ( piece of / of )');
    const following = mentions.find(
      (mention) => mention.words.includes(amount) || (mention.words[0] === next[0] && !isAmount(next[1])),
    );
    const earlier = mentions.findLast((mention) => (mention.words[0]?.start ?? 0) < amount.start);
    const isSide = find(words, '# by #')?.includes(amount) && this.shape.measures.width;
    const names =
      amount.unit?.dimension === 'area' && !has(words, 'perimeter')
        ? ['area']
        : isSide
          ? ['length', 'width']
          : undefined;
    const [tree = misread(words)] = (names?.map(this.measure) ?? (following ?? earlier)?.trees ?? []).flatMap(
      this.open,
    );
    const name = String(variablesOf(tree));
    need(!amount.unit || (name === 'the area') === (amount.unit.dimension === 'area'), words);
    this.given.add(name);
    this.model.equate(tree, this.model.take(amount), words);
  }

  /** "It is 4 feet longer than it is wide" and "twice as long as it is wide". */
  private lengthAgainstWidth(words: Words): Relation[] | null {
    const [amount, extra] = amountsIn(words);
    if (!amount || extra || !has(words, '# ( longer than / times as long as ) ( it be )? wide $'))
      return null;
    const width = this.measure('width');
    return [
      relation(
        this.measure('length'),
        '=',
        has(words, 'times') ? times(amount.tree, width) : plus(width, amount.tree),
      ),
    ];
  }

  /** "If each side is increased by 2, the area is increased by 60": the formula holds for the changed figure too. */
  readChange(sentence: Words): void {
    const rules = ['area', 'perimeter'].flatMap((name): Rule<Relation>[] => {
      const old = this.shape.formulas[name]?.[1];
      const making =
        (isOfOld: boolean) =>
        (...values: Expression[]): Relation | null => {
          const before = old?.(this.measure)[1] ?? ZERO;
          const changes = values.slice(0, -1).map((change) => [String(variablesOf(change)), change] as const);
          const result = isOfOld
            ? substitute(values.at(-1) as Expression, { it: before })
            : (values.at(-1) as Expression);
          return old ? relation(substitute(before, Object.fromEntries(changes)), '=', result) : null;
        };
      const opening = `if|when? ( <altered> / <worked> ( ,? and <worked> )? ) ,? then? the|its new|resulting? ${name} ( of the new|resulting NOUN )?`;
      return [
        [`${opening} ${IS} #`, making(false)],
        [`${opening} will|would? be? <change>`, making(true)],
      ];
    });
    const [read, rival] = new Parser(sentence, this)
      .apply(rules, 0)
      .filter(({ end }) => end === sentence.length);
    this.model.facts.push({ relation: only(read && !rival ? read.value : [], sentence), source: sentence });
    this.model.place(sentence);
  }

  read(clause: Clause): void {
    const { model, all, noun } = this;
    const words = without(clause.words, `( ${LINK} that? / , $ )`);
    const ratio = find(words, 'in the? ratio of? # ( to|: # )+') ?? [];
    const areEqual = has(words, `^ two|2 ${noun}s _* be ( equal / the same size|length? ) $`);

    const stated = clause.isQuestion
      ? null
      : (this.lengthAgainstWidth(words) ??
        new Parser(without(words, '( long $ / be designed to / ^ in a _ _? , )'), this).statement());
    const relations =
      stated ?? (areEqual ? [relation(all[1] as Expression, '=', all[0] as Expression)] : null);
    const facts =
      relations ??
      (ratio.length > 0 ? inRatio(...all, ...amountsIn(ratio).map(({ tree }) => tree)) : []) ??
      misread(words);
    for (const fact of facts) model.facts.push({ relation: withOthers(fact, all, []), source: words });
    model.place(relations ? clause.words : ratio);
    model.accept(
      '( into two|2|three|3 / square|rectangular|rectangle|triangle|supplementary|complementary / each side / other two|2 sides )',
      words,
    );
    this.mentionsIn(clause.sentence);
    for (const amount of amountsIn(clause.words)) if (!model.isPlaced(amount)) this.assign(amount, clause);
  }

  askedIn({ words }: Clause): Expression[] {
    need(!has(words, 'many NOUN') || has(words, 'many @area|@length|@angle'), words);
    if (has(words, 'dimension') && !this.shape.cast)
      return (this.shape.measures.width ? ['length', 'width'] : ['side']).map(this.measure);
    if (has(words, '( find them / what be they )')) return [...this.all];
    if (has(words, '( many @area / much carpet )')) return [this.measure('area')];
    if (this.all.length > 0 || has(words, 'side')) this.model.accept(`each|${SMALL}|${LARGE}`, words);
    return this.mentionsIn(has(words, `${this.noun}|side`) ? without(words, 'long') : words).flatMap(
      ({ trees }) => trees,
    );
  }
}

/** Lengths, areas and angles, tied together by the formulas of one shape. */
export function figureProblem(story: Story): Model | null {
  const { words } = story;
  const shape = SHAPES.find(({ cue }) => has(words, cue));
  if (!shape || has(words, 'number|integer|squared')) return null;
  // Measures of two things, such as a pond and its deck, are more than one figure.
  const owners = findAll(words, `length|width|area|perimeter|height|base ${OWNER}`).flatMap((found) =>
    found.slice(-1),
  );
  const things = new Set(
    without(owners, 'side|leg|piece|hypotenuse|base|length|width').map(({ lemma }) => lemma),
  );
  const isTold = (thing: string): boolean =>
    story.questions.length === story.clauses.length ||
    story.clauses.some((clause) => !clause.isQuestion && has(clause.words, thing));
  need(
    (things.size <= 1 || has(words, 'shape of')) &&
      !has(
        words,
        'rectangles|triangles|circles|against|along|semicircle|semicircular|semi-circle|sector|!walls|surface|sphere|cylinder|cone',
      ),
  );
  need(!has(words, 'circle') || !has(words, 'a|the square|rectangle|triangle'));
  need([...things].every((thing) => isTold(thing) || !has(words, 'rectangular|triangular|circular')));

  const model = new Model(story, shape.title, 'ifPlain');
  const figure = new Figure(model, shape);
  const { all, noun } = figure;
  const changed = story.sentences.find((sentence) =>
    has(sentence, 'increase|decrease|double|doubled _* area|perimeter'),
  );
  for (const clause of story.clauses) if (clause.sentence !== changed) figure.read(clause);
  if (changed) figure.readChange(changed);
  const first = amountsIn(words).find((amount) => amount.unit && amount.unit.dimension !== 'angle')?.unit;
  need(!first || /length|area/.test(first.dimension));
  const length = first?.dimension === 'area' ? sideOf(first) : first;
  const asked = story.questions.flatMap((question) => figure.askedIn(question)).flatMap(figure.open);
  for (const label of new Set(asked.flatMap(variablesOf))) {
    const measure =
      noun === 'angle' ? unit('degree') : label === 'the area' && length ? squared(length) : length;
    model.asked.push({ tree: model.unknown(label, 'positive'), label, unit: measure });
  }
  const used = [...model.facts.map((fact) => fact.relation), ...asked].flatMap(variablesOf);
  for (const [name, [reason, formula]] of Object.entries(shape.formulas)) {
    if (name === 'always' || used.includes(`the ${name}`)) model.equate(...formula(figure.measure), reason);
  }
  if (all.length === 2 && has(words, `the ${SMALL}|${LARGE}`) && !has(words, 'small angle'))
    figure.cast.keepOrder(model);
  if (noun === 'side')
    model.conditions.push(
      ...all.map((side) => relation(side, '<', plus(...all.filter((other) => other !== side)))),
    );
  if (all.length > 1 && model.asked.length === all.length && asked.every((tree) => all.includes(tree)))
    model.together = `the ${noun}s`;
  return model;
}
