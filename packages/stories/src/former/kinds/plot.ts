import { Model, type Quantity } from '../model';
import { misread, type Mention } from '../reading/story';
import { Trip } from './trip';

/** One way that a motion story can go. It fills the model and gives the relation words that it accounts for. */
export type Plot = (trip: Trip, model: Model) => string;

export const SAME_TIME =
  /\b(?:same (?:amount of |length of )?time (?:that|as|it)|in the same (?:amount of |length of )?time|in the time (?:that|it))\b/;

export const DISTANCE_RULE = 'Distance is speed times time';
export const TIME_RULE = 'Time is distance divided by speed';

export function ascending(mentions: readonly Mention[]): readonly [Mention, Mention] {
  const [low = misread(), high = misread()] = [...mentions].sort((a, b) => a.value.compare(b.value));
  return [low, high];
}

export function wordsAround({ before, after }: Mention): string {
  return `${before.split(/,| and | then /).pop()} ${after.split(/,| and | then /)[0]}`;
}

export function areOpposed({ story }: Trip): boolean {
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

export function time(model: Model, trip: Trip, label = 'the time'): Quantity {
  return model.quantity(
    't',
    label,
    /\bminutes\b/.test(trip.story.question) ? 'hours as minutes' : 'hours',
    'positive',
  );
}
