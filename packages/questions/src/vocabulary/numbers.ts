import { anyUnit } from '../units';
import { fact, filler, noun, property, task, type Vocabulary } from './entry';

const LEAST = '(?:least|lowest|smallest)';
const GREATEST = '(?:greatest|largest|highest|biggest)';
/** "Second" comes as an ordinal. */
const UNIT = `(?:(?:square |cubic |fluid )?(?:${anyUnit(({ one, many }) => [one, many])}|{ordinal}))`;
const MEASURE = `${UNIT}(?: per ${UNIT}(?: squared)?)?`;
const NAME = '(?:[a-z]+|{letter}|{list})';
const SCALE = '(?:degrees? )?(?:celsius|centigrade|fahrenheit)';
/** What is counted, as in "12 ounces of juice". A word that changes the number is not one. */
const THING =
  '(?!(?:dozens?|hundreds?|thousands?|[mb]illions?|lakhs?|crores?|pairs?|half|percent|times|more|less|to|per|in|for|on|as|and|or|is|are|of|by|if|with|into|between|among|every|each|round|rounded|using)(?: |$))(?:square |cubic |fluid )?[a-z]+(?: of [a-z]+)?';

/** Holds only in a question that has these words somewhere. */
function beside(words: string): string {
  return `(?:(?<=(?:${words}).*)|(?=.*(?:${words})))`;
}

const WAY = '(?:directly|inversely|jointly|indirectly)';
const AS = `(?:(?:varies |is )?(?:${WAY} )?(?:as|with|proportional to|proportionally (?:to|with))|(?:varies |is )?in (?:direct|inverse) proportion (?:to|with))`;
const POWER = '(?:(?:square|cube)(?: root)?|{ordinal} (?:power|root)|product) of';
const FACTOR = `(?:(?:the )?${POWER} )?(?:{expression}|{list})(?! is| equals| varies)`;
const IN_VARIATION = beside('varies|vary|proportion');
const VALUE = '(?:{assignment}|{letter} (?:is|equals|is equal to) {number})';
const DATA = '(?:the )?(?:numbers |data |observations |values )?{list}(?: (?:, )?and {expression})?';

const DIVISIBLE = '(?:(?:that|which) )?(?:are )?(?:divisible by|multiples of) {count}';
const FAMILY = `(?:(?:positive )?multiples of {count}|primes|(?:(?:positive|natural|counting|odd|even|prime) )*(?:numbers|integers)(?: ${DIVISIBLE})?)`;

