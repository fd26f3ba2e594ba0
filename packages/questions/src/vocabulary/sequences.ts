import { fact, filler, noun, property, task, type Vocabulary } from './entry';

const NAMED = `(?:series|sequences?|progressions?|aps?|gps?)`;
const DESCRIBED =
  '(?:(?:the|each|this|an?|all|its|same|following|given|finite|infinite|arithmetic|geometric|quadratic|linear|number) )*';
const OF_IT = `(?: (?:of|in) ${DESCRIBED}${NAMED})?`;
const THE = '(?:the |its |their )?';
const HOW_MANY = '(?:{count}|{letter})';
const FORMULA = '(?:formulas?|rules?|equations?|definition|form|expression)';
const SUM = ['number', 'expression', 'equation'] as const;
/** Everyday words that mean this only once a sequence has been spoken of. */
const IN_ONE = `(?<=(?:terms?|${NAMED}) .*)`;

/** Sequences and series. */
export const SEQUENCES = {
  sequence: noun(
    'sequences?|progressions?|series|(?:number )?patterns?(?= {list}| \\.)|list of numbers',
    `(?:here|these|below) are the {ordinal} {count} terms|{ordinal} {count} terms(?=${OF_IT} are (?:shown|given|listed|\\.))`,
    `(?:indicated|specified|given|(?:{spelled} )?(?:consecutive|successive)|{spelled}) terms?|terms(?= of| in| \\.)|recursively|explicitly|finite`,
  ),
  sequenceWords: filler(
    `${FORMULA}(?= for (?:the |a )?(?:general term|{ordinal} term|(?:partial )?sum))`,
    `formula for (?:the )?(?:partial )?sum of ${DESCRIBED}(?:{ordinal} {letter} terms of ${DESCRIBED})?${NAMED}(?<=us(?:e|ing) .*)`,
    `(?:starts|begins)(?: with)?${IN_ONE}|if (?:it exists|it is|it does)|factorial notation|same(?= sequence)|recursively defined function`,
    `(?:must|should|need to) be (?:taken|added)|(?:are|is) (?:needed|required)${IN_ONE}|(?:are there|there are)${IN_ONE}|so that${IN_ONE}`,
    `(?:models?|generates?|describes?|defines?)(?= ${DESCRIBED}${NAMED})|representation|same outcome as|reasons? for your answer`,
    `if not , (?:state|give) (?:the|a) reason|(?:to|will) (?:give|make|get)(?= a (?:sum|total))|(?:can|could) be used to (?:find|determine|model)(?= .*${NAMED})`,
  ),
  arithmetic: fact(`(?:forms? an )?(?:arithmetic(?! mean)|aps?)|linear(?= sequence)`),
  geometric: fact(`(?:forms? a )?(?:geometric(?! mean)|gps?)`),
  fibonacci: fact('fibonacci(?: type| like)?'),
  sequenceKind: task(
    '(?:arithmetic (?:, or|,|or) geometric|geometric (?:, or|,|or) arithmetic)(?: (?:, or|,|or) neither)?',
    '(?:type|kind) of sequence',
  ),
  infinite: fact(`infinite(?= (?:geometric |arithmetic )?(?:${NAMED}|sum))|(?:up ?)?to infinity${IN_ONE}`),
  positiveTerms: fact(
    `(?:all (?:the |its |of the )?terms${OF_IT} are positive|positive terms|common ratio is positive)`,
    'positive(?= common ratio)',
  ),
  /** Its first value is the place. */
  nthTerm: property('{ordinal} term', ['expression', 'equation']),
  /** "The 4th and 9th terms are 10 and 25": two places, and any two values. */
  twoTerms: property(`{ordinal} and ${THE}{ordinal} terms?`, ['number', 'list']),
  lastTerm: property('(?:last|final) term', ['number', 'equation']),
  firstAndLast: property(`{ordinal} and ${THE}last terms?`, ['number', 'list']),
  middleTerm: property('middle terms?'),
  /** Its first value is how many. */
  firstTerms: property('{ordinal} {count} terms', ['expression', 'list'], 'Terms'),
  nextTerms: property(
    `next (?:{count} )?(?:terms?|numbers?)|{count} more terms|(?:what )?comes next|continue(?= the)`,
    [],
    'Next',
  ),
  /** How many, then the two ends. Its words may name the kind. */
  insertMeans: task(
    '(?:insert|find|write) {count} (?:(?:arithmetic|geometric) means?|terms?) between {number} and {number}',
    'insert {count} numbers? between {number} and {number}',
  ),
  /** "For what value of k will … be in AP?" */
  supposing: { role: 'telling', says: [`(?:will|would|do|are)(?<={letter} [a-z]+)(?= {list}.* ${NAMED})`] },
  fromTheEnd: fact('from the (?:end|last(?: term)?)(?: towards the {ordinal} term)?'),
  generalTerm: property(`general term|(?:explicit|position to term) ${FORMULA}|closed form`, [
    'expression',
    'equation',
  ]),
  recursiveFormula: property(`(?:recursive|recursion|term to term) ${FORMULA}|recurrence(?: relation)?`, [
    'equation',
  ]),
  commonDifference: property('common differences?', ['number']),
  commonRatio: property('(?:common|constant) ratios?', ['number']),
  termCount: property('number of terms|how many terms', ['number'], 'Number of terms'),
  hasTerms: fact(
    `(?:(?:up ?)?to|has|have|having|with|of|consists of|contains|there are) (?:{number}|{spelled}(?= terms (?:,|\\.))) terms${IN_ONE}`,
    '(?<={list} (?:, )?)(?:up ?)?to {count} terms',
  ),
  whichTerm: task('(?:which|what) term|(?:position|term number) of(?: the term)?'),
  isTerm: fact(
    `(?:an? (?:term|number|member) (?:of|in)|in(?<=(?:is|whether|if) {number} (?:is )?in))(?= ${DESCRIBED}${NAMED})`,
  ),
  isZero: fact('(?:is|be|equals?(?: to)?) zero(?<=(?:which|what) term .*)'),
  /** Its words say which way, and its last value is the bound unless that is 0. */
  firstPast: task(
    '{ordinal} (?:negative|positive) term|{ordinal}(?: term)? (?:to be|that is) (?:negative|positive)',
    `{ordinal} term${OF_IT} (?:(?:that|which) is |to be )?(?:(?:greater|more|less|bigger|larger|smaller) than|above|below|over|(?:to|that|which) exceeds?) {number}`,
  ),
  /** Its first value is how many. */
  partialSum: property(
    [
      `sum (?:of|to|up ?to) ${THE}(?:{ordinal} )?${HOW_MANY} terms`,
      '{ordinal} partial sum',
      `that of ${THE}(?:{ordinal} )?{count} terms(?<=sum of .*)`,
    ],
    SUM,
    'Sum',
  ),
  seriesSum: property(
    [
      `sums?(?= of (?:${DESCRIBED}terms(?: of| in|$| \\.)|${DESCRIBED}${NAMED}|{list}(?! and)))`,
      `(?:indicated |partial )+sums?|sum(?= is| of {number}(?! and))${IN_ONE}|adds? up to(?= {number})${IN_ONE}`,
    ],
    ['number'],
    'Sum',
  ),
  sigmaNotation: task('(?:summation|sigma) notation'),
  sumToInfinity: property('sum (?:up )?to infinity|infinite sum|sum of infinite terms', ['number']),
  converges: fact(
    'is defined(?= \\.|$)(?<=sum of .*)|converges?(?: or diverges?)?|convergent(?: or divergent)?|(?:has|have) a (?:finite )?sum(?= \\.| ,|$)',
  ),
  sumOfTwoTerms: property(`sum of ${THE}{ordinal}(?: term)? and ${THE}{ordinal} terms?`, ['number'], 'Sum'),
  /** Each holds the later place, the other place and the amount, in the order written. */
  termExceeds: fact(`{ordinal} term${OF_IT} exceeds ${THE}{ordinal} term by {number}`),
  termIsMore: fact(`{ordinal} term${OF_IT} is {number} (?:more|less|greater) than ${THE}{ordinal} term`),
  termIsTimes: fact(`{ordinal} term${OF_IT} is (?:{count} times|twice|double|thrice) ${THE}{ordinal} term`),
  /** "The first 20 odd numbers": its words say which numbers, and a last value what they are multiples of. */
  sumOfNumbers: task(
    `sum of (?:the |all )*{ordinal} ${HOW_MANY} (?:(?:(?:positive|natural|counting|odd|even) )+(?:numbers|integers)(?: divisible by {count})?|(?:positive )?multiples of {count})`,
  ),
} satisfies Vocabulary;
