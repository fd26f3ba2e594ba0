import { fact, noun, property, task, type Vocabulary } from './entry';

const SLOPE = '(?:slopes?|gradients?)';
const CENTRE = 'cent(?:er|re)';
const MIDPOINT = 'mid ?points?';
const CROSSES = '(?:cross(?:es|ing)?|cuts?|cutting|meets?|intersects?|intersecting)';
const SEGMENT = '(?:the |a )?(?:straight )?(?:line segment|line|segment|join|interval)';
const JOINING =
  '(?:joining|connecting|between|from|of|(?:passing |that passes )?through|with end ?points|whose end ?points are)';
/** Two points, and the words that make a segment of them. */
const ENDS = `(?:${SEGMENT} ${JOINING} )?(?:the )?(?:points? )?{point} (?:and|to|,) {point}`;
const OR = '(?:, or|,|or)';
const TRIANGLE = '(?:equilateral|scalene|(?:isosceles )?right(?: angled)?(?: isosceles)?|isosceles)';
const QUADRILATERAL = '(?:square|rectangle|rhombus|parallelogram)';

/** Points, lines and circles in the coordinate plane. */
export const LINES = {
  line: noun(
    '(?:straight )?lines?(?: {number}(?= \\.| and line))?',
    '(?:line )?segments?|join(?:s|ing)?(?= of| the| {point})|connecting|end ?points?|between(?= (?:the|each|{spelled}|{point}))',
    `from(?= (?:the )?(?:point )?{point})|${SLOPE} formula|point ${SLOPE} formula|(?:distance|${MIDPOINT}|section) formula`,
  ),
  triple: noun('ordered triples?'),
  /** Its points come later, under a heading. */
  throughGiven: noun(
    '(?:contain(?:s|ing)?|pass(?:es|ing)? through)(?= (?:the |a |each )(?:given |following |pairs? |{spelled} )+)',
  ),
  plane: noun(
    '(?:on |in )?(?:the |a )?(?:same )?(?:(?:rectangular|cartesian|coordinate|xy|{expression}) (?:coordinate )?(?:plane|system|grid)|set of axes|axes|grid)',
    '(?:is|are|when) (?:graphed|drawn|plotted)|without (?:graphing|drawing|plotting)|by plotting points|(?:a )?table of values',
  ),
  /** A point or a number belongs to a graph or an equation. */
  liesOn: noun(
    '(?:is|are) (?:an? |the )?solutions?(?<=given (?:[a-z]+ ){0,3}(?:is|are) (?:an? |the )?solutions?)',
    'l(?:ies?|ying) on|on(?= (?:the |a |this |its )?(?:straight )?(?:graph|line|curve|circle|parabola))|satisf(?:y|ies|ying)|(?<=(?:which|what) [^.]*)solves(?! for)',
  ),
  /** Its value is the point, the number or the x = 3 that fits. */
  isRoot: fact(
    '(?:{point}|{assignment}|{number}) (?:is|be) (?:an?|{spelled}(?: of the)?) (?:solution|root|zero)e?s?(?: of| to| for)?',
  ),
  slope: property(SLOPE, ['number'], 'Slope'),
  /** Two points, then the slope between them. */
  slopeIs: fact(`${SLOPE} of ${ENDS} (?:is|equals|be) {expression}`),
  verticalLine: fact(
    `vertical(?= line)|(?:is|be) vertical|(?:undefined|no) ${SLOPE}|(?:${SLOPE}|{letter}) (?:is )?undefined`,
  ),
  horizontalLine: fact(
    `horizontal(?= line)|(?:is|be) horizontal|zero ${SLOPE}|${SLOPE} (?:is|of|equals) zero`,
  ),
  xIntercept: property('(?:[xt]|horizontal) intercepts?', ['number', 'point', 'list'], 'x-intercept'),
  yIntercept: property('(?:y|vertical) intercepts?', ['number', 'point'], 'y-intercept'),
  intercepts: property('intercepts?'),
  /** Its words say which axis, or that both are meant. */
  crossesAxis: task(`${CROSSES} the (?:[xy] axis|(?:coordinate )?axes)`),
  crossesAxisAt: fact(`${CROSSES} the [xy] axis at (?:the point )?(?:{point}|{number})`),
  xAxis: fact('x axis'),
  yAxis: fact('y axis'),
  origin: fact('(?:(?:pass(?:es|ing)? |go(?:es|ing) )?through (?:the )?)?origin'),
  slopeInterceptForm: task(`${SLOPE} (?:y )?intercept (?:form|equation)`),
  pointSlopeForm: task(`point ${SLOPE} (?:form|equation)`),
  generalForm: fact('general form'),
  /** "where a, b and c are integers" */
  wholeCoefficients: noun('(?:with )?(?:integer|integral|whole number) coefficients'),
  parallel: fact('parallel'),
  perpendicular: fact('perpendicular|at right angles'),
  parallelOrPerpendicular: task(
    `(?:parallel ${OR} perpendicular|perpendicular ${OR} parallel)(?: ${OR} neither(?: parallel nor perpendicular)?)?`,
  ),
  perpendicularBisector: property([
    '(?:perpendicular|right) bisector',
    '(?:relation between {letter} and {letter} (?:such that|so that|if)|locus of) (?:the |a )?(?:point )?(?:{point} )?(?:(?:which |that )?is )?equidistant from',
  ]),
  tangentLine: fact('tangent(?: line)?(?= to| at)|touch(?:es|ing)?'),
  consistency: task(
    '(?:consistent or inconsistent|consistent(?= \\.|$| or not))|classify the system',
    `intersect at a point , are parallel ${OR} (?:are )?coincident|(?:intersecting , parallel|parallel , intersecting) ${OR} coincident`,
  ),
  numeral: noun('(?<=^|quadrant )(?:ii|iii|iv)'),
  intersection: property('(?:points? of )?intersections?(?: points?)?', [], 'Intersection'),
  linesMeet: task('intersects?|meets?|cross(?:es)?(?! multipl)'),
  /** Its value is how many. */
  someSolutions: task(
    '(?<=(?:find|write|give|list|down|name) (?:any |at least )?){count} (?:different )?(?:solutions|ordered pairs)(?: (?:to|for|of))?',
  ),
  /** Its words say which. */
  triangleMeasure: task(
    '(?:area|perimeter) of (?:the |a )?triangle(?=.* {point})',
    '(?<={point} .*)(?:area|perimeter) of (?:the |this )?triangle',
  ),
  centroid: task('centroid(?: of (?:the |a )?triangle)?'),
  /** Its words say which. */
  isShape: fact(
    `(?<={point} .*)(?:(?:vertices|corners) of|forms?|is) an? (?:${TRIANGLE} triangle|${QUADRILATERAL})(?: taken in order)?`,
    `(?<=triangle .*{point} .*)is ${TRIANGLE}(?= \\.|$)`,
  ),
  shapeKind: task('(?:type|kind) of (?:quadrilateral|triangle)(?: formed)?(?: , if any ,)?'),
  corners: noun(
    '(?:triangle (?:{expression} )?(?:has|with) )?vertices(?: of (?:a |the )?triangle)?|formed by',
  ),
  quadrant: property('quadrants?(?: or (?:on which )?axis)?(?: in which)?'),
  located: noun('located|lies?(?: in(?: the)?(?= \\.|$))?'),
  /** Its value is an ordinal, a digit, or a Roman numeral read as letters. */
  inQuadrant: fact('in quadrant (?:{expression}|i|ii|iii|iv)|in the {ordinal} quadrant'),
  distance: property(
    ['distance(?: between)?|how far apart', `length(?= of (?:${SEGMENT}|{expression}))`],
    ['number'],
  ),
  /** Two points, then the distance between them. */
  distanceIs: fact(`(?:distance (?:between|from)|length of) ${ENDS} (?:is|equals|be) {number}`),
  giving: noun('(?:giving|leaving|writing) (?:your|the) (?:answers?|equation)'),
  asDescribed: noun('described|conditions|each set of information|for irrational answers'),
  alsoRounded: noun('(?:and )?(?:then )?find (?:the|a) decimal approximation'),
  units: noun('(?<={number} )units?(?= \\.|$| ,| and)'),
  equidistant: fact('{point} (?:is|be) equidistant from (?:the )?(?:points )?{point} and {point}'),
  /** Its words say which axis. */
  equidistantPoint: task('point on (?:the )?[xy] axis (?:(?:which|that) is )?equidistant from'),
  collinear: fact('coll?inear|(?:lie )?on (?:the same|a) (?:straight )?line(?= \\.|$)'),
  midpoint: property(MIDPOINT, [], 'Midpoint'),
  /** The midpoint is the last of its values. */
  midpointIs: fact(
    `${MIDPOINT}(?: of (?:${SEGMENT} )?{expression}| of ${SEGMENT}| of ${ENDS})?(?: is| at| is at| has coordinates)? {point}`,
    `{point} is the ${MIDPOINT}`,
  ),
  otherEndpoint: task('(?:other|missing|second) end(?: ?point)?'),
  oneEndpoint: noun('{spelled} end(?: ?point)?'),
  /** Two points and a ratio. */
  section: task(
    `divid(?:es|ing) ${ENDS} (?:internally )?in (?:the |a )?ratio (?:of )?{ratio}(?: internally)?`,
  ),
  /** The dividing point if it is no axis, then the two ends. */
  sectionRatio: task(
    `(?:ratio in which|in what ratio does) (?:the )?(?:(?:point )?{point}|[xy] axis) divides? ${ENDS}`,
    `ratio in which ${ENDS} is divided by (?:the )?[xy] axis`,
  ),
  trisection: task('points of trisection'),
  circle: noun('circles?'),
  centre: property(`${CENTRE}(?:d|ed)?`, ['point'], 'Center'),
  centreAtOrigin: fact(`${CENTRE}(?:d|ed)? (?:is )?(?:at )?(?:the )?origin`),
  radius: property('(?:length of (?:the |its |a )?)?radius', ['number']),
  diameter: property('(?:length of (?:the |its |a )?)?diameter', ['number']),
  diameterEnds: fact(
    '(?:end ?points|ends|extremities) of (?:a|the|its|whose) diameter|diameter (?:has |with |having )(?:the )?(?:given )?end ?points',
  ),
} satisfies Vocabulary;
