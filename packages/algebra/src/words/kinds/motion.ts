import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { minus, Model, plus, stated, times, type Quantity } from '../model';
import { misread, need, only, type Mention } from '../reading/story';
import { keysOf } from '../reading/vocabulary';
import { Trip } from './trip';

/** One way that a motion story can go. It fills the model and gives the relation words that it accounts for. */
type Plot = (trip: Trip, model: Model) => string;

const AGAINST = /\b(?:upstream|up (?:the|a) river|headwind|against|into (?:the|a))\b/;
const ALONG = /\b(?:downstream|down (?:the|a) river|tailwind|with (?:the|a|an|that)\b(?![a-z ]*headwind))/;
const SAME_TIME =
  /\b(?:same (?:amount of |length of )?time (?:that|as|it)|in the same (?:amount of |length of )?time|in the time (?:that|it))\b/;
const DISTANCE_RULE = 'Distance is speed times time';
const TIME_RULE = 'Time is distance divided by speed';

function ascending(mentions: readonly Mention[]): readonly [Mention, Mention] {
  const [low = misread(), high = misread()] = [...mentions].sort((a, b) => a.value.compare(b.value));
  return [low, high];
}

function areOpposed({ story }: Trip): boolean {
  const headings = new Set(
    story.text
      .toLowerCase()
      .match(
        /\b(?:north|south|east|west)(?:east|west)?(?=bound|ward|\b)(?! [a-z]*(?:high|dakota|carolina))/g,
      ),
  );
  const isAxis =
    headings.size === 2 &&
    (['north', 'south'].every((way) => headings.has(way)) ||
      ['east', 'west'].every((way) => headings.has(way)));
  if (
    story.says(/\bsame direction|\bcatch|\bovertake|\bright angle|\bperpendicular/) ||
    (headings.size >= 2 && !isAxis)
  )
    return false;
  return (
    isAxis ||
    story.says(/\bopposite (?:directions|ends)|\btowards? (?:each other|one another)|\b(?:meet|met|meets)\b/)
  );
}

/** A boat or plane with and against a current. Going with it is the faster way, which sorts the numbers. */
const withCurrent: Plot = (trip, model) => {
  const { story, distances, times: durations, speeds } = trip;
  const returns = distances.length === 1 && story.says(/\b(?:back|return\w*)\b/);
  need(
    story.says(AGAINST) && (story.says(ALONG) || returns) && trip.asksOnlyFor('speed') && trip.gap === null,
  );
  const flowName = story.says(/wind\b|\bjet stream\b/) ? 'wind' : 'current';
  const own = model.quantity(
    's',
    `the speed in still ${flowName === 'wind' ? 'air' : 'water'}`,
    trip.speedUnit,
    'positive',
  );
  const flow = model.quantity(flowName, `the speed of the ${flowName}`, trip.speedUnit, 'positive');
  const [along, against] = [plus(own.tree, flow.tree), minus(own.tree, flow.tree)];
  model.orderings.push([own.tree, flow.tree]);
  if (speeds.length === 0) {
    need(durations.length === 2 || (distances.length === 2 && story.says(/\bsame (?:amount of )?time\b/)));
    need(
      distances.length === 2 ||
        (distances.length === 1 && story.says(/\b(?:return|back|same (?:distance|trip))/)),
    );
    need(!story.says(/\b(?:total|round|longer|less|more)\b/));
    const legs = [0, 1].map((index) => ({
      distance: distances[index] ?? only(distances),
      time: durations[index] ?? only(durations),
    }));
    const [firstLeg] = legs;
    legs.sort((a, b) => b.distance.value.divide(b.time.value).compare(a.distance.value.divide(a.time.value)));
    need((legs[0] === firstLeg) === ALONG.test(story.text.slice(0, story.text.search(AGAINST))));
    legs.forEach(({ distance, time }, index) =>
      model.fact(
        times(stated(time), index === 0 ? along : against),
        stated(distance),
        `${DISTANCE_RULE}, and going ${index === 0 ? `with the ${flowName} adds` : `against the ${flowName} subtracts`} its speed`,
      ),
    );
  } else {
    const [speed = misread()] = speeds;
    need(speeds.every(({ value }) => value.equals(speed.value)));
    const isFlow =
      /^ (?:head|tail)?(?:wind|current)/.test(speed.after) ||
      /(?:wind|current)(?: speed)?(?: of the \w+)? (?:is|was|of|flows at|blows at|is blowing at) $/.test(
        speed.before,
      );
    need(isFlow || /\b(?:still|calm|no wind)\b/.test(speed.clause.text));
    model.fact(
      (isFlow ? flow : own).tree,
      stated(speed),
      `${(isFlow ? flow : own).label} is ${speed.digits}`,
    );
    if (trip.shape.startsWith('2 0') && story.says(SAME_TIME)) {
      const [short, long] = ascending(distances);
      model.fact(
        fraction(stated(long), along),
        fraction(stated(short), against),
        `${TIME_RULE}, and the two times are the same`,
      );
    } else if (
      trip.shape === '0 2 1' &&
      story.says(/\b(?:return|back|same distance)/) &&
      !story.says(/\b(?:total|round|longer|less|more)\b/)
    ) {
      const [short, long] = ascending(durations);
      model.fact(
        times(stated(short), along),
        times(stated(long), against),
        `${DISTANCE_RULE}, and the distance is the same each way`,
      );
    } else {
      need(
        trip.shape === '1 1 1' &&
          story.says(/\b(?:total|round trip|entire|whole)\b/) &&
          story.says(/\b(?:back|return\w*)\b/) &&
          /^ (?:up|down)/.test(only(distances).after),
      );
      const distance = stated(only(distances));
      model.fact(
        plus(fraction(distance, along), fraction(distance, against)),
        stated(only(durations)),
        `${TIME_RULE}, and the two times add up to the total`,
      );
    }
  }
  need(!AGAINST.test(story.question) && !ALONG.test(story.question));
  model.asked = [own, flow].filter(({ tree }) => !model.facts.some(({ left }) => left === tree));
  const asksFlow = /(?:wind|current|stream|river)\b/.test(
    story.question.replace(/\b(?:no|without(?: any| the)?) (?:wind|current)/, ''),
  );
  if (model.asked.length === 1) need(asksFlow === (model.asked[0] === flow));
  return 'return returns returned back only no without total round then';
};

