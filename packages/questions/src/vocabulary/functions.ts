import { fact, noun, property, task, type Vocabulary } from './entry';

const OR = '(?:, or|,|or)';
const ASYMPTOTES = 'asymptotes?';
const SLANT = '(?:slant|oblique)';
/** "vertical and horizontal asymptotes" names the first kind by one word. */
const ANOTHER_KIND = `(?= (?:(?:, and|,|and) (?:the |any )?(?:vertical|horizontal|${SLANT}) )+(?:or ${SLANT} )?${ASYMPTOTES})`;
const ONE_TO_ONE = '(?:{spelled} to {spelled}|{spelled} {spelled}|injective|invertible)';
const OF_A_TREND = '(?:(?=[^.]* (?:in|de)creas)|(?<=(?:in|de)creas[^.]*))';

const WAY = '(?:to the )?(?:left|right|up|down)(?:wards?)?';
const MOVED = '(?:shift|translat|mov|slid)(?:e|es|ed|s|ing|ion)?';
const ALONG = '(?:vertical|horizontal)(?:ly)?';
const SCALED = '(?:stretch|compress|shrink|shrunk|dilat)(?:e|es|ed|s|ing|ion)?';
const FACTOR = '(?:by|with|of) (?:a )?(?:(?:scale )?factor (?:of )?)?{count}';

