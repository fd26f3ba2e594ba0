import { fact, filler, noun, property, task, type Vocabulary } from './entry';

const ROOTS = '(?:roots?|zeros?|zeroes)';
const KINDS = '(?:an? )?(?:mono|bi|tri)nomial';
const NAMES = '(?:an? )?(?:constant|linear|quadratic|cubic|quartic)';
const OR = '(?:, or|, and|,|or|and)';
/** A number's factors and divisors are another area's. */
const LETTERED = '(?!{number})';
const PLACE = '(?:{assignment}|{number}|{list})';
const PLACES = `${PLACE}(?: (?:, and|,|and) ${PLACE})*`;
const MULTIPLICITY = '(?:with |of |has |having )?(?:a )?multiplicity (?:of )?{count}';

/** What a polynomial is made of, its factors and zeros, and the binomial theorem. */
export const POLYNOMIALS = {
  degree: property('degree', ['number']),
  /** Its value is the degree, unless its word names it. */
  ofDegree: fact(
    '{ordinal} (?:degree|order)|degree {count}|(?<=(?:is|an?) )(?:cubic|quartic|quintic)(?= polynomial| function| equation| with| \\.|$)',
  ),
  cubic: noun('cubics?(?= polynomial| function| equation| expression)|quartics?|biquadratic'),
  leadingCoefficient: property('lead(?:ing)? coefficient', ['number']),
  monic: fact('monic'),
  leadingTerm: property('leading term', ['number', 'expression']),
  constantTerm: property(
    'constant (?:term|value)|term independent of {letter}|(?<=with a |and a |has a )constant(?= of)',
    ['number'],
  ),
  coefficientOf: task('coefficients? of (?:the )?(?:term in )?{expression}(?: term)?'),
  /** Under a heading: "y^3 term of (y + 5)^4". */
  namedTerm: fact('(?<=coefficient of the indicated term [^]*)(?!{number}){expression} term'),
  termIn: task('term (?:in|containing|involving|with|that contains) {expression}'),
  polynomialKind: {
    role: 'task',
    label: 'Kind',
    says: [
      `(?:as )?${KINDS}(?: ${OR} ${KINDS})+(?: ${OR} (?:an? |some )?(?:other polynomial|polynomial|other|none(?: of these)?))?`,
      '(?:type|kind) of polynomial|by (?:the |its )?number of terms|(?<=by (?:its )?degree and (?:the )?)number of terms',
    ],
  },
  degreeName: {
    role: 'task',
    label: 'Name',
    says: [
      `(?:as )?${NAMES}(?: ${OR} ${NAMES})* ${OR} (?:an? )?(?:cubic|quartic)(?: polynomials?)?|by (?:its )?degree`,
    ],
  },
  descendingOrder: fact('(?:descending|decreasing) (?:order|powers)(?: of (?:degree|{letter}))?'),
  ascendingOrder: fact('(?:ascending|increasing) powers(?: of {letter})?'),
  mostTurns: property(
    '(?:maximum|greatest|most)(?: possible)?(?: number of)? turning points',
    [],
    'Most turning points',
  ),
  mostZeros: property(
    `(?:maximum|greatest|most)(?: possible)? number of (?:x intercepts|(?:real )?${ROOTS})`,
    [],
    'Most zeros',
  ),
  listTerms: property(
    '(?<=(?:list|identify|name|state|write|what are) (?:all )?the )terms(?= (?:of |in |\\. )(?:(?:the|each) (?:expression|polynomial) (?:\\. )?)?{expression})',
    [],
    'Terms',
  ),
  isPolynomial: fact(
    'a polynomial(?: function| expression)?(?= \\.|$| or not)(?<=(?:^|\\. |whether |if )(?:is {function}|[^.]* is) a polynomial[^.]*)',
  ),
  partialFractions: task(
    '(?:(?:resolve|decompose|split) (?:(?:it )?into )?)?partial fractions?(?: decomposition| expansion)?',
  ),
  splitting: filler('(?:resolve|decompose|split)(?=.* partial fractions)'),
  endBehavior: property('(?:end|long run) behaviou?r', [], 'End behavior'),

  /** For a dividend that is no bare expression: "f(x) = … divided by x - 1". */
  dividedBy: fact(`(?:is )?(?:divided|on division|on dividing) by ${LETTERED}{expression}`),
  remainder: property('(?:(?:leaves?|leaving|gives) (?:an? |the )?)?remainders?', ['number', 'list']),
  sameRemainder: fact('(?:(?:leaves?|gives?) )?(?:the )?same remainder(?: in each case)?'),
  /** Its values are the factors. With none, they follow the polynomial. */
  isFactor: fact(
    `${LETTERED}{expressions} (?:is |are |be )?(?:an?|both|{spelled} of (?:the|its)) factors?|${LETTERED}{expressions} (?:is|are) (?:the )?factors?`,
    `(?:is |be )?(?:exactly |evenly )?divisible by ${LETTERED}(?!{list}(?: and {number}| \\.|$)(?<={number} (?:is )?divisible.*)){expressions}|(?<=has |have |with )(?:an? |the )?factors? (?:of )?${LETTERED}{expressions}`,
    `(?<=has |have )${LETTERED}{expression} as an? factor|(?:an?|{spelled}(?: of the)?) factors?(?= of ${LETTERED}| is ${LETTERED})|given factor|(?<=given [a-z ]*and ){spelled} factor`,
  ),
  areZeros: fact(`(?:{list}|{number})(?: (?:, and|,|and) {number})* are (?:the |both )?${ROOTS}`),
  firstIsFactor: fact('{ordinal} (?:expression|polynomial) is a factor of the {ordinal}'),
  factorsOf: task(
    '(?<=the )(?:linear )?factors(?= of (?:this|the (?:polynomial|function|expression)|(?!{number}){expression}))',
  ),
  theorem: filler(
    '(?:remainder|factor|linear factori[sz]ation|conjugate (?:zeros?|roots?)|complex conjugate) theorem|fundamental theorem of algebra',
    'without (?:actual(?:ly)? )?(?:(?:doing |performing )?(?:the )?(?:long )?division|dividing)|(?:each|the) (?:indicated )?division',
    '(?<=following )(?:cases|cubes?)|(?:giving|simplifying|(?:and )?give) each (?:term|coefficient)(?: in its simplest form)?',
    'ensure the equation is in the form required by synthetic division',
    'hint \\. divide the dividend and divisor by the coefficient of the linear term in the divisor',
    'if the divisor is a factor , (?:then )?write the factored form|if it is , (?:then )?indicate the factori[sz]ation',
    "(?:the )?binomial (?:theorem|formula|series)|pascal(?:'?s)? triangle|without (?:fully )?expanding|(?:coefficient of the )?indicated terms?",
    '(?:smallest|least|lowest|minimum) (?:possible )?degree(?: possible)?|construct|(?:with )?real coefficients|classify(?= (?:[a-z]+ ){0,3}(?:{expression} )?(?:polynomial|as|by))',
    `a student (?:creates|writes|wrote)|describe(?= the end)|(?<=polynomial )graph|{spelled} of (?:its|the)(?= ${ROOTS} are)`,
  ),
  expansion: noun('(?<=(?:in|of) the )(?:binomial )?expansion'),
  /** "Find the expansion of" */
  expansionOf: task('(?<!(?:in|of) the |binomial )(?:binomial )?expansion'),
  byIdentity: noun(
    '(?:suitable|appropriate|algebraic) identit(?:y|ies)|without (?:actually )?(?:calculating the cubes|multiplying(?: directly)?)',
  ),

  rationalZeroTheorem: noun('rational (?:zeros?|roots?) (?:theorem|test)'),
  possibleZeros: {
    role: 'task',
    label: 'Possible rational zeros',
    says: [`(?:all (?:of )?(?:the )?)?(?:possible|potential) rational ${ROOTS}`],
  },
  rationalZeros: task(`(?:all (?:of )?(?:the )?)?rational ${ROOTS}`),
  otherZeros: task(
    `(?:all (?:the )?)?(?:other|remaining) (?:{spelled} )?(?:unique |real )?(?:${ROOTS}|solutions)`,
  ),
  multiplicities: task(`multiplicit(?:y|ies)(?: of each(?: ${ROOTS})?)?`),
  signRule: task(
    "descartes(?:'s?)? rule(?: of signs)?",
    `(?:possible )?numbers? of (?:possible )?positive and negative (?:real )?(?:${ROOTS}|solutions)`,
  ),
  /** The count comes first among its values, unless a word gives it. */
  repeatedZeros: fact(
    `${ROOTS} ${MULTIPLICITY} (?:at|of) ${PLACES}|(?:single|double|triple) ${ROOTS} (?:at|of) ${PLACES}`,
  ),
  /** The count is its last value, and belongs to the zero before it. */
  lastRepeats: fact(`${PLACES} (?:, )?${MULTIPLICITY}`),
  rationalCoefficients: noun('(?:with )?rational coefficients'),
} satisfies Vocabulary;
