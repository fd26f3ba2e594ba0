import type { Model } from '../model';
import { understood } from '../reading/story';
import { listedAmounts } from './listedAmounts';
import { partsOfWhole } from './parts';
import { type Question, questionIn } from './question';
import { atARate } from './rates';
import { runningTotal } from './runningTotal';
import { inMoney, moneyMoved } from './shopping';
import { shortfall } from './shortfall';
import { taleOf } from './tale';
import type { Tally } from './tally';

const PLOTS: readonly ((tallies: readonly Tally[], question: Question) => Model)[] = [
  runningTotal,
  listedAmounts,
  shortfall,
  atARate,
  moneyMoved,
  (tallies, question): Model => runningTotal(inMoney(tallies), question),
];

/** Each way to read the text as a short arithmetic story. Unlike the other kinds, these give every word a place. */
export function storyModels(text: string): Model[] {
  return understood(() => taleOf(text)).flatMap((tale) => {
    const questions =
      tale.unread.length === 0 ? understood(() => questionIn(tale.question, tale.people)) : [];
    return [
      ...questions.flatMap((question) =>
        PLOTS.flatMap((plot) => understood(() => plot(tale.tallies, question))),
      ),
      ...understood(() => partsOfWhole(tale)),
    ];
  });
}
