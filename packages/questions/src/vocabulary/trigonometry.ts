import { fact, filler, noun, property, task, type Vocabulary } from './entry';

const NAMED = '(?:(?:angle )?{letter} (?:is|be) )?';
const RATIOS = '(?:trig|trigonometric|trigonometrical)';

/** Angles, their ratios, waves, and equations in them. */
export const TRIGONOMETRY = {
  angle: noun('angles?(?: measures?)?|(?:measure|size) of (?:the |each )?angle(?: {letter})?'),
  /** Its words say whether degrees are wanted or given. */
  inDegrees: noun('(?:in|to|into) degrees?(?: measure)?|degree measure|(?<=to |from )degrees|degrees(?= to)'),
  radianMeasure: { role: 'condition', says: ['radian measure'], sets: () => ({ radians: true }) },
  /** Its words say which. */
  angleKind: fact(`${NAMED}(?:an? )?(?:positive )?(?:acute|obtuse|reflex)(?: angle)?`),
  /** The point follows as "through" or stands alone. */
  terminalSide: noun(
    `${NAMED}(?:an angle )?(?:drawn )?in standard position|terminal (?:side|ray|arm)(?: of (?:an? |the )?(?:angle )?{letter})?`,
    '(?:(?:intersects?|meets?) (?:the )?)?unit circle|terminates?|terminating',
  ),
  /** Its values are the two ends. */
  angleRange: fact(
    '(?<=(?:angles?|solutions?|values?|solve) [^]*)between {number} and {number}(?: inclusive)?',
    'in the range (?:{inequality}|{interval}|{number} to {number})',
  ),
  /** Those from 0 up to 2π. */
  principalSolutions: fact('principal(?= solutions?)'),
  principalValue: { role: 'condition', says: ['principal values?'], sets: () => ({ radians: true }) },
  trigHeading: filler(
    `look for opportunities to use ${RATIOS} identities|if the equations? do(?:es)? not factor|general(?= solutions?)`,
    `${RATIOS} (?:identit(?:y|ies)|ratios?|functions?|values?)|(?:pythagorean|fundamental|double angle|sum (?:and|or) difference) (?:identit(?:y|ies)|formulas?)`,
    '(?:use|using) (?:the )?reference angles?',
  ),
  allRatios: task(
    `(?:(?:other|remaining) (?:{spelled} )?|{spelled} |all (?:the )?(?:other )?)${RATIOS} (?:ratios|functions)`,
  ),
  referenceAngle: property('(?:reference|related acute|basic) angles?'),
  /** Its words, and a range, say which are wanted. */
  coterminal: task(
    '(?:(?:an?|{spelled}) positive and (?:an?|{spelled}) negative |(?:(?:smallest|least) )?(?:positive|negative) )?(?:angles? (?:that (?:is|are) )?)?co ?terminal(?: angles?)?',
  ),
  amplitude: property('amplitude', ['number']),
  period: property('period', ['number']),
  frequency: property('frequency', ['number']),
  midline: property('(?:equation (?:of|for) the )?mid ?line(?: equation)?', ['assignment']),
  phaseShift: property('phase shift', ['number']),
} satisfies Vocabulary;
