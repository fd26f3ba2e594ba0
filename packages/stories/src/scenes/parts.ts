import { type Expression, variablesOf } from '@algebra-photo-solver/notation';
import { type Amount, amountsIn, before, isPlural, splitAt, type Words } from '../english/token';
import { KINDS, KNOWN_RATES } from '../english/vocabulary';
import { type Clause, clauseOf, type Story } from '../grammar/clauses';
import { type Comparison, comparisonsIn } from '../grammar/comparisons';
import { contentOf, countedIn, keyOf, kindOf, namedIn, ownWords, textOf } from '../grammar/nouns';
import { beyond, find, findAll, has, without } from '../grammar/pattern';
import { inRatio } from '../grammar/statements';
import { misread, need } from '../misread';
import { Model } from '../model';
import { plus } from '../trees';

const TOTAL =
  '( total|totaled|together|combined|combination|both|altogether|sum|whole|size / in all / between )';
const RATIO = '# ( to|: # )+';
/** Words for what is measured, and not for whose it is. */
const PLAIN =
  'population|@time|number|amount|price|cost|value|money|mass|weight|share|type|kind|person|one|fee|do|be|have|ratio|times';
const ASKING = `${PLAIN}|receive|get|earn|make|collect|pay|spend|weigh|work|take|determine|calculate|respectively|high|tall|long|heavy|deep`;

function nameIn(words: Words): Words {
  return without(words, PLAIN).filter(
    (token) => contentOf([token]).length > 0 || has([token], 'i|you|other'),
  );
}

/** The two sides, in words of the same sort: two acts, two places, two things or two people. */
function sidesOf({ clause, left, inner, right }: Comparison): Words[] {
  const [mine = [], theirs = []] = ownWords([
    nameIn([...left, ...without(inner, has(right, 'of') ? '$' : '^ acre|cup|page of')]),
    nameIn(right),
  ]);
  const unnamed = [find(left, '^ ,|and|if? one')?.slice(-1), find(right, '^ the other')?.slice(-1)];
  if (unnamed.every(Boolean)) return unnamed as Words[];
  const among = (words: Words): Words => mine.filter((token) => words.includes(token));
  const isAct = theirs.every(({ tag }) => tag === 'VERB');
  const nouns = (words: Words): Words => words.filter(({ tag }) => tag !== 'VERB');
  if (isAct) return [mine.filter(({ tag }) => tag === 'VERB').slice(-1), theirs];
  const choices = has(right, '^ ADP')
    ? [beyond(inner, 'ADP'), beyond(left, 'ADP')]
    : [
        ...(right.some((token) => isPlural(token) && !token.isName) && !has(right, "'s") ? [inner] : []),
        clause.subject,
        left,
      ];
  return [choices.map((words) => nouns(among(words))).find(({ length }) => length > 0) ?? [], nouns(theirs)];
}

function sidesInRatio({ words, sentence }: Clause): Words[] {
  const listed = find(words, 'ratio ,? of? _+ be')?.slice(1, -1);
  if (listed && has(listed, 'to'))
    return ownWords(
      splitAt(without(listed, '( in|at|on DET NOUN+ $ / sold )'), ({ word }) => word === 'to').map(nameIn),
    );
  const sharers = find(sentence, '( ^ / between|among ) DET? NOUN ( , NOUN )* ,? and DET|PRON? NOUN') ?? [];
  return splitAt(sharers, ({ word }) => /^(and|,)$/.test(word)).map(nameIn);
}

function labelFor(name: Words, total: Amount, story: Story): string {
  const kind = countedIn(story, total);
  const last = name.findLast(isPlural) ?? name[0];
  const text = textOf(
    name.some(({ isName }) => isName) ? name.filter(({ isName }) => isName) : name.slice(0, 3),
  );
  const measure = total.unit
    ? has(story.words, 'cost|price')
      ? 'the cost of'
      : 'the amount for'
    : 'the number for';
  if (has(name, '^ one|other $')) return `${measure} ${has(name, 'one') ? 'one' : 'the other'}`;
  if (last?.tag === 'VERB') return `the number of ${kind?.many ?? 'those'} ${last.word}`;
  if (last && isPlural(last) && !last.isName && !total.unit)
    return `the number of ${textOf(name.slice(0, name.indexOf(last) + 1))}`;
  const isProper =
    name.some(({ isName, tag }) => isName || tag === 'PRON') ||
    !has(before(story.words, last).slice(-2), 'DET|PRON');
  return `${measure} ${isProper ? text.replace(/^i$/, 'you').replace(/^(?!you)./, (letter) => letter.toUpperCase()) : `the ${text}`}`;
}

