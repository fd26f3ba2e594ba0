import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { plus, stated, times, type Model, type Quantity } from '../model';
import { misread, need, Story, valueOf, type Mention } from '../reading/story';
import { keysOf, rootOf, stem, unitsAskedIn } from '../reading/vocabulary';

const ACTIVITIES = ['walking', 'running', 'jogging', 'biking', 'cycling', 'riding', 'driving', 'swimming'];

const SIXTY = Rational.of(60);
const COMPARATIVE = /^ (?:(faster|more|greater)|slower|less)\b/;

/** "Ethan's speed is 6 mph faster than Leo's." */
export interface SpeedGap {
  readonly size: Mention;
  /** The words that tell of each mover. */
  readonly faster: string;
  readonly slower: string;
}

/** "She left at 10:00 and rode until 11:15" as "she left and rode for 75 minutes". */
function withElapsedTimes(text: string): string {
  let previous: number | null = null;
  return text.replace(
    / (at|from|until|to|by) (?:(\d{1,2}):([0-5]\d)(?: ?[ap]m\b)?|(\d{1,2}) ?[ap]m\b|(noon))/gi,
    (_, word: string, hour?: string, minute?: string, wholeHour?: string, _noon?: string, at?: number) => {
      const now = (Number(hour ?? wholeHour ?? 12) % 12) * 60 + Number(minute ?? 0);
      const before = previous;
      previous = now;
      if (before === null) return /^(?:at|from)$/i.test(word) ? '' : misread();
      // A second "at" may be another mover's start, and with both marked a span could pass 12 hours.
      need(
        /^(?:until|to)$/.test(word) || /\b(?:arriv\w+|met|meet|reach\w+)\b[^.,]*$/.test(text.slice(0, at)),
      );
      need(!/am\b/i.test(text) || !/pm\b/i.test(text) || now < before);
      return ` for ${(now - before + 720) % 720} minutes`;
    },
  );
}

function inHours(mention: Mention): Mention {
  if (mention.unit !== 'minutes') return mention;
  const value = mention.value.divide(SIXTY);
  return { ...mention, value, digits: value.toDecimalText() ?? value.toString(), unit: 'hours' };
}