function time(model: Model, trip: Trip, label = 'the time'): Quantity {
  return model.quantity(
    't',
    label,
    /\bminutes\b/.test(trip.story.question) ? 'hours as minutes' : 'hours',
    'positive',
  );
}

/** Two movers whose distances add up: they part, or they meet. */
const apartOrTogether: Plot = (trip, model) => {
  need(areOpposed(trip));
  const { story, distances, times: durations, speeds } = trip;
  const reason = `${DISTANCE_RULE}, and the two distances add up to the whole`;
  // Movers who start apart and do not meet, or who meet and go on, have a gap that is not accounted for.
  need(story.says(/\b(?:meet|met|meets|pass)\b/) || !story.says(/\btowards?\b|\bends\b/));
  const both = (duration: Expression): Expression =>
    plus(...speeds.map((speed) => times(stated(speed), duration)));
  if (trip.shape === '1 0 2' && trip.asksOnlyFor('time')) {
    need(/\b(?:apart|meet|between|pass)\b/.test(story.question));
    model.asked = [time(model, trip)];
    model.fact(both(only(model.asked).tree), stated(only(distances)), reason);
  } else if (
    trip.shape === '0 1 2' &&
    trip.asksOnlyFor('distance') &&
    /\bapart\b|\bbetween\b/.test(story.question)
  ) {
    need(!story.says(/\b(?:meet|met|meets)\b/) || !/\bwill\b/.test(story.question));
    model.asked = [model.quantity('d', 'the distance', trip.distanceUnit, 'positive')];
    model.fact(only(model.asked).tree, both(stated(only(durations))), reason);
  } else if (
    trip.shape === '1 1 1' &&
    trip.asksOnlyFor('speed') &&
    /\b(?:other|second)\b/.test(story.question)
  ) {
    model.asked = [model.quantity('r', 'the other speed', trip.speedUnit, 'positive')];
    const duration = stated(only(durations));
    model.fact(
      plus(both(duration), times(duration, only(model.asked).tree)),
      stated(only(distances)),
      reason,
    );
  } else {
    need((trip.shape === '1 1 0 +' || trip.shape === '1 2 0 +') && trip.asksOnlyFor('speed'));
    const [slow, fast] = trip.comparedSpeeds(model);
    const [slowTime, fastTime] =
      durations.length === 1
        ? [only(durations), only(durations)]
        : trip.bySpeed(durations, ({ before }) => before.split(/,| and | while /).pop() ?? '');
    model.fact(
      plus(times(stated(slowTime), slow.tree), times(stated(fastTime), fast.tree)),
      stated(only(distances)),
      reason,
    );
    model.asked = [slow, fast];
  }
  need(
    durations.every(
      ({ after, before }) =>
        !/^ (?:later|after|before|earlier)\b/.test(after) ||
        (durations.length === 1 &&
          /^ later\b/.test(after) &&
          before === '' &&
          /\b(?:apart|meet|met)\b/.test(only(durations).clause.text)),
    ),
  );
  const allowed = 'opposite after until before between other one first second another';
  return durations.some(({ after }) => after.startsWith(' later')) ? `${allowed} later` : allowed;
};

