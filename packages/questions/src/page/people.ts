const NAME = String.raw`(?:(?:Mr|Mrs|Ms|Miss|Dr)\.? )?[A-Z][a-z]+`;
const SOMEONE = String.raw`(?:(?:[Tt]he |[Aa]n? )(?:math |algebra )?(?:students?|class|teacher)(?: in ${NAME}['’]s? (?:\w+ )?class)?|${NAME}(?:['’]s? (?:\w+ )?(?:class|students))?|s?he|they)`;
const OPENING = String.raw`(?<=^|[.,\n] ?)(?<!(?:Mr|Mrs|Ms|Dr)\. ?)${SOMEONE}`;
const VERBS: Readonly<Record<string, string>> = {
  solv: 'solve',
  factor: 'factor',
  simplif: 'simplify',
  expand: 'expand',
  evaluat: 'evaluate',
  multipl: 'multiply',
  subtract: 'subtract',
  divid: 'divide',
};
const VERB = `(${Object.keys(VERBS).join('|')})`;
/** What is asked for is then not the true answer. */
const OF_A_MISTAKE = /\b(?:incorrect|wrong|error|mistake|accident|forg[eo]t)/i;

const SET_A_TASK = new RegExp(
  `${OPENING} (?:(?:was|were|is|are) (?:asked|told)|(?:asked|asks|told) (?:(?:his|her|the) (?:\\w+ )?(?:class|students)|${NAME})|(?:needs|wants)) to (?=solve|simplify|factor|expand|(?:re)?write|evaluate|find|determine|add|subtract|multiply|divide|describe)`,
  'g',
);
const AT_A_TASK = new RegExp(`${OPENING} (?:(?:is|are|was) ${VERB}y?ing|correctly ${VERB}i?e[ds])`, 'g');
const FINDS = new RegExp(
  `${OPENING} (?:correctly )?(?:determines|determined|finds|found) (?=the )([^.?]+?) to be`,
  'g',
);
const WOULD_WRITE = new RegExp(
  ` (?:did|could|can|should|would|will) ${SOMEONE} (?:write|use|get|obtain|have (?:written|used))(?=\\?)`,
  'g',
);
const WROTE_A_STEP = new RegExp(
  `(?<=[.,] ?|\\n| and )(?:${SOMEONE} )?(?:wrote|writes)(?: the equation)?([^a-z][^=]*=.*?) as (?:his|her|their|the) (?:first|next) step`,
);
const USED_A_PROPERTY = new RegExp(
  `(?<=property )(?:did ${SOMEONE} use|justifies (?:${NAME}['’]s|his|her|this|that))(?: (?:to get|to obtain|in|for))?(?: (?:his|her|this|the))?(?: first| next)?(?: step| equation)?(?=\\?)`,
);
const OWNER =
  /\b(?:her|his|[A-Z][a-z]+['’]s)(?= (?:equation|formula|function|expression|polynomial|process|system|first step))/g;

/** A question that is told of a pupil or a class, put to the reader instead. */
export function withoutPeople(stem: string): string {
  if (OF_A_MISTAKE.test(stem)) return stem;
  return stem
    .replace(SET_A_TASK, '')
    .replace(AT_A_TASK, (_, going?: string, done?: string) => VERBS[going ?? done ?? ''] ?? '')
    .replace(FINDS, '$1 are')
    .replace(WROTE_A_STEP, '$1')
    .replace(USED_A_PROPERTY, 'justifies this')
    .replace(WOULD_WRITE, '')
    .replace(OWNER, 'the');
}
