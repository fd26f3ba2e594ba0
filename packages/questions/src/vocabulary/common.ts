import { fact, noun, property, task, type Vocabulary } from './entry';

/** Terms that several topics share. */
export const COMMON = {
  function: noun('functions?'),
  point: noun('points?|ordered pairs?|coordinates'),
  graphOf: noun('(?<=the |a |its |their )graphs?|curves?'),
  graph: task('graph|sketch|plot|draw'),
  /** "Find the equation of", "write a formula for". */
  equationOf: property(
    [
      '(?<=(?:find|write|determine|give|is|what.s|state|obtain|down|form of) (?:an?|the|its) (?:linear |quadratic |polynomial |standard )?)(?:equation|formula)',
      '(?<=which )equation',
    ],
    [],
    'Equation',
  ),
  equation: noun('equations?|formulas?|rule'),
  /** "Determine whether", "is …?": the facts are a claim to test. */
  whether: task(
    '(?:determine|state|decide|tell|check|find|show|verify) (?:whether|if)|whether|(?<=^|\\. )(?:is|are|does)',
  ),
  /** An identity is to be shown true. */
  prove: task('prove|(?:show|verify) (?:algebraically )?that|verify the identity'),
  standardForm: fact('standard form'),
  /** Its value is the pattern: "in the form a(x + b)^2 + c". */
  inForm: fact('(?:in|of) (?:the )?form {maths}|in (?:the |simplest )?{maths} form'),
  through: fact(
    '(?:pass(?:es|ing)? |go(?:es|ing) )?through (?:the )?(?:points? )?{points}',
    'contain(?:s|ing)? (?:the )?(?:points? )?{points}',
  ),
  onInterval: fact(
    '(?:on|over|in|for) (?:the )?(?:interval|domain) (?:{interval}|{inequality})|(?:on|over) {interval}',
  ),
  fromTo: fact(
    'from (?:{assignment}|{number}) to (?:{assignment}|{number})|between {assignment} and {assignment}',
  ),
} satisfies Vocabulary;