function speedGapIn(story: Story): SpeedGap | null {
  const [size, another] = story.take(
    ({ unit, after }) =>
      (/^(?:mph|km\/h|)$/.test(unit) && COMPARATIVE.test(after)) ||
      (unit === '' && /^ times (?:as fast|the (?:speed|rate)|[a-z' ]*\b(?:speed|rate)\b)/.test(after)),
  );
  if (size === undefined) return null;
  need(
    another === undefined &&
      !/\b(?:than|times) $/.test(size.after) &&
      (size.unit !== '' || /\b(?:speed|rate|fast|faster|slower)\b/.test(size.clause.text)),
  );
  const [, more] = COMPARATIVE.exec(size.after) ?? [];
  const isAbove = size.after.startsWith(' times') ? size.value.compare(Rational.ONE) > 0 : more !== undefined;
  // In "she drove 10 mph faster on the way home than …" the words before "than" are still about the subject.
  const [, middle = '', other = ''] =
    /^ \w+(?: as fast)?(.*?)(?: than | as | (?=the (?:speed|rate)))(.*)$/.exec(size.after) ??
    /^ \w+()(.*)$/.exec(size.after) ??
    [];
  const isOpen = !/ than | as |^ times/.test(size.after);
  const [subject, object] = isOpen
    ? [`${size.before} ${other}`, '']
    : [`${size.before.split(/,| and /).pop()} ${middle}`, other];
  return isAbove ? { size, faster: subject, slower: object } : { size, faster: object, slower: subject };
}

/** The distances, times and speeds of a motion story, in units that agree. */
export class Trip {
  readonly story: Story;
  readonly gap: SpeedGap | null;
  readonly distances: readonly Mention[];
  readonly speeds: readonly Mention[];
  /** In hours. */
  readonly times: readonly Mention[];
  readonly speedUnit: string;
  readonly distanceUnit: string;

  constructor(text: string) {
    const story = new Story(
      withElapsedTimes(text)
        .replace(
          /(\d+) hours?,? (?:and )?(\d+) minutes/g,
          (_, hours: string, minutes: string) =>
            `${valueOf(hours).multiply(SIXTY).add(valueOf(minutes))} minutes`,
        )
        .replace(/\ban hour\b/gi, '1 hour')
        .replace(/\b(?:left|leaves?|leaving)\b(?= \w)/g, 'departs')
        .replace(/\b(\d+\/\d+) (?:of )?1 hour/, '$1 hours'),
    );
    this.story = story;
    const units = new Set(story.numbers().map(({ unit }) => unit));
    const isMetric = units.has('km/h') || units.has('kilometers');
    [this.speedUnit, this.distanceUnit] = isMetric ? ['km/h', 'kilometers'] : ['mph', 'miles'];
    need(units.has(this.speedUnit) || units.has(this.distanceUnit));
    need(
      unitsAskedIn(story.question).every((unit) =>
        ['hours', 'minutes', this.speedUnit, this.distanceUnit].includes(unit),
      ),
    );
    this.gap = speedGapIn(story);
    need(this.gap === null || this.gap.size.unit === '' || this.gap.size.unit === this.speedUnit);
    this.distances = story.take(({ unit }) => unit === this.distanceUnit);
    this.speeds = story.take(({ unit }) => unit === this.speedUnit);
    this.times = story.take(({ unit }) => unit === 'hours' || unit === 'minutes').map(inHours);
    story.takeHeadcount(2);
  }

  /** How many distances, times and speeds are given, then "+" if two speeds are compared: "1 2 0 +". */
  get shape(): string {
    return `${this.distances.length} ${this.times.length} ${this.speeds.length}${this.gap ? ' +' : ''}`;
  }

  asksFor(what: 'speed' | 'time' | 'distance'): boolean {
    const patterns = {
      speed: /\bhow fast\b|\b(?:find|what|determine)\b[a-z' ]*\b(?:speed|rate)s?\b(?! of \d)/,
      time: /\bhow (?:long|many (?:hours|minutes)|much time)\b/,
      distance: /\bhow (?:far|much distance|many (?:miles|kilomet))|\b(?:find|what)\b[a-z ]* distance\b/,
    };
    return patterns[what].test(this.story.question);
  }

  asksOnlyFor(what: 'speed' | 'time' | 'distance'): boolean {
    return (['speed', 'time', 'distance'] as const).every((each) => this.asksFor(each) === (each === what));
  }

  /** The two speeds that the story compares, slower first, with that fact added. */
  comparedSpeeds(model: Model): readonly [Quantity, Quantity] {
    const { size, faster, slower } = this.gap ?? misread();
    const label = (adjective: string, words: string): string => {
      const names = this.distinct(words, words === faster ? slower : faster);
      const written =
        this.story.text.match(/[A-Za-z]+/g)?.filter((word) => names.includes(keysOf(word)[0] ?? '')) ?? [];
      const name = names.map((each) => written.filter((word) => keysOf(word)[0] === each).pop()).join(' ');
      const activity = ACTIVITIES.find((each) => rootOf(each) === rootOf(stem(name)));
      if (activity !== undefined)
        return activity === 'riding' ? `the ${adjective} speed` : `the ${activity} speed`;
      const [person, another] = name.match(/\b[A-Z][a-z]+/g) ?? [];
      if (person !== undefined && another === undefined) return `${person}'s speed`;
      return /^[a-z]+(?:[^s]|ss)$/.test(name)
        ? `the ${name} speed`
        : `the ${adjective} speed${name && ` (${name})`}`;
    };
    const slow = model.quantity('r', label('slower', slower), this.speedUnit, 'positive');
    const fast = model.quantity('s', label('faster', faster), this.speedUnit, 'positive');
    const isTimes = size.after.startsWith(' times');
    const isAbove = !isTimes || size.value.compare(Rational.ONE) > 0;
    const scaled = (tree: Expression): Expression =>
      isTimes ? times(stated(size), tree) : plus(tree, stated(size));
    const reason = isTimes
      ? `One speed is ${size.digits} times the other`
      : `One speed is ${size.digits} ${this.speedUnit} more than the other`;
    model.fact(isAbove ? fast.tree : slow.tree, scaled(isAbove ? slow.tree : fast.tree), reason);
    return [slow, fast];
  }

  /** Two numbers in the order of their movers, slower first, by the words that each shares with the comparison. */
  bySpeed(mentions: readonly Mention[], wordsOf: (mention: Mention) => string): readonly [Mention, Mention] {
    const { faster, slower } = this.gap ?? misread();
    const [first = misread(), second = misread()] = mentions;
    const leaning = (mention: Mention): number => {
      const keys = keysOf(wordsOf(mention)).map(rootOf);
      const shares = (names: readonly string[]): number =>
        Number(names.some((name) => keys.includes(rootOf(name))));
      return shares(this.distinct(faster, slower)) - shares(this.distinct(slower, faster));
    };
    const [a, b] = [leaning(first), leaning(second)];
    need(a !== b && a * b <= 0);
    return a < b ? [first, second] : [second, first];
  }

  private distinct(words: string, others: string): string[] {
    const common = [
      ...keysOf(others),
      'speed',
      'rate',
      'average',
      'travel',
      'traveled',
      'drive',
      'drove',
      'go',
      'goe',
      'one',
      'other',
      'way',
    ];
    return keysOf(words).filter((key) => !common.includes(key));
  }
}