/** Functions and relations: what can be asked of one, and how its graph is moved. */
export const FUNCTIONS = {
  functionKind: noun(
    '(?:rational|radical|(?:square|cube) root|absolute value|reciprocal|cubic|piecewise(?: defined)?|composite|toolkit|parent|original|real(?: valued)?) functions?',
    '{spelled} real(?: valued)? functions',
    'piecewise|function (?:notation|values?)|(?:by |using |use )?(?:function )?composition|composite|inputs?|outputs?',
    `(?<=(?:the|each|of|given|following) )${ONE_TO_ONE} functions?`,
    '(?:if|where) (?:it|they|any|{spelled}) exists?|if (?:there are )?any|any(?= (?:vertical|horizontal|holes|asymptotes))',
    'if (?:it|they) do(?:es)? not exist , write (?:dne|{expression})|assuming that the function (?:{letter} )?is {spelled} to {spelled}|for all real (?:numbers |values of )?{letter}',
    'for (?:all )?real numbers? {letter}(?: (?:or|and) {letter})?|(?:is|are) given by|given by',
  ),
  relation: noun(
    'relations?|relationship(?<!(?:varies|proportion).*)(?!.*(?:varies|proportion))|mapping|(?:the |each )?sets? of (?:ordered pairs|points|functions)',
  ),
  domain: property(
    '(?:(?:natural|implied|maximal|largest possible|restricted) )?domains?',
    ['interval', 'inequality', 'list'],
    'Domain',
  ),
  range: property('ranges?', ['interval', 'inequality'], 'Range'),
  excludedInputs: task(
    '(?:(?:that|which) )?(?:must|should|has to|have to|needs? to) be excluded from (?:the|any|a) domain',
    '(?:(?:that|which) )?(?:cannot be (?:included )?in|(?:is|are) (?:not in|excluded from)) (?:the|any) domain',
  ),
  /** An answer's set is given so anyway. */
  setWording: noun('(?:is )?the set of all real numbers(?= \\.|$)|(?:set builder|inequality|set) notation'),

  /** Its words say which sign. */
  outputsBeyond: fact('(?<=function (?:values? )?(?:is )?)(?:less|greater) than(?: or equal to)? {number}'),

  inverse: property('inverses?(?: functions?| relation)?(?! vari| proportion)', [], 'Inverse'),
  areInverses: fact(
    '(?:are|is) (?:the )?inverses?(?: functions?)?(?: of (?:each other|{spelled} another))?(?<!(?:what|which) (?:is|are) [a-z ]*)',
  ),
  oneToOne: fact(ONE_TO_ONE, 'has an inverse(?: function)?'),
  /** "Find a domain on which f is one-to-one and non-decreasing." */
  invertiblePart: task(
    `(?:a )?domain on which (?:each |the )?(?:function )?(?:{letter} )?is ${ONE_TO_ONE} and non ?decreasing`,
  ),
  restrictedToIt: noun('restricted to (?:that|this) domain'),
  withItsInverse: noun('(?:and |then )?graph both the function and its inverse'),

  isFunction: fact(
    '(?:is|are|be|represents?|defines?|describes?) (?:y as |{letter} as )?(?:a function|functions)(?: of {letter})?(?! that| whose| with| for which)(?<!(?:{letter}|{call}) is a function)',
    '(?<=(?:relation|{list}|{point}|{equation}|this|it|not) )a function(?= \\.|$| or| of {letter})(?: of {letter})?',
  ),
  orNot: noun('(?<=whether )or not|or not(?= \\.|$)'),

  parity: task(`(?:even ${OR} odd|odd ${OR} even)(?: ${OR} neither)?(?: functions?)?`),
  /** Its words say which. */
  hasParity: fact('(?:is|are) (?:an )?(?:even|odd)(?: function)?(?= \\.|$)|(?:even|odd) function'),

  averageRate: property('(?:average )?rate of change', ['number'], 'Average rate of change'),
  givenInterval: noun(
    '(?:on|over) the (?:(?:given|specified|indicated) intervals?|intervals? (?:specified|given|indicated|shown))',
  ),
  decomposition: task(
    '(?:{spelled} )?functions (?:{call} and {call}|{letter} and {letter}) (?:so|such)(?: that)? (?:the given function can be expressed as )?{equation}',
    'as (?:a|the) composit(?:ion|e) of {spelled} (?:simpler )?functions',
  ),
  differenceQuotient: property('difference quotient'),

  verticalAsymptote: property(`vertical ${ASYMPTOTES}|vertical${ANOTHER_KIND}`, ['assignment']),
  horizontalAsymptote: property(`horizontal ${ASYMPTOTES}|horizontal${ANOTHER_KIND}`, ['assignment']),
  slantAsymptote: property(`${SLANT} ${ASYMPTOTES}|${SLANT}${ANOTHER_KIND}`),
  endAsymptote: property(`horizontal or ${SLANT} ${ASYMPTOTES}`, ['assignment'], 'Asymptote'),
  asymptotes: property(ASYMPTOTES, ['assignment'], 'Asymptote'),
  holes: property('holes?|removable discontinuit(?:y|ies)', ['point'], 'Hole'),

  /** Its words say which. */
  trend: fact('(?:strictly |always )?(?:increas|decreas)(?:ing|es)(?! order| by)'),
  trends: task(
    `(?:increasing (?:${OR}|and) decreasing|decreasing (?:${OR}|and) increasing)(?: (?:${OR}|and) constant)?`,
  ),
  whereItIs: property(
    [
      `(?:(?:(?:on|over|for) )?(?:which|what) intervals?|intervals? (?:(?:on|over|in|for) which|where))${OF_A_TREND}`,
      `(?<=^|\\. |(?:find|determine|state) )where${OF_A_TREND}`,
    ],
    [],
    'Interval',
  ),
  /** Its words say which. */
  trendIntervals: task('intervals? of (?:increase(?: and decrease)?|decrease)'),

  /** "has a solution between 2 and 3" */
  rootBetween: fact(
    '(?:has|have|there is) (?:a|(?:at least )?{spelled}) (?:real )?(?:solution|root|zero) (?:(?:that )?lies )?between (?:{number}|{assignment}) and (?:{number}|{assignment})',
    '(?:has|have|there is) (?:a|(?:at least )?{spelled}) (?:real )?(?:solution|root|zero) (?:with)?in the (?:given interval|interval {interval})',
  ),
  signChange: noun(
    'intermediate value theorem|(?:a )?(?:change of sign|sign change)|(?:a )?graphing (?:calculator|utility)',
  ),

  /** Its words say how: "3 units left", "reflected in the x-axis". */
  moved: fact(
    `(?:${MOVED} )?(?:${ALONG} )?(?:by |of )?{count} (?:units? )?${WAY}|(?:${MOVED} )?${WAY} (?:by )?{count}(?: units?)?`,
    '(?:reflect(?:s|ed|ing|ion)?|flip(?:s|ped|ping)?) (?:it )?(?:over|across|in|about|on|through) the [xy] axis',
    `(?:${ALONG} ${SCALED}|${SCALED} ${ALONG}) ${FACTOR}`,
  ),
  moving: noun(
    `${MOVED}(?= of| the| {call}| {letter}| {definition}| {equation})|(?:that )?results? (?:when|from)|resulting|obtained|new(?= function| equation| graph| curve)`,
    '(?:transformed|translated|shifted)(?= function| graph)|followed by|after(?= (?:an? |it is |being )?(?:shift|translat|reflect|vertical|horizontal))',
  ),
  imagePoint: task('corresponding point|image of (?:this|the) point'),
  transformations: task(
    '(?:describe (?:fully )?)?(?:the |each |all )?(?:single |sequence of )?transformations?(?: (?:that|which) (?:maps?|takes?))?',
    'describe how|how (?:does|is)(?= the graph)|describe the (?:shift|translation)s?',
  ),
  comparedWith: noun(
    'compared? (?:to|with)|related to|onto|(?:is )?(?:a )?transformation of(?= the (?:graph|original|toolkit|parent))',
  ),
} satisfies Vocabulary;
