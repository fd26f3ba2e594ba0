import { fact, filler, noun, task, type Vocabulary } from './entry';

/** The words of multiple choice, where each option is tested. */
export const CHOICES = {
  /** Any one solution will do, as in "which value is a solution?". It is set from the whole stem. */
  anyOne: noun(),
  /** The option that fails is wanted. */
  exception: fact(
    '(?:is|are|does|do|could|can) not(?: be)?|(?:isn|doesn).t|cannot(?: be)?|except|(?:is|are) (?:incorrect|false)',
  ),
  alwaysTrue: fact(
    '(?:forms?|is) a true statement|(?<=which [a-z]+ )can be proved for all real numbers|always true|true for (?:all|every|any)(?: real)? (?:(?:values?|numbers?)(?: of {letters})?|{letter})|(?:an )?identity(?! [a-z])|(?<=are |represent )identities',
  ),
  sameSolutions: fact(
    '(?:the )?same (?:solution set|solutions?|roots)(?: as)?',
    '(?:a )?(?:correct|possible|valid) (?:{ordinal} )?step(?: in (?:this|the) process)?|a step in (?:this|the) (?:process|work|solution)',
  ),
  /** "Which has the largest slope?" Its words say which end. */
  superlative: fact(
    '(?<=(?:has|have|with) the )(?:largest|greatest|highest|smallest|least|lowest)',
    '(?<=^which [a-z ]*is (?:the )?)(?:largest|greatest|smallest|least)(?= \\.$|$)',
  ),
  /** An option may then be a rounded form of the answer. */
  approximate: noun('approximate(?:ly|s)?|approximation|closest to'),
  /** Two lines of working are given. */
  justification: task(
    '(?:which|what) (?:algebraic )?property (?:of real numbers )?(?:justifies|was used(?: in| for)?|is (?:used|illustrated|shown)(?: in| by)?)',
  ),
  /** The feature comes next: "the same y-intercept as". */
  sameFeature: fact('(?<=(?:has|have) the )same(?= (?:[a-z]+ ){1,3}as )'),
  hasNoParity: fact('is neither (?:even nor odd|odd nor even)'),
  statement: noun(
    '(?:statement|conclusion)s?(?: (?:is|are|must be) (?:true|correct))?|must be true|(?<=which )rules',
  ),
  stem: filler(
    '(?<=which )(?:{spelled} )?of (?:the following|these)|options?|choices?|could(?: be| represent(?: {call})?)?|can be|would be',
    '(?<=which )(?:ones|(?:student(?:.s)? )?response)|(?:can|could) be used(?= to (?:find|determine))|(?<=solutions )exist|(?<=following ){spelled}(?= [a-z]+s(?: |$))',
    '(?<=which )other(?= point| ordered pair)|(?<=solution set .*)contains$|(?<=what is ){spelled}(?= point of)',
    'results? in|(?<=which (?:[a-z]+ )?)(?:gives|shows)|yields?|produces?|best|is represented by',
    '(?<=which )(?:interval|set|pair)(?= represents| is| describes| shows| gives| contains| of)',
  ),
  forAllValues: noun(
    'for (?:all|every|any) (?:(?:defined |real )?values?(?: of {letter})?|{letter})(?: for which (?:it|the expression) is defined)?',
  ),
} satisfies Vocabulary;
