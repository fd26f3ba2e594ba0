import type { Expression } from '@algebra-photo-solver/notation';
import { after, before, type Amount, type Words } from '../../english/token';
import { clauseOf } from '../../grammar/clauses';
import type { Comparison } from '../../grammar/comparisons';
import { contentOf, namedIn, ownWords, stretchOf } from '../../grammar/nouns';
import { find, has, keyFor, without } from '../../grammar/pattern';
import { misread, need } from '../../misread';
import type { Model } from '../../model';
import { minus } from '../../trees';

export const COLUMNS = ['speed', 'time', 'distance'] as const;
export type Column = (typeof COLUMNS)[number];

const FLOWS = [
  '( downstream / down the? river|stream / with the|a #? current|wind|stream / tail wind )',
  '( upstream / up the? river|stream / against / head wind )',
];
export const AHEAD = '( in advance / head start / earlier|before )';
const BACK = 'return|returning|back|home';
export const STILL =
  '( still|calm water|air|sidewalk|lake / relative / no wind|current / without a|the|any? wind|current )';
export const SAME_TIME = 'in the same ( amount|length of )? time';
/** How the two rows of the table are tied together. */
const PLOTS = {
  current: `( ${STILL} / current|wind )`,
  chase:
    '( catch|overtake|alongside / head start / later _* pass the / same direction _* later / later _* same direction|time )',

  apart:
    '( opposite direction|end / #length apart / toward|towards each|one / meet / pass each / east|west _* east|west / north|south _* north|south )',
  sameTime: SAME_TIME,
  return:
    '( return / uphill _* downhill|down / downhill _* uphill / back ADP|ADV|.|NOUN? $ / VERB back / back home|down|to / round trip / and|VERB home at / the trip|way|journey|drive home take / same route|road / there . / drive _* train )',
};
const TOTAL = '( total|entire|altogether|combined|whole / round trip / in all )';
const PLAIN =
  'speed|rate|average|travel|go|constant|steady|take|leave|trip|hour|time|mile|distance|direction|part|way';

/** The numbers of a story about two journeys, each in its row and column. */
export class Journeys {
  readonly plot: keyof typeof PLOTS | 'legs';
  readonly given: Record<Column, (Expression | undefined)[]> = { speed: [], time: [], distance: [] };
  readonly totals = new Map<Column, Amount>();
  /** The speed in still water and that of the current. */
  readonly flow: (Expression | undefined)[] = [];
  /** The words that tell the rows apart. */
  readonly names: readonly Words[];
  /** How much later one sets out. */
  readonly delay: Amount | undefined;
  readonly amounts: readonly Amount[];

  constructor(
    private readonly model: Model,
    comparison: Comparison | undefined,
  ) {
    const { words } = model.story;
    this.plot =
      keyFor(words, PLOTS) ??
      (FLOWS.every((flow) => has(words, flow)) ? (comparison ? 'return' : 'current') : 'legs');
    need(
      (this.plot !== 'legs' || !has(words, 'same direction')) &&
        !has(
          words,
          '( different|another|other road|route|way|path / round trip of #length / #length round trip )',
        ),
    );
    if (
      this.plot === 'return' &&
      !comparison &&
      FLOWS.some((flow) => has(words, flow)) &&
      !model.openAmounts().some(({ per }) => per)
    )
      this.plot = 'current';
    // "Left at 9:00 … until 10:30" is a time of 1.5 hours.
    const [start, ...stops] = model.openAmounts('clock');
    stops.forEach((stop, place) =>
      need(stop.value.compare((stops[place - 1] ?? start ?? stop).value) > 0, [stop]),
    );
    const spans = stops.map((stop, place) => minus(stop.tree, (stops[place - 1] ?? start ?? stop).tree));
    this.spans = new Map(stops.map((stop, place) => [stop, spans[place] as Expression]));
    model.place(start ? [start] : []);
    // "How long did it go at 40 mph?" only names a row.
    const open = model.openAmounts();
    const isSaidAgain = (amount: Amount): boolean =>
      clauseOf(model.story, amount).isQuestion &&
      open.some(
        (other) =>
          other.start < amount.start &&
          other.per &&
          other.per === amount.per &&
          other.value.equals(amount.value),
      );
    model.place(open.filter(isSaidAgain));
    this.amounts = model.openAmounts();
    this.delay = this.inColumn('time').find(
      (time) =>
        (this.plot === 'chase' && this.spans.has(time)) || has(after(words, time), `^ ( later / ${AHEAD} )`),
    );
    const twins = COLUMNS.map((column) => this.ownIn(column)).find(({ length }) => length === 2);
    const sides =
      twins?.map((amount) => this.saidOf(amount)) ??
      (comparison ? [[...comparison.left, ...comparison.inner], comparison.right] : []);
    const isTelling = (token: Words[number]): boolean =>
      contentOf([token]).length > 0 || (!token.value && has([token], 'one|other|another'));
    this.names = ownWords(sides.map((side) => without(side, PLAIN).filter(isTelling)));
    this.twins = twins;
  }

  private readonly spans: ReadonlyMap<Amount, Expression>;
  private readonly twins: readonly Amount[] | undefined;

  treeOf(amount: Amount): Expression {
    this.model.take(amount);
    return this.spans.get(amount) ?? amount.tree;
  }

