import {
  call,
  choose,
  divide,
  type Expression,
  factorial,
  negate,
  number,
  power,
  product,
  root,
  sum,
} from '@algebra-photo-solver/notation';
import { type Entry, fact, filler, property, task, type Vocabulary } from './entry';

const AS = '(?:as|to|into|in) (?:an? |its )?';
/** "The sum of" names an operation, and "the sum is 84" tells its result: neither sets the task. */
const ASKED = '(?! of| (?:is|was|equals) {number})';

/** It may be another operation's result: "the sum of x and the square of y". */
const ONE = '(?:the )?(?:{expression}|{spelled}(?= and| is| equals| \\.| ,|$))';
/** "3 less than 5" may as well compare them. */
const LETTERED = '(?:the )?(?!{number}){expression}';
/** "of 3", or under a heading: "of each number: 3". */
const OF_ONE = String.raw`(?:of ${ONE}|(?:of (?:each|the)(?: [a-z]+){1,4} )?\. {expression})`;
const BOTH = `${ONE} and ${ONE}`;

function operation(make: (first: Expression, second: Expression) => Expression, ...says: string[]): Entry {
  return { role: 'operation', says, make: ([first = number(0), second = first]) => make(first, second) };
}

/** What is asked of a bare expression, equation, inequality or system. */
export const DRILLS = {
  /** Nothing is asked. */
  unasked: task(),
  /** Maths that is itself asked for: "find x", "what is f(3)?". */
  value: task(),
  /** Its value is the equation x = 3, given by words such as "when". */
  assigned: fact(),
  solve: task('solve|solving|solved|rearrange'),
  solveFor: task(
    '(?:solves?|solving|solved|rearrange) for {letters}|(?:solve|solved) for {call}|isolate {letter}',
    '(?:make|making|with) {letter} (?:as )?the subject(?: of)?|{letter}(?= in terms of| (?:may|can|could) be (?:expressed|written|represented))',
  ),
  /** "for y", away from its "solve". */
  forLetter: task(String.raw`for (?:{letters}|{call})(?= \.| ,|$| [a-z])`),
  inTermsOf: fact('in terms of (?:{list} (?:, )?and )?{letters}'),
  solutions: property(
    [
      'solutions?(?: sets?)?(?: to)?',
      'if (?:the )?(?:real )?(?:roots|they) (?:exist|are real) (?:, )?(?:then )?find them|(?<=and |hence )find them(?: (?:, )?if they (?:exist|are real))?',
    ],
    ['number', 'list', 'point'],
    'Solutions',
  ),
  zeros: property('(?:zeros?|zeroes|roots?)', ['number', 'list'], 'Zeros'),
  allOfThem: fact('all(?= (?:the |of the )?(?:zeros|zeroes|roots))'),
  realOnly: fact('(?:all )?(?:the )?real(?= zeros| zeroes| roots)'),
  /** The values at which an expression has none. */
  excludedValues: task(
    '(?:excluded|restricted|non permissible) values?(?: for)?|restrictions on (?:the variables?|{letter})',
    '(?<=^(?:find|state|list|give|identify) (?:the|any|all) )restrictions(?!.*simplif)',
    '(?<=(?:which|what|where|when|makes?) [^.]*)(?:is |be )?(?:undefined|not defined)(?= \\.|$)',
  ),
  extraneous: property('extraneous (?:solutions?|roots?)(?: to)?', ['number', 'list'], 'Extraneous'),
  /** Its values are said to be extraneous. With none, no root is. */
  areExtraneous: fact(
    '(?:{numbers}|{assignment}) (?:is an|is the|are) extraneous(?: solutions?| roots?)?|no extraneous (?:solutions?|roots?)',
  ),
  evaluate: task('evaluate|calculate|compute|substitute|plug in'),
  simplify: task(
    'simplif(?:y|ied|ying)|reduce|(?:lowest|simplest) (?:terms|(?:radical |surd )?forms?)|equivalent(?: to)?',
    '(?:combine|combining|collect) (?:the )?like terms|combine|(?:by|using|use|with) (?:the )?distributive (?:property|law)',
    `${AS}(?:single|one) (?:fraction|power|radical|root|surd)|${AS}surds?|surd form`,
  ),
  /** These need an expression: "add the solutions" is not "solve". */
  combine: task(`add|subtract|add or subtract|sums?${ASKED}|differences?(?! between)${ASKED}`),
  expand: task(
    'expand(?:ed)?(?: the brackets)?|multiply(?: out)?|distribute|foil|distributive (?:property|law)',
    `remove (?:the )?(?:brackets|parentheses)|products?${ASKED}|(?<=the )square(?= \\.|$)|square(?= (?:each|the) (?:binomial|expression))`,
  ),
  factor: task(
    'factor(?:ing|ed|i[sz]ed?|i[sz]ation)?(?: out)?(?: form)?(?: the (?:gcf|(?:greatest )?common factor))?(?: by grouping)?',
    'difference of (?:{spelled} )?squares|prime factor(?:s|i[sz]ation)|product of (?:its )?prime(?:s| factors)',
  ),
  rationalizeNumerator: task('rationali[sz](?:e|ing) (?:the |each )?numerators?'),
  rationalize: task(
    'rationali[sz](?:e|ing)(?: (?:the |each |all )?denominators?)?|with a rational denominator',
  ),
  divide: task(`divide|quotients?(?: and (?:the )?remainder)?${ASKED}`),
  toMixedNumber: task(`(?:${AS})?mixed (?:number|fraction)(?! to | as | into )`),
  toDecimal: task(
    `${AS}decimals?|decimal (?:form|answers?)|(?:use|with) decimals|decimals?(?= \\.|$)`,
    '(?:(?:from|in) scientific (?:notation|form) (?:to|into|as) (?:an? )?)?(?:(?:standard|decimal) notation|ordinary number|decimal form)',
  ),
  toPercent: task(`${AS}percent(?:age)?s?|percent form`),
  toFraction: task(`${AS}(?:improper |simplified |reduced )?fractions?|fraction form`),
  toScientific: task('scientific (?:notation|form)|standard index form'),
  round: task('round(?: off)?'),
  checkWork: task(
    '(?:check|mark|grade|verify) (?:my |this |the )?(?:work(?:ing)?s?|steps|solution)',
    "(?:find|spot|where(?: is|'s)) (?:my|the) (?:mistake|error)|(?:where|what) did (?:i|{number}|{letter}) (?:go|do) wrong",
    'did i do (?:this|it) (?:right|correctly)|is (?:this|my work) (?:right|correct)',
  ),
  intervalNotation: { role: 'noun', says: ['interval notation'] },
  /** Its words say which sign: "x is negative". */
  sign: fact(
    '(?:{list} (?:, )?and )?{letters} (?:is|are) (?:an? |all |both )?(?:positive|negative|non ?negative)(?: constants?)?',
  ),
  /** Names what the exercise is, or a way that the steps take anyway. */
  heading: filler(
    '(?:product of )?(?:complex )?conjugates(?: pattern)?|conjugate (?:pattern|pairs?|method)|(?:binomial squares?|special products?|sum and difference|difference of squares) (?:pattern|formula)s?',
    '(?:product|quotient|power|zero exponent|negative exponent)(?: to a power)? (?:property|properties|rules?)(?: (?:for|of) (?:exponents|indices|(?:square )?roots|radicals))?',
    'factorials?|binomial coefficients?|(?:indicated|given) place(?: value)?|(?:suitable|appropriate|algebraic) identit(?:y|ies)',
    '(?:addition|subtraction|multiplication|division)(?: and (?:addition|subtraction|multiplication|division))? propert(?:y|ies) of (?:equality|inequality)',
    '(?:using|use) the (?:[a-z]+ ){1,5}patterns?|(?:like|common|the same) bases?|translate(?: (?:to|into) an? (?:algebraic )?(?:equation|inequality|expression))?|algebraic|involving(?: (?:an )?absolute values?)?',
    '(?:using |use |with )?absolute value (?:signs|bars)|(?<=each |the |following )(?:percents?|decimals?|mixed numbers?)(?= to | as | into )',
    'state all (?:x values|values) that are excluded from the solution set|(?:square|cube|higher) roots?(?= \\.)',
    'identifying (?:the )?quadratic form|writing it as (?:a )?division|(?<=(?:simplify|solve) [^.]*)using the lcd',
    'trial and error|ac method|general strategy|clearing (?:the )?(?:fractions|decimals)|any method|method of your choice',
  ),
  numberKind: filler('(?:recurring|repeating)(?: decimals?)?|the decimal|restrictions'),
  sumOf: operation((a, b) => sum([a, b]), `(?:sum of|add) ${BOTH}|add {expression} to {expression}`),
  differenceOf: operation((a, b) => sum([a, negate(b)]), `difference of ${BOTH}`),
  subtractedFrom: operation(
    (a, b) => sum([b, negate(a)]),
    `subtract ${ONE} from ${ONE}|{expression} (?:is )?subtracted from ${ONE}`,
  ),
  addedTo: operation((a, b) => sum([b, a]), `{expression} (?:is )?added to ${ONE}`),
  toBeAdded: operation(
    (a, b) => sum([b, negate(a)]),
    '(?:must|should) be added to {expression} to (?:get|give|obtain|equal|make) {expression}(?= \\.|$)',
  ),
  toBeSubtracted: operation(
    (a, b) => sum([a, negate(b)]),
    '(?:must|should) be subtracted from {expression} to (?:get|give|obtain|equal|make) {expression}(?= \\.|$)',
  ),
  productOf: operation(
    (a, b) => product([a, b]),
    `(?:product of|multiply) ${BOTH}|multiply {expression} by {expression}|{expression} is multiplied by {expression}`,
  ),
  quotientOf: operation(
    divide,
    `quotient of ${BOTH}|divide {expression} by {expression}|{expression} (?:is )?divided by {expression}`,
  ),
  squareOf: operation((base) => power(base, number(2)), `square of ${ONE}`),
  oppositeOf: operation(negate, `(?:opposite|additive inverse|negative(?= of)) ${OF_ONE}`),
  reciprocalOf: operation(
    (value) => divide(number(1), value),
    `(?:reciprocal|multiplicative inverse) ${OF_ONE}`,
  ),
  absoluteValueOf: operation((value) => call('abs', value), `(?:absolute value|modulus) of ${ONE}`),
  factorialOf: operation(factorial, 'factorial of {number}|{number} factorial(?! notation)'),
  chosenFrom: operation((n, r) => choose('combinations', n, r), '{number} choose {number}'),
  cubeOf: operation((base) => power(base, number(3)), `cube of ${ONE}`),
  // "Twice x + 3" could be either way.
  twiceOf: operation((once) => product([number(2), once]), 'twice the {expression}|twice {letter}'),
  timesThe: operation((a, b) => product([a, b]), `{count} times (?:the (?!{number}){expression}|{letter})`),
  moreThan: operation((a, b) => sum([b, a]), `{count} more than ${LETTERED}`),
  lessThan: operation((a, b) => sum([b, negate(a)]), `{count} less than ${LETTERED}`),
  increasedBy: operation((a, b) => sum([a, b]), '(?!{number}){expression} increased by {count}(?! times)'),
  decreasedBy: operation(
    (a, b) => sum([a, negate(b)]),
    '(?!{number}){expression} decreased by {count}(?! times)',
  ),
  halfOf: operation((whole) => divide(whole, number(2)), 'half (?:of )?the {expression}'),
  squareRootOf: operation((radicand) => root(radicand), `square root of ${ONE}`),
  cubeRootOf: operation((radicand) => root(radicand, number(3)), `cube root of ${ONE}`),
} satisfies Vocabulary;
