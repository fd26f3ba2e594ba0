import { condition, filler, task, type Vocabulary } from './entry';

const ANSWERS = '(?:answers?|results?|solutions?)';
const LAW = '(?:commutative|associative|identity|inverse|distributive)';
const WHICH = '(?:each |the |your |all |all (?:of )?(?:the|your) )?';
const FIND = "(?:find|identify|state|list|name|give|determine|what(?:'s| is| are))";

/** What a textbook prints over a set of exercises, beyond what it asks. */
export const HEADINGS = {
  signpost: filler(
    'consider|whenever|wherever|algebraic|writing|expressing|giving|leaving|described|requested|required|corresponding',
    'write the coordinates of each intercept(?<=intercept.* \\. .*)',
    'unless (?:otherwise (?:indicated|stated|told)|(?:indicated|stated|told) otherwise)|either method|requiring simplification',
    'with (?:(?:variables|constants|unknowns)(?: and (?:variables|constants))? on both sides|(?:fraction(?:al)?|decimal) coefficients)(?<=solve [^.]*)',
    '(?<=exact [a-z]+ and (?:an? |the |its )?)decimal approximation|(?<=find (?:all )?(?:the )?)x values(?= such that| for which)',
    'by rewriting the exponential expression|(?:using|use) (?:the )?(?:natural|common) (?:logs?|logarithms?)(?<=solve [^]*)',
    'in general|formally|manually|mentally|analytically|where applicable|if applicable|as required',
    '(?:with |using |use )?the (?:methods|techniques|strategies)(?: (?:shown|given|taught|learned))? (?:in|of|from) this (?:section|chapter|lesson)',
    `(?:justify|justifying|explain|explaining|support) your (?:${ANSWERS}|reasoning|thinking)|giv(?:e|ing) (?:a )?reasons?(?: for your ${ANSWERS})?`,
    'descriptions?|(?<=the )term described|divisibility (?:tests?|rules?)|(?<=(?:estimate|approximate) (?:each|the) )(?:square |cube )?roots?(?! of)',
    'approximate(?= (?:each|the) (?:square |cube )?roots?.*(?:places?|nearest))',
    '(?:with the help of|by drawing|using) a (?:reference|right) triangle',
  ),
  /** Ways that the steps take anyway, or that reach the same answer. */
  sameAnswer: filler(
    `${LAW}(?: (?:, and|,|and|or) ${LAW})+ (?:properties|laws)|(?:commutative|associative) (?:propert(?:y|ies)|laws?)(?: of (?:addition|multiplication))?`,
    'properties of (?:real numbers|equality|radicals|zero|identities , inverses (?:, )?and zero)',
    '(?:vertical|horizontal|box|grid|column|balance|transposition) method|area model|cross (?:multiplication|multiplying|products)(?: method)?',
    '(?:by |using |use )(?:an? )?(?:u substitution|substitute variable|sign (?:chart|diagram)|test points|number line)',
    'definitions? of (?:the )?common and natural logarithms|rational exponent(?= equations?)|quadratic in form',
    '(?:use|using) factoring (?:where|when|if) (?:necessary|needed|possible)|(?:using|use|with) inequality (?:signs|symbols)',
    '(?<=(?:each|the|following) )improper fractions?(?= (?:to|as|into) )',
    '(?:determine|decide|tell) (?:whether|if) (?:each|the) (?:equation|statement) is a (?:true )?proportion',
    '(?:using|with) the lcd(?= \\. [^]* lcd)|(?<=evaluate the function ){letter}(?= at the (?:indicated|given))',
  ),
  checking: filler(
    `(?:to )?(?:eliminate|reject|discard|rule out) (?:any |all )?extraneous (?:solutions|roots)|check ${WHICH}${ANSWERS}(?= to| for| by| in| \\.|$)(?<!check (?:the )?solution)`,
    `(?:verify|check|confirm) ${WHICH}${ANSWERS} (?:by (?:graphing(?: the equation)?(?: and finding the zeros)?|substitution)|graphically|with a calculator)`,
    '(?:check|verify) by (?:multiplying|multiplication|expanding|substituting|substitution)|in the original equation',
  ),
  /** The answer says so itself, where there is none. */
  ifThereIsNone: filler(
    `if (?:the ${ANSWERS}|it|they) (?:is|are) not (?:real|possible|defined) , (?:explain why|say so|(?:state|write) no (?:real )?solutions?)`,
    'if there (?:is|are) no (?:real )?solutions? , (?:say so|state (?:so|this|that)|(?:state|write) no (?:real )?solutions?)',
  ),
  /** Another reading would make a list of roots out of this. */
  someAreComplex: condition(
    { complex: true },
    'some (?:of the )?(?:equations|answers|solutions) (?:will|may) (?:have|be) (?:complex|imaginary)(?: roots| solutions)?',
  ),
  /** These only set the scene elsewhere. No topic finds them, so asking for one is declined and not passed over. */
  outOfReach: task(
    `${FIND} (?:the |its )(?:(?:parent|toolkit) function|terminal (?:side|ray|arm)|unit circle|trigonometric ratios(?= of {number})|(?:number of )?variables?(?= in| of))`,
    '(?<=(?:write|rewrite|express) [^.]*)as a piecewise(?: defined)? function',
  ),
} satisfies Vocabulary;
