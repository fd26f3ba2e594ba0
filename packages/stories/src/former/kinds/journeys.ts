import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { plus, stated, times, type Quantity } from '../model';
import { misread, need, only, type Mention } from '../reading/story';
import { keysOf } from '../reading/vocabulary';
import {
  type Plot,
  SAME_TIME,
  DISTANCE_RULE,
  TIME_RULE,
  ascending,
  wordsAround,
  areOpposed,
  time,
} from './plot';

/** Two distances at two compared speeds, in equal times or in a known total time. */
export const twoLegs: Plot = (trip, model) => {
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
    const [slowLeg, fastLeg] = trip.bySpeed(distances, wordsAround);
    model.fact(
      plus(duration(slowLeg, slow), duration(fastLeg, fast)),
      stated(total),
      `${TIME_RULE}, and the two times add up to the total`,
    );
  }
  model.asked = [slow, fast];
  return 'total altogether all then one other spent back returning';
};

/** One mover goes for two known times at two compared speeds, and covers a known total distance. */
export const twoStages: Plot = (trip, model) => {
  need(trip.shape === '1 2 0 +' && trip.asksOnlyFor('speed'));
  const distance = only(trip.distances);
  need(
    /\b(?:total|altogether|in all)\b/.test(distance.clause.text) &&
      trip.times.every(({ after }) => !/^ (?:more|less|longer|later)/.test(after)),
  );
  const [slow, fast] = trip.comparedSpeeds(model);
  const [slowTime, fastTime] = trip.bySpeed(trip.times, wordsAround);
  model.fact(
    plus(times(stated(slowTime), slow.tree), times(stated(fastTime), fast.tree)),
    stated(distance),
    `${DISTANCE_RULE}, and the two distances add up to the whole`,
  );
  model.asked = [slow, fast];
  return 'total altogether all then';
};

/** Out and back over one distance at two compared speeds, where the slower way takes longer by a known time. */
export const slowerReturn: Plot = (trip, model) => {
  need(trip.shape === '1 1 0 +' && trip.asksOnlyFor('speed') && trip.story.says(/\b(?:return\w*|back)\b/));
  const [distance, delay] = [only(trip.distances), only(trip.times)];
  need(
    /^ (?:longer|more|less)\b/.test(delay.after) &&
      !/^ (?:round trip|in all)/.test(distance.after) &&
      !/\b(?:total|round)\b/.test(distance.before),
  );
  need(trip.story.numbers().length === 0);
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
export const twoSpeeds: Plot = (trip, model) => {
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
export const oneMover: Plot = (trip, model) => {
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