/** The faster mover sets out later on the same road, and both have gone as far when they are level. */
const catchingUp: Plot = (trip, model) => {
  const { story } = trip;
  need(
    trip.shape === '0 1 2' &&
      /\bcatch(?:es)?\b|\bovertakes?\b/.test(story.question) &&
      trip.asksOnlyFor('time'),
  );
  const lead = only(trip.times);
  need(/^ (?:later|after|head start)\b/.test(lead.after) || /\bhead start of $/.test(lead.before));
  // The time asked for must be the chaser's, not the time since the first one left.
  need(!/\b(?:after|since|from)\b|\bhave\b|\bbeen\b|\bbefore\b/.test(story.question));
  const [slow, fast] = ascending(trip.speeds);
  need(slow === trip.speeds[0] || fast.clause === lead.clause);
  const chase = time(model, trip, 'the time it takes to catch up');
  model.fact(
    times(stated(fast), chase.tree),
    times(stated(slow), plus(chase.tree, stated(lead))),
    `${DISTANCE_RULE}. The slower one travels ${lead.digits} hours longer, and both go the same distance`,
  );
  model.asked = [chase];
  return 'later after first second another other one until';
};

/** One distance at two speeds: the shorter time is the faster one's. */
const sameDistance: Plot = (trip, model) => {
  const { story } = trip;
  need(trip.shape === '0 2 0 +' && !areOpposed(trip) && !trip.asksFor('time'));
  need(
    !story.says(/\b(?:total|altogether|round trip|apart|farther|further)\b/) &&
      trip.times.every(
        ({ after }) => !/^ (?:more|less|longer|later|earlier|faster|after|before)\b/.test(after),
      ),
  );
  const [slow, fast] = trip.comparedSpeeds(model);
  const [short, long] = ascending(trip.times);
  model.fact(
    times(stated(short), fast.tree),
    times(stated(long), slow.tree),
    `${DISTANCE_RULE}, and the two distances are the same`,
  );
  model.asked = trip.asksFor('speed') ? [slow, fast] : [];
  if (trip.asksFor('distance')) {
    need(!/\b(?:total|all|round)\b/.test(story.question));
    const distance = model.quantity('d', 'the distance', trip.distanceUnit, 'positive');
    model.fact(distance.tree, times(stated(long), slow.tree), DISTANCE_RULE);
    model.asked = [...model.asked, distance];
  }
  return 'return returns returned back only between one other';
};

/** Two distances at two compared speeds, in equal times or in a known total time. */
const twoLegs: Plot = (trip, model) => {
  const { story, distances, times: durations } = trip;
  need(trip.asksOnlyFor('speed') && (trip.shape === '2 0 0 +' || trip.shape === '2 1 0 +'));
  const [slow, fast] = trip.comparedSpeeds(model);
  const duration = (distance: Mention, speed: Quantity): Expression => fraction(stated(distance), speed.tree);
  if (durations.length === 0) {
    need(story.says(SAME_TIME));
    const [short, long] = ascending(distances);
    model.fact(duration(long, fast), duration(short, slow), `${TIME_RULE}, and the two times are the same`);
  } else {
    const total = only(durations);
    const isTotal =
      /^ (?:trip|journey|drive|ride|workout)\b/.test(total.after) ||
      /\b(?:total|altogether|in all|entire|whole|completed?)\b/.test(total.clause.text) ||
      (total.clause === story.clauses[0] &&
        story.text.indexOf(`${total.digits} hours`) < story.text.search(/\d (?:miles|kilomet)/) &&
        (distances.every(({ clause }) => clause !== total.clause) || /, [a-z]+ing $/.test(total.after)));
    need(isTotal && !/^ (?:more|less|longer)\b/.test(total.after));
    const [slowLeg, fastLeg] = trip.bySpeed(
      distances,
      ({ before, after }) => `${before.split(/,| and | then /).pop()} ${after.split(/,| and | then /)[0]}`,
    );
    model.fact(
      plus(duration(slowLeg, slow), duration(fastLeg, fast)),
      stated(total),
      `${TIME_RULE}, and the two times add up to the total`,
    );
  }
  model.asked = [slow, fast];
  return 'total altogether all then one other spent back returning';
};

