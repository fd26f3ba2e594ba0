import { Model } from '../model';
import { need } from '../reading/story';
import { Trip } from './trip';
import { withCurrent } from './currents';
import { twoLegs, twoStages, slowerReturn, twoSpeeds, oneMover } from './journeys';
import { type Plot } from './plot';
import { apartOrTogether, catchingUp, sameDistance } from './twoMovers';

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
  twoStages,
  slowerReturn,
  twoSpeeds,
  oneMover,
].map(motion);
