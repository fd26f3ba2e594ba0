import type { Expression, Statement } from '@algebra-photo-solver/notation';
import { MAX_STEPS, spend, tooLarge } from '../../core/limits';
import { opposite } from '../../core/shape';
import { gathered } from '../../steps/fold';
import { opening, type Remark, type Step } from '../../steps/step';
import { SIMPLIFY } from '../rulebook';
import { explain, type Match, reasonForOrder } from './explain';
import type { Move, Simplifier, SimplifySetting } from './rule';
import { isWithin, rebuilt, type Site, siteOf } from './site';

const WORK_PER_SITE = 5;
const MOST_PLACES_DETAILED = 4;

export interface Stage {
  /** In teaching order. A rule with kinds of node after it is tried only on a line that holds one of them. */
  readonly rules: readonly (readonly [Simplifier, ...Expression['kind'][]])[];
  /** Whether brackets come before the order of the rules. */
  readonly innermostFirst: boolean;
}

/** Collects the steps, each one rule applied everywhere that it fits. */
export interface Transcript {
  readonly steps: Step[];
  /** The line that these sides make. */
  readonly show: (sides: readonly Expression[]) => Statement;
}

/** The minus of -5(-3) belongs to the product, so it becomes 15 and not -(-15). */
function withOwnSign({ site, moves }: Match): Match {
  const { node, parent } = site;
  const isTerm = node.kind === 'product' || node.kind === 'fraction' || node.kind === 'divide';
  if (!isTerm || parent?.node.kind !== 'negate' || moves[moves.length - 1]?.result.kind !== 'negate') {
    return { site, moves };
  }
  return { site: parent, moves: moves.map((line) => ({ ...line, result: opposite(line.result) })) };
}

function isSameWork(a: readonly Move[], b: readonly Move[]): boolean {
  return a.length === b.length && a.every((line, place) => line.rule === b[place]?.rule);
}

/** Every place where the first rule that fits does the same work. */
function firstMatches(
  rules: readonly Simplifier[],
  sites: readonly Site[],
  setting: SimplifySetting,
): Match[] {
  const matches: Match[] = [];

  for (const rule of rules) {
    for (const site of sites) {
      const first = matches[0];
      if (first && isWithin(site, (ancestor) => matches.some((match) => match.site === ancestor))) continue;
      const moves = rule(site, setting);
      if (!moves || (first && !isSameWork(first.moves, moves))) continue;
      matches.push(withOwnSign({ site, moves }));
    }
    if (matches.length > 0) break;
  }
  return matches;
}

function rulesFor({ rules }: Stage, kinds: ReadonlySet<unknown>): Simplifier[] {
  const fitting: Simplifier[] = [];
  for (const entry of rules) {
    let fits = entry.length === 1;
    for (let at = 1; !fits && at < entry.length; at++) fits = kinds.has(entry[at]);
    if (fits) fitting.push(entry[0]);
  }
  return fitting;
}

function nextMatches(stages: readonly Stage[], sites: readonly Site[], setting: SimplifySetting): Match[] {
  const levels: Site[][] = [];
  for (const site of sites) (levels[site.depth] ??= []).push(site);
  const innermostFirst = levels.filter(Boolean).reverse();
  const kinds = new Set(sites.map(({ node }) => node.kind));
  for (const stage of stages) {
    const rules = rulesFor(stage, kinds);
    for (const level of stage.innermostFirst ? innermostFirst : [sites]) {
      const matches = firstMatches(rules, level, setting);
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

function sidesAfter(roots: readonly Site[], matches: readonly Match[], line: number): Expression[] {
  const replacements = new Map(matches.map(({ site, moves }) => [site, moves[line]?.result ?? site.node]));
  return roots.map((root) => rebuilt(root, replacements));
}

/** Adds a rule's lines to the transcript. If `brief`, they are one step that opens into them. */
function record(
  { steps, show }: Transcript,
  roots: readonly Site[],
  matches: readonly Match[],
  result: readonly Expression[],
  before: Remark | null,
  brief: boolean,
): void {
  const lines = (matches[0]?.moves ?? []).map((_, line, all): Step => {
    const details = matches
      .slice(0, MOST_PLACES_DETAILED)
      .flatMap(({ moves }) => moves[line]?.details?.() ?? []);
    const shown = show(line === all.length - 1 ? result : sidesAfter(roots, matches, line));
    const { rule, about } = explain(matches, line, line);
    const made: Step = { rule, shown, about, effect: 'same' };
    return opening(line === 0 && before ? { ...made, before } : made, details);
  });
  const [first] = lines;
  // Writing x × 3 as 3x is no step of its own: the line before is simply written that way.
  const rewritten = first?.rule === SIMPLIFY.rearrange && steps.pop();
  if (rewritten) steps.push({ ...rewritten, shown: first.shown });
  else if (first?.rule === SIMPLIFY.rearrange) return;
  else steps.push(...(brief ? gathered(lines, explain(matches, 0, lines.length - 1)) : lines));
}

/**
 * Applies rules until none fits. Each line of working is added to `transcript`, which therefore holds the working so
 * far if a rule finds that there is no value.
 */
export function applyRules(
  stages: readonly Stage[],
  start: readonly Expression[],
  setting: SimplifySetting,
  transcript?: Transcript,
): readonly Expression[] {
  const brief = setting.brief ?? false;
  let sides = start;
  let lastReason: Remark | null = null;
  for (let round = 0; round < MAX_STEPS; round++) {
    const sites: Site[] = [];
    const roots = sides.map((side) => siteOf(side, sites));
    spend(sites.reduce((work, site) => work + WORK_PER_SITE + site.children.length + site.depth / 2, 0));
    for (const { node } of sites) setting.signs.learnFrom(node);
    const matches = nextMatches(stages, sites, setting);
    const [first] = matches;
    if (!first) return sides;
    sides = sidesAfter(roots, matches, first.moves.length - 1);
    if (!transcript) continue;
    const reason = brief ? null : reasonForOrder(first);
    record(transcript, roots, matches, sides, reason?.rule === lastReason?.rule ? null : reason, brief);
    lastReason = reason ?? lastReason;
  }
  throw tooLarge('This problem is');
}
