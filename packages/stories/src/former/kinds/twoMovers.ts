import { type Expression } from '@algebra-photo-solver/notation';
import { plus, stated, times } from '../model';
import { need, only } from '../reading/story';
import { type Plot, DISTANCE_RULE, ascending, areOpposed, time } from './plot';

/** Two movers whose distances add up: they part, or they meet. */
export const apartOrTogether: Plot = (trip, model) => {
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
export const catchingUp: Plot = (trip, model) => {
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
export const sameDistance: Plot = (trip, model) => {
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
