import { fact, noun, property, task, type Vocabulary } from './entry';

const ROOTS = '(?:roots?|solutions?|zeros?|zeroes)';
const OF_ROOTS = `of (?:all )?(?:of )?(?:the |its |whose )?(?:{spelled} )?(?:${ROOTS}|(?:possible )?values(?= of {letter}(?! and| ,)))`;
const HAS = '(?<=(?:has|have|having|with) )';
const KIND = '(?:real|imaginary|complex|non ?real|(?:ir)?rational|(?:un)?equal|distinct|positive|negative)';
const MOST = 'max(?:imum)?';
const LEAST = 'min(?:imum)?';
const UP = 'up(?:wards?)?';
const DOWN = 'down(?:wards?)?';

/** "The roots of … are equal" */
function rootsAre(kind: string): string {
  return `(?:are|be) (?:${kind})(?! to)(?<=${ROOTS} [^.]*)`;
}

/** Parabolas, and what the coefficients of a quadratic say about its roots. */
export const QUADRATICS = {
  parabola: noun('parabolas?'),
  vertex: property(
    `vertex|(?:(?:${MOST}|${LEAST}) )?(?:turning|stationary) point|(?:${MOST}|${LEAST}|highest|lowest) point`,
    ['point'],
    'Vertex',
  ),
  axisOfSymmetry: property(
    '(?:equation (?:of|for) (?:the|its) )?(?:axis|line) of symmetry',
    ['assignment'],
    'Axis of symmetry',
  ),
  opening: {
    role: 'task',
    label: 'Direction',
    says: [
      `(?:opens?|opening|concave|faces?) (?:${UP} or (?:concave )?${DOWN}|${DOWN} or ${UP})`,
      'direction (?:of opening|in which)|(?:which|what) (?:way|direction)(?: does)?|concavity',
    ],
  },
  opensUp: fact(`(?:opens?|opening|concave) ${UP}`),
  opensDown: fact(`(?:opens?|opening|concave) ${DOWN}`),
  opens: noun('opens?'),
  vertexForm: task('vertex form|completed square form'),
  maximum: property(`${MOST}(?: (?:y )?values?)?|(?:greatest|largest) (?:possible )?value`, ['number']),
  minimum: property(`${LEAST}(?: (?:y )?values?)?|(?:least|smallest) (?:possible )?value`, ['number']),
  extremum: task(`(?:${MOST} or (?:an? |the )?${LEAST}|${LEAST} or (?:an? |the )?${MOST})(?: values?)?`),
  /** "and the value of x at which it occurs" */
  whereItOccurs: task('(?:where|(?:value of {letter} )?(?:at|for) which) (?:it|this) occurs'),
  focus: property('focus', ['point']),
  directrix: property('directrix', ['assignment']),
  discriminant: property('discriminant', ['number']),
  natureOfRoots: {
    role: 'task',
    label: 'Roots',
    says: [
      `(?:(?:number|nature|types?|kinds?)(?: and (?:the )?(?:nature|types?|kinds?))?) of (?:the |its )?(?:distinct )?(?:real )?${ROOTS}`,
      `how many (?:distinct )?(?:real )?${ROOTS}|(?:describe|classify) the ${ROOTS}`,
    ],
  },
  withoutSolving: noun(
    "(?:do not|don't) solve|without (?:actually )?solving|comment(?: on)?|discuss|predict",
  ),
  sumOfRoots: property(`sum ${OF_ROOTS}`, ['number'], 'Sum'),
  productOfRoots: property(`product ${OF_ROOTS}`, ['number'], 'Product'),
  sumAndProduct: property(
    [
      `sum and (?:the )?product ${OF_ROOTS}`,
      `verify the relation(?:ship)? between (?:the |its )?${ROOTS} and (?:the |its )?coefficients`,
    ],
    ['number', 'list'],
  ),
  /** "α and β are the zeros of": its values are the two letters. */
  namedRoots: fact(
    `{letter} (?:and|,) {letter} (?:are|be) (?:the )?${ROOTS}`,
    `${HAS}${ROOTS} {letter} and {letter}`,
  ),
  /** "If one root of … is 2": the number comes as a given. */
  oneRoot: fact(`(?<=^|if |that |\\. ){spelled} (?:of the )?${ROOTS}(?= of| is)`),
  /** Its words say how one root follows from the other. */
  relatedRoots: fact(
    '(?:is|be) (?:the )?(?:(?:reciprocal|negative|opposite) of|twice|thrice|(?:double|triple)(?: of)?|{count} (?:times|more than)) the other',
    'exceeds the other by {count}',
    rootsAre('reciprocals?(?: (?:of|to) each other)?|equal in magnitude (?:but|and) opposite in sign'),
    `differ by {count}(?<=${ROOTS} [^.]*)`,
  ),
  equalRoots: fact(
    `(?:{spelled} )?(?:real (?:and )?)?(?:equal|repeated|double|coincident) (?:real )?${ROOTS}`,
    rootsAre('(?:real and )?equal'),
  ),
  distinctRoots: fact(
    `${HAS}(?:{spelled} )?(?:real (?:and |, )?)?(?:distinct|different|unequal) (?:(?:and |, )?real )?${ROOTS}`,
    rootsAre('real and (?:distinct|different|unequal)'),
  ),
  /** Its value is how many. */
  rootCount: fact(
    `${HAS}(?:exactly |only |just )?{count} (?:distinct (?=real solution(?!s)))?(?:real )?${ROOTS}(?! of| at| is)`,
  ),
  realRoots: fact(`${HAS}real ${ROOTS}`, rootsAre('real')),
  noRoots: fact(`no (?:real )?${ROOTS}|(?:is|are|be) inconsistent`, rootsAre('imaginary|not real|non real')),
  /** Its words say what they are like: "two irrational roots". */
  rootsOfKind: fact(`${HAS}(?:{count} )?(?:${KIND} (?:, )?(?:and )?)+${ROOTS}(?= \\.|$)`),
  perfectSquare: fact(
    'perfect square trinomial|(?<=(?:is|be|as|becomes|makes?) (?:{expression} )?a )perfect square|binomial squared',
  ),
  addedToComplete: noun('(?:must|should|can|needs to) be added to'),

  uniqueSolution: fact('unique solution'),
  infinitelyMany: fact('(?:infinitely many|infinite(?: number of)?) solutions|coincident(?: lines)?'),
  /** "where k is a constant" */
  constant: noun(
    '(?:where )?(?:{list} (?:, )?and )?(?:{letters}|{list}) (?:is|are) (?:an? )?(?:(?:real )?constants?|rational numbers|real numbers)(?: to be (?:found|determined))?|(?:for some )?constants?(?= {letter}| {list})',
    '(?:range|set) of (?:possible )?values(?= of {letter}| for {letter})',
  ),
} satisfies Vocabulary;