/** Factors and multiples, ratios and units, variation, and averages. */
export const NUMBERS = {
  gcf: property(
    '(?:greatest|highest|largest) common (?:monomial )?(?:factors?|divisors?)|gcf|gcd|hcf',
    [],
    'GCF',
  ),
  lcm: property(`${LEAST} common multiples?|lcm`, [], 'LCM'),
  lcd: property(`(?:${LEAST} )?common denominators?|lcd`, ['expression'], 'LCD'),
  /** Its words say which, and its last value is it. */
  commonIs: fact('(?:gcf|gcd|hcf|lcm)(?: of {spelled} numbers)? is {number}'),
  /** Its last value is the number that is known. */
  otherNumber: task(
    '(?:if )?{spelled} (?:of (?:the numbers|them)|number) is {number} [,.] (?:then )?(?:find|what is) the other(?: number)?(?<=(?:lcm|common multiple).*)',
  ),
  byListing: noun(
    '(?:listing|list)(?: the)? (?:multiples|factors)(?: method)?(?<=(?:by|using|use) .*)|multiples method',
  ),
  byEuclid: noun("euclid(?:'s|ean)(?: division)? (?:algorithm|lemma)"),
  factorMethod: filler(
    'prime factor(?:s|i[sz]ation) method|(?:by|using|applying) (?:the )?prime factor(?:s|i[sz]ation)(?: method)?',
    '(?:give|giving|write|leave|leaving) your answers? in (?:index|exponent|exponential) (?:form|notation)(?<=prime.*)',
    '(?:factor tree|ladder|tree) method|factor trees?|in index (?:form|notation)|(?:pairs? of |set of )?integers(?<=(?:hcf|lcm|gcf) .*)',
  ),
  arrange: filler(
    '(?:order|arrange|sort)(?=.* (?:least|smallest|greatest|largest|ascending|descending|increasing|decreasing|size))',
  ),
  ordered: task(
    `(?:in order )?(?:from )?(?:${LEAST} to ${GREATEST}|${GREATEST} to ${LEAST})|in (?:ascending|descending|increasing|decreasing) order(?! of (?:power|degree|exponent))`,
    `in order of size(?: [,.])? start(?:ing)? with the (?:${LEAST}|${GREATEST})`,
  ),
  betweenWholes: task(
    '(?:estimate )?between (?:which |what )?{spelled} (?:consecutive )?(?:whole numbers|integers)(?: does| is)?',
    'estimate(?=.* between {spelled} (?:consecutive )?(?:whole numbers|integers))',
  ),
  rootWords: filler('(?:square|cube) roots?(?= between)|(?<=estimate (?:each|the) )roots?(?= between)'),
  equivalentFractions: task(
    'build up(?: (?:the )?denominators?)?(?: each fraction)?(?: by finding)?',
    '(?:as |to |into )?(?:an )?equivalent (?:fractions|rational expressions)(?= (?:with|using|that have))',
  ),
  hasDenominator: fact(
    '(?:the given |a |the )?denominator (?:of |is )?{expression}(?<=equivalent (?:fractions|rational) .*)',
  ),
  allFactors: task(
    '(?:all (?:of )?(?:the )?|(?<=(?:list|find|write|write down|are) (?:the )?))(?:factors|divisors)(?= of (?:the given number|{number}))',
  ),
  /** Its values are the divisors. */
  divisibleBy: fact('(?:exactly |evenly )?divisible by {numbers}|a multiple of {number}'),
  /** The divisor, then the number. */
  dividesInto: fact('{number} (?:is )?a (?:factor|divisor) of {number}'),
  /** Whole numbers that words describe. The words say what each value is. */
  family: fact(
    `{ordinal} {count} ${FAMILY}`,
    `${FAMILY} (?:(?:that |which )?(?:lie|lying|are there|are) )?(?:between {number} and {number}|from {number} to {number})(?: (?:, )?(?:both )?inclusive)?(?: ${DIVISIBLE})?`,
    `${FAMILY} (?:less than|below|under|up ?to) {number}`,
    `{count} digit ${FAMILY}`,
  ),
  howManyOf: task(`how many(?= (?:{count} digit )?${FAMILY})`),
  totalOf: task(
    `sum(?= of (?:all |the |of )*(?:(?:{count} digit|{ordinal} {count}) ${FAMILY}|${FAMILY} (?:between|from|lying|less|below|under|up)))`,
  ),
  primeOrComposite: task('prime or (?:a )?composite(?: number)?'),
  isPrime: fact('(?:a )?prime(?: number)?(?= \\.|$)(?<={number} (?:is )?(?:a )?prime(?: number)?)'),
  isRational: fact('(?:an? )?rational(?: number)?(?= \\.|$)'),
  isIrrational: fact('(?:an? )?irrational(?: number)?(?= \\.|$)'),
  rationalOrNot: task('(?:rational or (?:an )?irrational|irrational or (?:a )?rational)(?: numbers?)?'),
  classify: filler(`classify${beside('irrational')}`),

  ratio: noun('ratios?', 'rates?(?= as a fraction)|(?<=as a fraction )of whole numbers'),
  /** "48 to 32", "140 calories per 12 ounces": its words name the units. */
  comparison: fact(
    `{number}(?: ${THING})?(?: to {number}(?: ${THING})?)+${beside('ratios? |ratios?$|unit rate|rate as a')}`,
    `{number} ${THING} (?:per|in|for|on|every|costs?) {number}(?: ${THING})?${beside('unit (?:rate|price|cost)|rate as a')}`,
    `{number} (?:per|in|for) {number}(?: ${THING})?${beside('unit (?:rate|price|cost)|rate as a')}`,
  ),
  /** Its value says which: the third or the fourth. */
  proportional: task('{ordinal} proportional(?: to)?'),
  inProportion: fact('in proportion(?= \\.|$| or not)'),
  geometricMean: property('mean proportional(?: between)?|geometric mean(?: between)?'),
  unitRate: task('(?:as a )?unit (?:rate|price|cost)s?'),
  /** The amount and the ratio. */
  share: task(
    `(?:divide|share|split) {number}(?: ${THING})?(?: into {spelled} parts| (?:between|among) (?:{spelled} [a-z]+|${NAME}(?: , ${NAME})?(?: ,)? and ${NAME}))? in(?:to)? (?:the |a )?ratio (?:of )?{ratio}`,
  ),
  /** Its words hold both measures. */
  conversion: task(
    `{number} ${MEASURE} (?:to|into|in|as) ${MEASURE}(?! per| of)`,
    `how many ${MEASURE} (?:(?:are|is)(?: there)?(?: in)?|in|make|equal) (?:{count}|an?) ${MEASURE}(?! per| of)`,
  ),
  temperature: task(`{number} ${SCALE} (?:to|into|in) ${SCALE}`),
  conversionWords: filler('dimensional analysis|unit conversions?|(?:the )?units(?<=convert (?:the )?units)'),

  /** The subject, then what it varies with. Its words say how. */
  varies: fact(
    `{letter} (?=varies|is [a-z ]*proportion)${AS} ${FACTOR}(?: (?:, and|,|and) (?:${AS} )?${FACTOR})*`,
  ),
  /** Values that hold together: "y = 8 when x = 2". */
  together: fact(`${VALUE}${IN_VARIATION}(?:(?: ,)?(?: (?:and|when|then))* ${VALUE})*`),
  constantOfVariation: property(
    'constant of (?:variation|proportionality)|(?:variation|proportionality) constant',
    ['number'],
    'Constant',
  ),
  variationWords: filler(
    `(?:(?:that |which )?(?:relates?|relating|connects?|connecting|linking)(?: {letter} (?:and|to) {letter})?|(?:that )?(?:express(?:es|ing)?|describ(?:es?|ing)) the relationship(?: described)?|using (?:that|this) constant|relationship|a quantity)${IN_VARIATION}`,
    '(?:direct|inverse|joint) (?:variation|proportion)',
  ),

  data: noun(
    '(?:set of )?data(?: sets?| values)?|(?:sets?|list|group) of (?:numbers|values|fractions)|observations|scores',
  ),
  dataCount: fact(
    `(?:(?:here|these) are )?{count} (?:numbers|values|observations)${beside('mean|median|mode|range|quartile|average')}`,
  ),
  mean: property('(?:arithmetic )?mean|average(?! rate| speed| velocity)'),
  /** The data, then their mean. */
  meanIs: fact(`(?:mean|average) of ${DATA} is {number}`),
  standardDeviation: property('(?:population |sample )?standard deviation'),
  variance: property('(?:population |sample )?variance'),
  meanDeviation: property(
    'mean absolute deviation|mean deviation (?:about|from) the mean',
    [],
    'Mean absolute deviation',
  ),
  median: property('median'),
  mode: property('modes?|modal value'),
  lowerQuartile: property('lower quartile'),
  upperQuartile: property('upper quartile'),
  /** Its value says which. */
  quartile: property('{ordinal} quartile'),
  quartiles: property('(?:(?:lower and upper|upper and lower) )?quartiles'),
  interquartileRange: property('inter ?quartile range|iqr'),
  fiveNumbers: property('{spelled} number summary'),
} satisfies Vocabulary;
