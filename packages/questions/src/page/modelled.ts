import { piecesOf } from '../words/pieces';

const DEFINITION = /^([A-Za-z])\(([a-z])\) ?=/;
/** Its last sentence names a quantity, says whose it is, and gives the letter a value. */
const ASKING =
  /(?:^|[.\n] ?)(?:Find|What is|Calculate|Determine) the ([a-z]+)((?: [a-z]+){0,7}) (?:when|with|at|after|for|if) ([a-z]) ?= ?(-?\d+(?:\.\d+)?)(?: ([a-z]+))?[.?]?$/;
/** The quantity is then not the function's own output, or the numbers are in other units. */
const SHIFTS =
  /\b(?:change|average|difference|rate|per|hundreds?|thousands?|millions?|billions?|increase|decrease|gained|lost|remaining|left)\b/i;
/** Words that only say whose quantity it is: "of the ball", "received", "of producing a box". */
const WHOSE = /^(?: received| earned| of (?:producing |making )?(?:the|an?) [a-z]+)?$/;

/**
 * "The function h(t) = … gives the height of a ball. Find the height when t = 3." as its maths alone. Null unless
 * the function is said to give the very quantity that is asked for, in the unit that is used.
 */
export function modelledValue(stem: string): string | null {
  const asking = ASKING.exec(stem);
  if (!asking) return null;
  const [, quantity, whose = '', letter, input, unit] = asking;
  const scene = stem.slice(0, asking.index);
  const [formula, another] = piecesOf(scene).filter(
    ({ kind, text }) => kind === 'maths' && text.includes('='),
  );
  const [, name, parameter] = DEFINITION.exec(formula?.text ?? '') ?? [];
  if (!formula || another || parameter !== letter || SHIFTS.test(stem) || !WHOSE.test(whose)) return null;
  const isItsOutput =
    new RegExp(`^,? (?:gives|represents|models) the ${quantity}\\b`).test(scene.slice(formula.end)) ||
    new RegExp(`\\b[Tt]he ${quantity}\\b[^.]* is (?:given|modell?ed) by (?:the )?(?:[a-z]+ ){0,2}$`).test(
      scene.slice(0, formula.start),
    );
  const isInItsUnit = unit === undefined || new RegExp(`\\b${letter} ${unit}\\b`).test(scene);
  return isItsOutput && isInItsUnit ? `${formula.text}. Find ${name}(${input})` : null;
}
