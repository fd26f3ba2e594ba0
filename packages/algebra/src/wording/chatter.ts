/** Words that cannot change what is asked, even beside a request or in a problem's own text. */
const HARMLESS = `
a about again algebra all also am an and answer answers any anyone appreciate appreciated are as asap assignment
assume at be because been before below bit book but by calculator can carefully class clear clearly
completely confused confusing correct could cheers detail detailed details determine did difficult directions do does
doing done down due each easy equation equations exact exactly exam example exercise exercises explain explained
explaining explanation expression expressions fast figure final find following for form formula fraction fractions
from fully get give given go going got guide hard has have having hello help here hey hi homework how hw i i'd i'm
i've if im image in indicated inequalities inequality instructions into is it it's its just kindly know learn
let like little look lost lot love math mathematics maths me method more morning much must my necessary need
needed next now of ok okay on operation operations or out over paper perform photo picture please pls plz
polynomial polynomials possible practice problem problems quadratic question questions quick quickly quiz radical
radicals really result review revision right said school see should show showing simple simply slowly so
solution solutions some someone sorry start step steps struggling stuck study studying sure teach teacher tell test
textbook thank thanks that the them then these this through thx to today tomorrow tonight too tricky trinomial
trouble try trying ty understand urgent us use using value values variable variables very walk want was way we what
what's whats when where why will with work working workings worksheet would write you your
binomial binomials monomial monomials system systems simultaneous
simultaneously algebraically
afternoon any1 bro brother dad evening everything exams friend friends gonna hate helping helps idk lmao lol mom mum
myself omg plss put quizzes rn sir sister soon teaching tests thing tmr tmrw ugh uh um ur wanna week yo`;

const HARMLESS_WORDS = new Set(HARMLESS.trim().split(/\s+/));

export function isChatter(word: string): boolean {
  return HARMLESS_WORDS.has(word.toLowerCase().replace('’', "'"));
}

/** Whole phrases that change nothing, though their words alone might. Each is the source of a regular expression. */
export const HARMLESS_PHRASES: readonly string[] = [
  String.raw`(?:absolute[- ]value|linear|rational|exponential|logarithmic|compound) (?:equations?|inequalit(?:y|ies)|expressions?|systems?)`,
  String.raw`(?:question|problem|exercise|example|number|no\.?|page|pg\.?|chapter|ch\.?|section|lesson|unit|grade|part|step|q|#)\s*#?\s*\d+(?:\.\d+)?[a-h]?(?=\s*$|[.:,)]|\s+[a-z]{2})`,
  String.raw`part [a-h]|algebra (?:[12]|ii?)(?=\s*$|[.:,]|\s+[a-z]{2})|\d+(?:st|nd|rd|th) grade`,
  String.raw`(?:do ?n['’]?t|do not|can['’]?t|cannot|not) (?:really )?(?:understand|get|know|sure|figure)`,
  String.raw`no (?:idea|clue)|without (?:using )?a calculator|by hand|step[- ]by[- ]step|keep getting|wrong answer|(?:this|that|last|next|hard) one`,
  String.raw`(?:in|using|with) interval notation|on (?:a|the) number line|graph the solution(?: set)?|solution set`,
  String.raw`(?:with|using) (?:only )?positive (?:exponents|indices)(?: only)?`,
  String.raw`(?:the )?order of operations|pemdas|bodmas|bidmas|(?:laws?|rules?|properties) of (?:exponents|indices)`,
  String.raw`(?:check|checking) for extraneous (?:solutions|roots)|(?:and|then) (?:check|verify)`,
  String.raw`(?:state|list|give) (?:the |any )?(?:restrictions|excluded values)`,
  String.raw`(?:can|could|thank) u|like i(?:['’]m| am) (?:\d+|five)|(?:first|next|last) step|last (?:night|week|question)`,
  String.raw`i (?:got|get|think(?: it['’]s| it is)?) (?:[a-z] ?= ?)?-?[\d./]+|is that (?:right|correct)`,
  String.raw`(?:no|without) (?:negative exponents|rounding)|(?:do ?n['’]?t|do not) round`,
  String.raw`(?:one|two|multi)[- ]step (?:equations?|inequalit(?:y|ies))|proportions?|(?:unknown|missing)(?: numbers?| values?)?(?=\W*$|[.:] )`,
  String.raw`(?:and|then|by) graph(?:ing)?(?: (?:it|(?:its|their|the|each) solutions?(?: sets?)?))?|remember to|make sure|be sure to`,
  String.raw`contain (?:only positive|no negative) exponents|such that|satisf(?:y|ies)|makes|true(?=\W*$)`,
  String.raw`real (?:solutions?|numbers?)|in degrees`,
];
