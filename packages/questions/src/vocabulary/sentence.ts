import { filler, noun, type Vocabulary } from './entry';

/** Words that cannot change what is asked, even beside a request or in a problem's own text. */
const HARMLESS = `
a above afternoon again algebra algebraically all am an and answer answers any anyone appreciate appreciated
appropriate as asap assignment assume because been below best bit book bro brother but calculator can carefully
cheers class clear clearly completely confused confusing correct correctly could dad detail detailed details did
difficult directions do does doing done due each easy entire evening everything exact exactly exam example exams
exercise exercises explain explained explaining explanation expression expressions fast figure final following for
form fraction fractions friend friends from fully go going gonna got guide hard hate hello help helping helps hence
here hey hi homework how hw i i'd i'm i've idk im image in indicated information instructions into it it's its just
kindly know learn like listed lmao lol look lost love math mathematics maths may me method mom morning mum must my
myself necessary need needed now ok omg on operation operations or otherwise paper perform photo picture please pls
plss plz possible practice problem problems provided put question questions quick quickly quiz quizzes radical
radicals respectively review revision rn said school see should show showing shown simple simply simultaneously sir
sister slowly so some someone soon sorry specified start stated step steps struggling stuck study studying sure
teach teacher teaching test tests textbook thank thanks the their them then there these they thing this those
through thx tmr tmrw to today tomorrow tonight too tricky trouble try trying ty ugh uh um understand urgent us
variable variables very walk wanna want way we week why will work working workings worksheet would yo you your`;

/** The words that shape a sentence, and those that ask nothing. */
export const SENTENCE = {
  request: {
    role: 'request',
    says: [
      'name(?= the)|find|determine|identify|state|give|list|specify|indicate|obtain|work out|figure out|write(?: down)?|tell(?: me)?',
      "what(?:'?s| is| are| was| does| will be)?|(?:for )?(?:what|which) (?:values?|numbers?)(?: of)?|which",
    ],
  },
  telling: {
    role: 'telling',
    says: [
      'given(?: that)?|with|where|whose|if|when|let|suppose|us(?:e|ing)|by|that|ha(?:s|ve|ving)|at|such that|(?<=(?:expression|polynomial|function|equation) )which ha[sd]',
      '(?:in|of|for) which(?<=(?:sequence|series|progression|terms|[ag]p) [a-z]+ which)',
      '(?<={letter} )(?:will |would )?makes?',
    ],
  },
  copula: {
    role: 'copula',
    says: ['(?:is|are|was|be)(?: equal to)?|equals?|will be|is (?:given|defined) by(?<=terms? .*)'],
  },
  of: { role: 'of', says: ['of'] },
  chatter: filler(HARMLESS.trim().split(/\s+/).join('|')),
  remark: filler(
    'both(?! sides)|represented(?: by)?|descriptions?|total(?= number)|after(?= completing)|contained(?= in)',
    'over (?:the )?(?:set of )?integers(?=.* factor)|(?<=factor.*)over (?:the )?(?:set of )?integers',
    '(?<=what is ){spelled}(?= solution| of the solutions)',
    'according to|based on|consider|note that|expresses|defines(?= {letter}| {call}| the| line)|describes|it is (?:given|known) that',
    '(?:justify|give (?:a )?reasons? for|show how you g[eo]t|explain how you (?:got|know))(?: your answers?)?|(?<=find )out',
    '(?:a|{spelled}) possible(?= value| solution)|(?:the )?(?:cross multiplication|suitable) method',
    'values?|results?|about|also|next|really|much|a (?:little|lot)|ok(?:ay)?|all right|out',
    '(?:absolute value|rational|exponential|logarithmic|compound|radical|literal|trigonometric) (?:equations?|inequalit(?:y|ies)|expressions?)',
    'complex (?:fractions?|rational)|(?:{spelled}|multi) step|{ordinal} (?:step|grade)|last (?:step|night|week|question)',
    'algebra(?: {number}(?= \\.|$| [a-z]))?|part {letter}|step by step|by hand|without (?:using )?a calculator',
    "(?:do ?n'?t|do not|can'?t|cannot|not) (?:really )?(?:understand|get|know|sure|figure|round)|no (?:idea|clue)",
    "keep getting|wrong answer|(?:this|that|last|next|hard) {spelled}|(?:can|could|thank) {letter}|like i(?:'m| am) {count}",
    '(?:each|the|a) (?:given )?pairs? of|{spelled}(?= (?:given )?(?:points|lines|functions|numbers|equations|terms))',
    '(?:with|using) (?:only )?positive (?:exponents|indices)(?: only)?|(?:no|without) (?:negative exponents|rounding)',
    'contain (?:only positive|no negative) exponents|(?:if|where|when|as) (?:possible|necessary|needed|appropriate|much as possible)',
    'order of operations|pemdas|bodmas|bidmas|(?:laws?|rules?|properties) of (?:exponents|indices)',
    '(?:check|checking) for extraneous (?:solutions|roots)|check|verify|remember to|make sure|be sure to',
    '(?:and|then) graph(?: (?:it|(?:its|their|the|each) solutions?(?: sets?)?))?|graph (?:the|each|its) solution(?: set)?|on (?:a|the) number line',
    'proportions?|(?:unknown|missing)(?: numbers?| values?)?|satisf(?:y|ies)|makes?|true(?= \\.|$)',
    'show(?: (?:clear|your|all|the|full))*(?: algebraic)? (?:work(?:ing)?s?|steps)|you must|give your answers?',
    'in (?:exact|simplest exact) form|exact (?:values?|forms?)|convert|change|express|rewrite|leave|assuming',
    'real(?= solutions?| roots| zero| numbers?| values)|numbers?|in degrees|expressed|(?:re)?written|represents?|defined(?: by| as)?',
  ),
  linear: noun('linear'),
  quadratic: noun('quadratics?'),
  polynomial: noun('(?:poly|bi|tri|mo)nomials?'),
  system: noun('systems?(?: of (?:linear )?equations?)?|simultaneous(?:ly)?|pair of linear equations'),
  inequality: noun('inequalit(?:y|ies)'),
} satisfies Vocabulary;
