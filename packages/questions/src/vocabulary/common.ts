import { fact, noun, property, task, type Vocabulary } from './entry';

const FAMILY = String.raw`(?:an? )?(?:linear|quadratic|cubic|exponential)(?: (?:equation|function|polynomial|relationship)s?)?(?= \.|$| or not)`;

/** Terms that several topics share. */
export const COMMON = {
  function: noun('functions?'),
  point: noun('points?|ordered pairs?|coordinates|(?<=and the )coordinates of(?= the| its)'),
  graphOf: noun(
    '(?<=the |a |its |their |new |this |resulting |translated |shifted |transformed |whose )graphs?|curves?',
  ),
  graph: task('graph|sketch|plot|draw'),
  /** "Find the equation of", "write a formula for". */
  equationOf: property(
    [
      '(?<=(?:find|write|determine|give|is|what.s|state|obtain|down|out|form of) (?:an?|the|its) (?:linear |quadratic |polynomial |standard )?)(?:equation|formula)',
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
  prove: task('prove|(?:show|verify|confirm) (?:algebraically )?that|verify the identity'),
  /** Its value is the equation that is to be reached. */
  rearrangesTo: fact(
    '(?:can be (?:rearranged|(?:re)?written|simplified)|rearranges|simplifies|reduces) (?:to give|to|as|into) {equation}(?<=(?:show|prove) that .*)',
  ),
  /** Its value is the divisor, unless its words say "even" or "odd". */
  alwaysMultiple: fact(
    '(?<=(?:prove|show) [^.]*(?:(?!{number}|{call}){expression}|numbers?|integers?) )is (?:always )?(?:(?:a multiple of|divisible by) (?:{number}|{spelled})|an (?:even|odd) (?:number|integer)|(?<=always )(?:even|odd)|(?:even|odd)(?= for))',
  ),
  /** What a proof is about. Its words say how it is made, and its value from how many numbers. */
  ofIntegers: fact(
    '(?<=(?:prove|show) [^.]*)(?:sum of|product of|difference (?:of|between)) (?:the squares of )?(?:any )?{count} (?:consecutive )?(?:odd |even )?(?:whole numbers|numbers|integers)',
    '(?<=(?:prove|show) [^.]*)square of (?:any|an) (?:odd|even) (?:number|integer)',
  ),
  forAllIntegers: noun(
    '(?<=(?:prove|show) [^.]*)for (?:all|any|every) (?:positive )?(?:integers?|whole numbers?|natural numbers?)(?: values?)?(?: of)?(?: {letters})?',
  ),
  /** Its words say which. */
  ofFamily: fact(
    `(?<=(?:which|whether) [^.]*)(?:(?:is|are|represents?) |(?<=not ))${FAMILY}`,
    `(?<=^is [^.]*{maths} )${FAMILY}`,
  ),
  /** Its words say which of several solutions. */
  selection: fact(
    '(?:positive|negative|non ?zero|(?:larg|great|small|bigg)(?:er|est)|least|lesser)(?= (?:real |possible )?(?:solution|root|zero|[xy] coordinate)(?:e?s)?(?: |$))',
    '(?:positive|negative|non ?zero|larger|greater|smaller|lesser)(?= (?:possible )?values? of {letter})',
  ),
  /** Its words say which. */
  coordinateOf: fact(
    '[xy] (?:coordinates?|values?) (?:of|at|in|for)(?= (?:the |its |their |each )?(?!graph|function|equation)[a-z]+)',
  ),
  /** Only how many there are is wanted. */
  counted: fact(
    '(?<=(?:^|the |total ))number of(?= [a-z])',
    'how many(?= (?:distinct |different )?(?:[xy] intercepts|values|points|(?:vertical )?asymptotes))',
  ),
  areEquivalent: fact(
    '(?<={expression} )(?:is equivalent to|can be (?:re)?written as)(?= (?:the expression )?{expression} .*{letter})',
  ),
  /** Its words say which end of a graph goes which way. */
  endGoes: fact('(?:rises|falls) (?:to|on) the (?:left|right)'),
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