  /** A bare number is a distance like the one before it: "200 miles with the current and 160 against it". */
  columnOf(amount: Amount): Column {
    const { dimension = has(after(this.model.story.words, amount), '^ with|against') ? 'length' : '' } =
      amount.unit ?? {};
    if (dimension === 'length') return amount.per ? 'speed' : 'distance';
    return /time|clock/.test(dimension) && !amount.per ? 'time' : misread([amount]);
  }

  inColumn(column: Column): Amount[] {
    return this.amounts.filter((amount) => amount !== this.delay && this.columnOf(amount) === column);
  }

  rowNamed(words: Words): number | undefined {
    const rows =
      this.plot === 'current'
        ? FLOWS.flatMap((flow, row) => (has(words, flow) ? [row] : []))
        : namedIn(words, this.names);
    const speeds = this.twins?.filter(({ per }) => per) ?? [];
    const bySpeed = speeds.findIndex((speed) =>
      words.some((token) => token !== speed && token.per && token.value?.equals(speed.value)),
    );
    if (bySpeed >= 0 && !speeds.some((speed) => words.includes(speed))) return bySpeed;
    if (this.plot === 'return' && rows.length !== 1 && has(words, BACK) && !has(words, 'and')) return 1;
    return rows.length === 1 ? rows[0] : undefined;
  }

  private around(amount: Amount): Words {
    return stretchOf(this.model.story, amount, this.inColumn(this.columnOf(amount)));
  }

  private saidOf(amount: Amount): Words {
    const { words, subject } = clauseOf(this.model.story, amount);
    const isAlone = this.around(amount).length === words.length;
    return isAlone ? [...subject, ...words] : this.around(amount);
  }

  private isTotal(amount: Amount, column: Column): boolean {
    if (
      column === 'speed' ||
      (this.plot === 'apart' ? column === 'time' : this.plot !== 'legs' && column === 'distance')
    )
      return false;
    if (has(this.around(amount), TOTAL)) return true;
    const isLone = this.inColumn(column).length === 1;
    return (
      isLone &&
      (/legs|apart/.test(this.plot) ||
        (this.plot === 'current' &&
          !has(this.model.story.words, SAME_TIME) &&
          has(this.model.story.words, BACK) &&
          this.inColumn('distance').length === 1) ||
        (this.plot === 'return' && (this.inColumn('speed').length === 2 || has(this.saidOf(amount), 'back'))))
    );
  }

  private ownIn(column: Column): Amount[] {
    return this.inColumn(column).filter(
      (amount) => !this.isTotal(amount, column) && this.flowPart(amount) === undefined,
    );
  }

  private flowPart(amount: Amount): number | undefined {
    if (this.plot !== 'current' || !amount.per) return undefined;
    if (
      has(after(this.model.story.words, amount), '^ _? wind|current') ||
      has(
        before(clauseOf(this.model.story, amount).words, amount),
        '( current|wind|stream ( in a|the NOUN )? be|of|flow|blow at? ) $',
      )
    )
      return 1;
    return has(this.around(amount), STILL) ? 0 : undefined;
  }

  /** Puts each number in its cell. Of two in a column, it is enough that one names its row. */
  fill(): void {
    const { story } = this.model;
    for (const column of COLUMNS) {
      const own = this.ownIn(column);
      for (const amount of this.inColumn(column).filter((each) => !own.includes(each))) {
        const part = this.flowPart(amount);
        if (part === undefined) this.totals.set(column, this.totals.has(column) ? misread([amount]) : amount);
        else this.flow[part] = this.treeOf(amount);
      }
      const isSameTime = this.plot === 'apart' || (this.plot === 'current' && has(story.words, SAME_TIME));
      const isCommon =
        own.length === 1 &&
        (column === 'time' ? isSameTime : column === 'distance' && /return|current|chase/.test(this.plot));
      const places = (amount: Amount): Words[] => [
        this.around(amount),
        this.saidOf(amount),
        clauseOf(story, amount).sentence,
      ];
      // The nearest words that tell the two apart decide, or else the order in which the two flows are named.
      const byLevel = [0, 1, 2].map((level) =>
        own.map((amount) => this.rowNamed(places(amount)[level] ?? [])),
      );
      const starts = FLOWS.map((flow) => find(story.words, flow)?.[0]?.start ?? NaN);
      const byFlow =
        this.plot === 'current' && own.length === 2 && !starts.includes(NaN)
          ? [Number((starts[0] ?? 0) > (starts[1] ?? 0))]
          : [];
      const isTelling = ([first, second]: readonly (number | undefined)[]): boolean => first !== second;
      const isRunOn =
        own.length === 2 && clauseOf(story, own[0] as Amount) === clauseOf(story, own[1] as Amount);
      const rows = (isRunOn && byFlow.length > 0 ? byFlow : byLevel.find(isTelling)) ?? byFlow;
      const isInOrder =
        (own[0] === this.twins?.[0] && this.plot !== 'current') ||
        (this.twins === undefined && this.plot === 'apart' && !rows.some((row) => row !== undefined));
      need(
        own.length <= 2 &&
          (isCommon || isInOrder || own.length === 0 || rows.some((row) => row !== undefined)) &&
          (isInOrder || own.length < 2 || rows[0] !== rows[1]),
        own,
      );
      own.forEach((amount, place) => {
        const row = isInOrder ? place : (rows[place] ?? 1 - (rows[1 - place] ?? 1));
        for (const each of isCommon ? [0, 1] : [row]) this.given[column][each] = this.treeOf(amount);
      });
    }
  }
}
