import { fraction } from '@algebra-photo-solver/notation';
import { minus, plus, stated, times } from '../model';
import { misread, need, only } from '../reading/story';
import { type Plot, SAME_TIME, DISTANCE_RULE, TIME_RULE, ascending } from './plot';

const AGAINST = /\b(?:upstream|up (?:the|a) river|headwind|against|into (?:the|a))\b/;
const ALONG = /\b(?:downstream|down (?:the|a) river|tailwind|with (?:the|a|an|that)\b(?![a-z ]*headwind))/;

/** A boat or plane with and against a current. Going with it is the faster way, which sorts the numbers. */
export const withCurrent: Plot = (trip, model) => {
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