/** Out and back over one distance at two compared speeds, where the slower way takes longer by a known time. */
const slowerReturn: Plot = (trip, model) => {
  need(trip.shape === '1 1 0 +' && trip.asksOnlyFor('speed') && trip.story.says(/\b(?:return\w*|back)\b/));
  const [distance, delay] = [only(trip.distances), only(trip.times)];
  need(
    /^ (?:longer|more|less)\b/.test(delay.after) &&
      !/^ (?:round trip|in all)/.test(distance.after) &&
      !/\b(?:total|round)\b/.test(distance.before),
  );
  trip.story.use(delay.clause);
  const [slow, fast] = trip.comparedSpeeds(model);
  model.fact(
    fraction(stated(distance), slow.tree),
    plus(fraction(stated(distance), fast.tree), stated(delay)),
    `${TIME_RULE}, and the slower way takes ${delay.digits} hours longer`,
  );
  model.asked = [slow, fast];
  return 'then return returns returned back';
};

/** A journey in two parts at two known speeds, with its total distance and total time. */
const twoSpeeds: Plot = (trip, model) => {
  const { story, speeds } = trip;
  need(trip.shape === '1 1 2' && trip.asksOnlyFor('time') && !areOpposed(trip));
  const [distance, duration] = [only(trip.distances), only(trip.times)];
  need([distance, duration].every(({ clause }) => speeds.every((speed) => speed.clause !== clause)));
  const parts = speeds.map((speed) => ({
    speed,
    hours: model.quantity(
      'tu',
      `the time at the ${speed === ascending(speeds)[0] ? 'slower' : 'faster'} speed`,
      'hours',
      'positive',
    ),
  }));
  model.fact(
    plus(...parts.map(({ hours }) => hours.tree)),
    stated(duration),
    `The two times add up to ${duration.digits} hours`,
  );
  model.fact(
    plus(...parts.map(({ speed, hours }) => times(stated(speed), hours.tree))),
    stated(distance),
    `${DISTANCE_RULE}, and the two distances add up to the whole`,
  );
  const places = speeds.map(({ after }) => keysOf(after.split(/,| and /)[0] ?? ''));
  const isNamed = (index: number): boolean =>
    places[index]?.some((key) => !places[1 - index]?.includes(key) && keysOf(story.question).includes(key)) ??
    false;
  model.asked = parts
    .filter((_, index) => /\beach\b/.test(story.question) || isNamed(index))
    .map(({ hours }) => hours);
  return 'total altogether rest then first';
};

/** d = rt, with one of the three missing. */
const oneMover: Plot = (trip, model) => {
  const { story, distances, times: durations, speeds } = trip;
  need(
    ['0 1 1', '1 0 1', '1 1 0'].includes(trip.shape) &&
      !story.says(
        /wind\b|current|stream|\b(?:apart|meet|each|both|still|halfway|already|go$|day|week|month)\b/,
      ),
  );
  need(
    !keysOf(story.question).includes('they') &&
      !story.says(/\b2 [a-z]+s\b(?<!hours|miles|minutes|kilometers)/),
  );
  const [asking = misread()] = story.clauses.filter((clause) => clause.isQuestion);
  need(!/\bhome\b/.test(asking.text) || story.saysElsewhere(asking, 'home'));
  const [distance, duration, speed] = [distances[0], durations[0], speeds[0]];
  need(trip.asksOnlyFor(distance === undefined ? 'distance' : duration === undefined ? 'time' : 'speed'));
  const length = distance
    ? stated(distance)
    : model.quantity('d', 'the distance', trip.distanceUnit, 'positive').tree;
  const rate = speed ? stated(speed) : model.quantity('r', 'the speed', trip.speedUnit, 'positive').tree;
  model.fact(length, times(rate, duration ? stated(duration) : time(model, trip).tree), DISTANCE_RULE);
  model.asked = model.quantities;
  return 'after between';
};

function motion(plot: Plot): (text: string) => Model {
  return (text) => {
    const trip = new Trip(text);
    const model = new Model('Motion problem');
    const understood = plot(trip, model);
    need(
      !/\baverage (?:speed|rate) (?:for|of|over) the (?:whole|entire|round|trip)/.test(trip.story.question),
    );
    const compared = trip.gap === null ? '' : ' faster slower more less greater than times';
    // The comparison's words are accounted for only in its own clause.
    need(
      trip.story
        .statements()
        .every(
          (clause) => clause === trip.gap?.size.clause || !/\b(?:than|times|more|less)\b/.test(clause.text),
        ),
    );
    need(
      !/\b(?:than|times|more|less|faster|slower)\b/.test(
        trip.story.question.replace(/\bthe (?:faster|slower)\b/, ''),
      ),
    );
    trip.story.finish(`same each both average away${compared} ${understood}`);
    return model;
  };
}

export const MOTION_PLOTS = [
  withCurrent,
  apartOrTogether,
  catchingUp,
  sameDistance,
  twoLegs,
  slowerReturn,
  twoSpeeds,
  oneMover,
].map(motion);
