import { fact, filler, noun, property, task, type Vocabulary } from './entry';

const AS = '(?:as|to|into|in|using|with) (?:an? |its |the |their )?(?:equivalent |corresponding )?';
const LOG = '(?:logarithm|log)';
const LOG_FORM = '(?:logarithmic|logarithm|log)';
const POWER_FORM = '(?:exponential|exponent|index)';
const FORM = '(?:form|equations?|notation|statements?)';
const JOINED = '(?:sums?|differences?|products?|(?:constant )?multiples?)';
const LAWS = '(?:propert(?:y|ies)|laws?|rules?|identities)';
const SPECIAL = '(?:natural|common)';
const WAY = '(?:growth|decay|increase|decrease|appreciation|depreciation)';
const PERCENT = 'percent(?:age)?';

/** Logarithms, the forms of a power, and exponential models. */
export const LOGARITHMS = {
  logarithm: noun(
    `(?:${SPECIAL} |base {expression} )?(?:${LOG}s?|logarithmic(?: (?:expressions?|equations?|functions?))?)`,
  ),
  logLaws: filler(
    `(?:(?:product|quotient|power|{spelled} to {spelled}|inverse) )?${LAWS} (?:of|for) ${LOG}s`,
    `${LOG_FORM} ${LAWS}|definition of (?:an? )?${LOG}s?|(?:like|common) bases?|along with|{spelled} to {spelled} property`,
    `by (?:converting|changing|rewriting) (?:it |the ${LOG_FORM} equation )?(?:to|in|into) ${POWER_FORM} form`,
    `from (?:${POWER_FORM}|${LOG_FORM}|radical)(?: form)?(?= to| into)|as far as possible`,
  ),
  toLogForm: task(`${AS}${LOG_FORM} ${FORM}|${LOG_FORM} form`),
  toExponentialForm: task(
    `${AS}${POWER_FORM} ${FORM}|${POWER_FORM} (?:form|notation)|(?<=(?:write|rewrite|express) [^.]*)(?:with|using) (?:an )?exponents?`,
    `(?<=(?:write|rewrite|express|convert) [^.]*)${AS}(?:rational|fractional) (?:exponents?|index|indices|powers?)(?: form)?`,
  ),
  toRadicalForm: task(
    `(?<=(?:write|rewrite|express|convert|change) [^.]*)${AS}radicals?(?: (?:form|expressions?|notation))?`,
  ),
  asPowerOf: fact('as an? (?:single )?power of {expression}'),
  expandLog: task(
    `${AS}${JOINED}(?: (?:, )?(?:(?:and|or|and or) )?(?:an? )?${JOINED})* of (?:simpler )?${LOG}s`,
  ),
  condense: task(`condensed?|(?:${AS})?(?:single|{spelled}) (?:${SPECIAL} )?${LOG}(?:ic expression)?`),
  changeOfBase: fact('changes? of base(?: (?:formula|rule|theorem|law))?'),
  /** Its value is the base, unless its words name one. */
  newBase: task(
    `${AS}(?:quotient|ratio) of (?:${SPECIAL} ${LOG}s|${LOG}s (?:using|with|in|to) (?:the indicated )?base(?: {expression})?)`,
    `(?<=(?:write|rewrite|express|convert|change) [^]*)(?:(?:to|in|using|with) base {expression}|(?:in terms of|using) ${SPECIAL} ${LOG}s)`,
  ),
  /** "in terms of log x and log y" */
  inTermsOfLogs: fact(
    'in terms of (?:{list} (?:, )?and )?{expression}(?<! {letter})(?: (?:, and|,|and) {expression})*',
  ),
  growthOrDecay: {
    role: 'task',
    label: 'Kind',
    says: [
      '(?:exponential )?growth (?:, )?or (?:exponential )?decay|(?:exponential )?decay or (?:exponential )?growth',
    ],
  },
  isGrowth: fact('exponential growth(?: functions?| models?)?'),
  isDecay: fact('exponential decay(?: functions?| models?)?'),
  /** Its words say whether it is the continuous rate. */
  percentRate: property(
    [
      `(?:continuous )?(?:${PERCENT} )?(?:(?:growth|decay)(?: or decay)? rate|rate of ${WAY}(?: or ${WAY})?)`,
      `${PERCENT} (?:rate(?: of change)?|(?:of )?(?:growth|decay)(?: or decay)?)`,
    ],
    ['number'],
    'Rate',
  ),
  growthFactor: property('(?:growth|decay)(?: or decay)? factor', ['number'], 'Factor'),
  initialValue: property('(?:initial|starting) (?:value|amount)', ['number']),
  /** Unlike the noun, it keeps two points from being read as a line. */
  exponentialThrough: fact(
    'exponential (?:function|equation|model|curve)(?= [^]*(?:through|points|{point}))',
  ),
  exponential: noun('exponential(?: (?:functions?|models?))?'),
} satisfies Vocabulary;