/** The number must be of the same stuff as the parts, and belong to nobody else. */
function needWhole(total: Amount, names: readonly Words[], tellers: readonly Words[], story: Story): void {
  const { words, subject } = clauseOf(story, total);
  const [kind, told] = [kindOf(story, total), tellers.flat()];
  const isKnown = (key: string): boolean => told.some((token) => keyOf(token) === key);
  const isAll = namedIn(words, names).length === names.length;
  const isKind = names.every((name) => name.some(({ lemma }) => KINDS.get(kind)?.has(lemma)));
  need(!(kind in KNOWN_RATES && !total.unit), words);
  const areActs = names.flat().every(({ tag }) => tag === 'VERB');
  need(!areActs || has(words, 'play|answer|game|match'), words);
  const isUncounted =
    has(words, 'they') && !told.some((token) => isPlural(token) && !token.isName && token.word !== 'times');
  need(
    isAll ||
      isKind ||
      areActs ||
      isUncounted ||
      !kind ||
      total.unit ||
      told.some(({ lemma }) => lemma === kind),
    words,
  );
  const strangers = (
    has(words, TOTAL) || isAll || areActs ? (has(subject, 'and') ? subject : []) : words
  ).filter(
    (token) =>
      (token.isName ||
        (subject.includes(token) && has(subject, '^ NOUN ( $ / ,|and )') && token.tag === 'NOUN')) &&
      !isKnown(keyOf(token)),
  );
  const arePeople = names.flat().some(({ isName }) => isName);
  const isPlainlyAll = isAll || has(words, TOTAL) || !(arePeople && has(subject, 'he|she'));
  // "A pen costs $2 more than a pencil", and $28 was for pens and pencils.
  const isPrice = has(told, 'cost|price');
  const isBulk = names
    .flat()
    .some(
      (name) =>
        (isPrice || !isPlural(name)) &&
        !has(words, 'cost') &&
        words.some((token) => token.lemma === name.lemma && isPlural(token)),
    );
  // What they spent is no total of what they earned, nor are red, blue and green beads all red or blue.
  need(
    !(
      isAll &&
      has(words, 'spend|sell|lose|eat') &&
      has(told, 'earn|save|bake|win|find') &&
      !has(told, 'spend|sell|lose|eat')
    ),
    words,
  );
  need(
    !isAll ||
      !has(
        words,
        names.length === 2 ? '( # ADJ|NOUN , ADJ|NOUN ,? and / and some|several )' : 'and some|several',
      ),
    words,
  );
  const isAttribute = has(words, '^ _? the NOUN+ ( of _+ )? be #') && !isAll && !has(words, TOTAL);
  need(
    strangers.length === 0 &&
      !isAttribute &&
      isPlainlyAll &&
      !(isBulk && total.unit) &&
      !has(words, '( left|remain|each / VERB it for|at # )'),
    words,
  );
}

