import {
  type Expression,
  isExpression,
  nodesOf,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import { mapValues, treeOf } from '../answers/values';
import { answerTo, checkAnswer, unknownsOf } from '../check/answer';
import { hasBrackets, hasLooseEnds, isPlainNumber } from '../check/form';
import { roundedAsAsked } from '../check/roundedAsAsked';
import { orNull, Undecided } from '../check/undecided';
import { isSystem, keyOf } from '../core/shape';
import type { Mark } from '../steps/step';
import type { Drill } from '../topics/topic';
import { followExpression } from './expressionFollower';
import { type Follower, inTurn, type Judgement, kindest, right, slip, UNSURE } from './follower';
import { piecesOf, readingsOf } from './readLine';
import { isRemark } from './remarks';
import { followSolving } from './solving';
import { followSystem } from './systemFollower';

const LONGEST_LINE = 500;

export interface Judged {
  readonly mark: Mark;
  /** Names a slip, or says something of a right line: whole sentences, or empty. */
  readonly remark: string;
  /** After a line that is not right, the same as before it. */
  readonly progress: Progress;
}

/** A student's way through one problem. */
export interface Progress {
  readonly drill: Drill;
  readonly follower: Follower;
}

function followerOf({ tree, task }: Drill, own?: Answer): Follower {
  if (isExpression(tree)) return followExpression(tree, task);
  if (isSystem(tree)) return followSystem(tree, task);
  const [only, another] = unknownsOf(tree, task);
  const unknown =
    task.unknown ?? (another === undefined ? only : own && 'unknown' in own ? own.unknown : undefined);
  if (unknown === undefined) throw new Undecided();
  return followSolving(tree, task, unknown);
}

/** Null where the judge cannot follow this problem. A formula is solved for the letter of our `own` answer. */
export function begin(drill: Drill, own?: Answer): Progress | null {
  return orNull(() => ({ drill, follower: followerOf(drill, own) }));
}

/** "No solution", or any other answer that only the reader of answers knows. */
function judgeWords({ tree, task }: Drill, follower: Follower, text: string): Judgement {
  const answer = answerTo(tree, task, text);
  const verdict = checkAnswer(tree, task, answer);
  if (verdict === 'right')
    return right({ ...follower, looseEnd: () => null, result: () => ({ answer, isRounded: false }) });
  return verdict === 'wrong' && !follower.isInCase ? slip('That is not where the lines above lead') : UNSURE;
}

function judgePiece(drill: Drill, follower: Follower, piece: string, place: number): Judgement {
  if (isRemark(piece, drill.tree)) return right(follower);
  const lines = readingsOf(piece, variablesOf(drill.tree), place);
  const asMaths = kindest(lines, (line) => orNull(() => follower.judge(line)) ?? UNSURE);
  if (asMaths.mark !== 'unsure') return asMaths;
  const asWords = orNull(() => judgeWords(drill, follower, piece)) ?? UNSURE;
  return lines.length > 0 && asWords.mark === 'slip' ? UNSURE : asWords;
}

/** Judges the next line, which is line `place` with the problem as line 1. When in doubt it is unsure, never a slip. */
export function judgeLine(progress: Progress, text: string, place: number): Judged {
  const { drill, follower } = progress;
  const pieces = text.length > LONGEST_LINE ? [] : piecesOf(text);
  const judgement =
    pieces.length === 0
      ? UNSURE
      : inTurn(follower, pieces, (each, piece) => judgePiece(drill, each, piece, place));
  const remark = judgement.remark && `${judgement.remark}.`;
  return {
    mark: judgement.mark,
    remark,
    progress: judgement.mark === 'right' ? { drill, follower: judgement.next } : progress,
  };
}

export function treesOf(answer: Answer): Expression[] {
  const trees: Expression[] = answer.kind === 'region' ? [...answer.region.points] : [];
  mapValues(answer, (value) => (trees.push(treeOf(value)), value));
  return trees;
}

function isTidy(tree: Expression, own: readonly Expression[], problem: Statement): boolean {
  if (isPlainNumber(tree) || own.some((each) => keyOf(each) === keyOf(tree))) return true;
  const [model] = own;
  const longest = Math.max(...own.map((each) => nodesOf(each).length));
  if (hasLooseEnds(tree)) return false;
  // With no instruction, only our own answer says whether to factor or to multiply out.
  if (!isExpression(problem) || !model) return nodesOf(tree).length <= 2 * longest + 2;
  return (
    hasBrackets(tree) === hasBrackets(model) &&
    nodesOf(tree).length <= longest + 1 &&
    keyOf(tree) !== keyOf(problem)
  );
}

/** Whether the lines have reached the answer, in a form as finished as our own. */
export function isFinished({ drill: { tree, task }, follower }: Progress, own: Answer): boolean {
  const result = orNull(() => follower.result());
  if (!result) return false;
  const { answer, isRounded } = result;
  if (isRounded && !task.rounding) return true;
  if (checkAnswer(tree, task, answer) !== 'right' || roundedAsAsked(answer, task.rounding) !== 'right')
    return false;
  if (own.kind === 'word' && isExpression(tree)) return answer.kind === 'word';
  return treesOf(answer).every((each) => isTidy(each, treesOf(own), tree));
}
