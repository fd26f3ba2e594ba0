import type { Expression } from '@algebra-photo-solver/notation';
import { MAX_STEPS, spend, tooLarge } from '../../core/limits';
import { opposite } from '../../core/shape';
import { explain, type Match, reasonForOrder } from './explain';
import type { RuleId } from './explanations';
import type { Context, Move, Rule } from './rule';
import { isWithin, rebuilt, type Site, siteOf } from './site';

const WORK_PER_SITE = 5;

export interface Stage {
  /** In teaching order. */
  readonly rules: readonly Rule[];
  /** Whether brackets come before the order of the rules. */
  readonly innermostFirst: boolean;
}

/** One rule, applied everywhere that it fits. */
export interface Pass {
  readonly sides: readonly Expression[];
  readonly explanation: string;
  readonly rule: RuleId;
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
function firstMatches(rules: readonly Rule[], sites: readonly Site[], context: Context): Match[] {
  const matches: Match[] = [];
  const taken = new Set<Site>();
  for (const rule of rules) {
    for (const site of sites) {
      const [first] = matches;
      if (first && isWithin(site, (ancestor) => taken.has(ancestor))) continue;
      const moves = rule(site, context);
      if (!moves || (first && !isSameWork(first.moves, moves))) continue;
      const match = withOwnSign({ site, moves });
      matches.push(match);
      taken.add(match.site);
    }
    if (matches.length > 0) break;
  }
  return matches;
}

function nextMatches(stages: readonly Stage[], sites: readonly Site[], context: Context): Match[] {
  const levels: Site[][] = [];
  for (const site of sites) (levels[site.depth] ??= []).push(site);
  const innermostFirst = levels.filter(Boolean).reverse();
  for (const stage of stages) {
    for (const level of stage.innermostFirst ? innermostFirst : [sites]) {
      const matches = firstMatches(stage.rules, level, context);
      if (matches.length > 0) return matches;
    }
  }
  return [];
}

function sidesAfter(roots: readonly Site[], matches: readonly Match[], line: number): Expression[] {
  const replacements = new Map(matches.map(({ site, moves }) => [site, moves[line]?.result ?? site.node]));
  return roots.map((root) => rebuilt(root, replacements));
}

/** Adds a rule's lines to the working, the first of them after `leadIn`. */
function record(
  passes: Pass[],
  roots: readonly Site[],
  matches: readonly Match[],
  leadIn: string,
  brief: boolean,
): void {
  const moves = matches[0]?.moves ?? [];
  for (const [line, { rule }] of (brief ? moves.slice(0, 1) : moves).entries()) {
    const sides = sidesAfter(roots, matches, brief ? moves.length - 1 : line);
    // Writing x × 3 as 3x is no step of its own: the line before is simply written that way.
    const pass =
      rule === 'rearrange'
        ? passes.pop()
        : { rule, explanation: (line === 0 ? leadIn : '') + explain(matches, line, brief) };
    if (pass) passes.push({ ...pass, sides });
  }
}

/**
 * Applies rules until none fits. Each line of working is added to `passes`, which therefore holds the working so
 * far if a rule finds that there is no value.
 */
export function applyRules(
  stages: readonly Stage[],
  start: readonly Expression[],
  context: Context,
  passes?: Pass[],
): readonly Expression[] {
  const brief = context.brief ?? false;
  let sides = start;
  let lastReason = '';
  for (let round = 0; round < MAX_STEPS; round++) {
    const sites: Site[] = [];
    const roots = sides.map((side) => siteOf(side, sites));
    spend(sites.reduce((work, site) => work + WORK_PER_SITE + site.children.length + site.depth / 2, 0));
    for (const { node } of sites) context.signs.learnFrom(node);
    const matches = nextMatches(stages, sites, context);
    const [first] = matches;
    if (!first) return sides;
    sides = sidesAfter(roots, matches, first.moves.length - 1);
    if (!passes) continue;
    const reason = brief ? '' : reasonForOrder(first);
    record(passes, roots, matches, reason === lastReason ? '' : reason, brief);
    lastReason = reason || lastReason;
  }
  throw tooLarge('This problem is');
}