/** Two or three amounts that are compared or in a ratio, and their total. */
export function partsProblem(story: Story): Model | null {
  const model = new Model(story, 'Parts of a total', 'ifPlain');
  const comparisons = comparisonsIn(model);
  const ratio = story.clauses.find(({ words }) => has(words, `ratio _* ${RATIO}`));
  if ((ratio ? comparisons.length > 0 : comparisons.length === 0) || story.questions.length === 0)
    return null;
  if (
    has(
      story.words,
      '( how|as|#time old / older|younger|age|perimeter|area|angle|speed / length _* width / width _* length / cut _* one piece|part )',
    )
  )
    return null;
  // Times taken alone do not add up to the time taken together.
  if (
    has(story.words, '#time') &&
    has(story.words, 'alone|job|task|fill|finish|complete') &&
    has(story.words, 'take|can')
  )
    return null;
  model.accept(`( ratio / ${RATIO} )`, ratio?.words ?? []);
  const sides = ratio ? [sidesInRatio(ratio)] : comparisons.map(sidesOf);
  const names: Words[] = [];
  const places = sides.map((all) => all.map((side) => namedIn(side, names)[0] ?? names.push(side) - 1));
  const idle = findAll(
    story.words,
    `( ${['', '', 'two|2', 'three|3'][names.length] || '$'} ADJ? NOUN / in|on one|1 NOUN? / the two|2 )`,
  ).flat();
  const open = model.openAmounts();
  const [total, extra] =
    open.length > 1
      ? open.filter(
          (amount) =>
            !idle.includes(amount) || (amount.unit && !amount.value.isOne() && amount.word !== 'two'),
        )
      : open;
  if (!total || extra || total.unit?.dimension === 'percent') return null;
  model.place(open);
  need(names.every(({ length }) => length > 0) && (ratio || names.length === comparisons.length + 1));
  // "The ratio of girls to students" has a part and the whole.
  need(
    !names
      .flat()
      .some((a) =>
        names
          .flat()
          .some(
            (b) =>
              a.lemma !== b.lemma &&
              isPlural(a) &&
              KINDS.get(a.lemma)?.has(b.lemma) &&
              b.lemma !== 'adult' &&
              !/child|kid|student/.test(b.lemma),
          ),
      ),
  );

  const told = clauseOf(story, total);
  // "Bought it for $80" is the price of one thing, which its sentence may name.
  const isOfOne = has(told.words, 'VERB it|one for');
  const naming = isOfOne ? told.sentence : without(told.words, 'between|among _*');
  const [owner, partner] = namedIn(told === ratio ? [] : naming, names);
  const isPart = owner !== undefined && partner === undefined && (isOfOne || !has(told.words, 'and'));
  need(isPart || !isOfOne, told.words);
  const isPriced = isOfOne && comparisons.every(({ clause }) => has(clause.words, 'cost|price'));
  if (isPart && !ratio && !(isPriced && has(told.words, 'buy'))) return null;
  const siteOf = (part: Words): string => textOf(find(part, 'in|at DET NOUN')?.slice(-1) ?? []);
  need(
    !ratio || !siteOf(told.words) || [siteOf(told.words), '', 'ratio'].includes(siteOf(ratio.words)),
    told.words,
  );
  const isMoney = total.unit?.dimension === 'money';
  const range = total.unit || !total.value.isInteger() || !kindOf(story, total) ? 'positive' : 'count';
  const parts = names.map((name) => model.unknown(labelFor(name, total, story), range, name[0]?.word[0]));
  const partAt = (place: number | undefined): Expression => parts[place ?? -1] ?? misread();
  comparisons.forEach(({ clause, step, of }, at) => {
    const isAlike =
      !step?.unit || step.unit.dimension === 'percent' || !total.unit
        ? !(step?.unit && kindOf(story, total)) || step.unit.dimension === 'percent'
        : step.unit === total.unit;
    model.accept('per', total.per ? clause.words : []);
    need(
      isAlike &&
        (!step?.per || step.per === total.per) &&
        !(isMoney && has(clause.words, 'many|number')) &&
        !(has(clause.words, 'cost|price') && !isMoney && kindOf(story, total)),
      clause.words,
    );
    model.equate(partAt(places[at]?.[0]), of(partAt(places[at]?.[1])), clause.words);
  });
  const terms = amountsIn(find(ratio?.words ?? [], RATIO) ?? []).map(({ tree }) => tree);
  for (const relation of ratio ? (inRatio(...parts, ...terms) ?? misread(ratio.words)) : [])
    model.facts.push({ relation, source: ratio?.words ?? [] });
  const tellers = ratio ? [ratio.sentence] : comparisons.map(({ clause }) => clause.words);
  // "10 more stamps than Bo" says nothing of their cards.
  const stuff = kindOf(story, total);
  for (const { inner, right, clause } of total.unit || !stuff ? [] : comparisons) {
    const things = right.some(({ isName }) => isName) ? inner.filter(isPlural) : [];
    need(
      things.length === 0 ||
        things.some(({ lemma }) => has(told.words, lemma) || KINDS.get(stuff)?.has(lemma)),
      clause.words,
    );
  }
  if (!isPart) needWhole(total, names, tellers, story);
  model.equate(isPart ? partAt(owner) : plus(...parts), total.tree, told.words);

  const known = story.clauses.flatMap((clause) => (clause.isQuestion ? [] : clause.words.map(keyOf)));
  const unit = countedIn(story, total);
  for (const { words } of story.questions) {
    const isWhole = isPart && has(words, TOTAL);
    const named = has(words, 'each|both') ? [] : namedIn(without(words, '( if _* / ADJ one )'), names);
    const counted = beyond(words, 'how many')[0];
    need(
      isWhole || ((named.length > 0 || has(words, 'each|both')) && !has(words, `( ${TOTAL} / left|now )`)),
      words,
    );
    need(
      isWhole ||
        contentOf(without(words, `( ${ASKING} / each ADJ? NOUN )`)).every((token) =>
          known.includes(keyOf(token)),
        ),
      words,
    );
    need(
      (!counted || !total.unit || counted.unit) &&
        !has(without(words, '( if _* / the|these|all # / one|1 )'), '# NOUN'),
      words,
    );
    const trees = isWhole ? [plus(...parts)] : named.length > 0 ? named.map(partAt) : parts;
    need(!isPart || isWhole || named.some((place) => place !== owner), words);
    for (const tree of trees) {
      const label = isWhole ? 'the total' : String(variablesOf(tree));
      model.asked.push({
        tree,
        label,
        unit: total.unit ?? (label.startsWith('the number for') ? unit : undefined),
        per: total.per,
      });
    }
    model.accept(total.per ? 'each|per' : 'each', words);
  }
  model.accept('sum|annual|weekly|monthly|daily|yearly');
  return model;
}
