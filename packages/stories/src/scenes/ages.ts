import {
  type Expression,
  negate,
  type Relation,
  relation,
  variablesOf,
} from '@algebra-photo-solver/notation';
import {
  after,
  amountsIn,
  before,
  isAmount,
  isIn,
  isPlural,
  type Token,
  wordSet,
  type Words,
} from '../english/token';
import { unit } from '../english/units';
import { type Clause, quoted, type Story } from '../grammar/clauses';
import { keyOf, textOf } from '../grammar/nouns';
import { Parser } from '../grammar/parser';
import { beyond, find, findAll, has, isAll, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { plus, ZERO } from '../trees';

const WOMEN = wordSet('mother mom woman daughter sister wife aunt niece grandma grandmother girl');
const MEN = wordSet('father dad man son brother husband uncle nephew grandpa grandfather boy');
const NO_PERSON =
  wordSet(`age old year time sum difference product ratio present current total combined more less greater
  equal same many next last today half double triple find result exceed elder corresponding`);
const GROUP =
  '( they both? / them|both|each / ( the|both|each|all )? ( of the|them? )? NUM? NOUN? / each one|person|boy|girl|child )';
const SHIFT = `( in|after|within #time ( 's time / from now )? / #time ( ago|earlier|back|later|hence / from now ) / a|last|next year ago? )`;
const NOW = '( now|today|currently|presently / at present )';

/** The words of each person's name: "his son James" is later "the son", or "James". */
function peopleIn({ words }: Story): Token[][] {
  const people: Token[][] = findAll(words, '( i be|will / am i / than|as me / my age )', 1).map(([token]) => [
    { ...(token as Token), word: 'i', lemma: 'i' },
  ]);
  const isNamePart = (token: Token): boolean =>
    (/NOUN|ADJ/.test(token.tag) || /^(older|younger)$/.test(token.word)) &&
    !isIn(NO_PERSON, token) &&
    !token.unit;
  const plain = without(words, '( older|younger than / as older )');
  const runs = findAll(plain, 'NOUN|ADJ+').flatMap((run) =>
    run.some(isNamePart) ? [run.filter(isNamePart)] : [],
  );
  for (const run of runs) {
    const isOwner = has(after(plain, run.at(-1)), "^ 's? ADJ? age");
    if (run.some((token) => isPlural(token) && !token.isName) && !isOwner) continue;
    const [known] = matching(people, run);
    if (known) known.push(...run.filter((token) => !known.some((other) => keyOf(other) === keyOf(token))));
    else people.push(run);
  }
  // "Two sisters" have no names of their own.
  const [pair, kin] = find(words, 'two|2 NOUN') ?? [];
  if (pair && people.every((name) => isAll(name, `older|younger|${kin?.lemma}+`)))
    return ['older', 'younger'].map((word) => [{ ...pair, word, lemma: word, tag: 'ADJ', value: undefined }]);
  return people.filter(
    (name) => !isAll(name, 'person|one|boy|girl|child') || !has(words, `each ${name[0]?.word}`),
  );
}

function matching(people: readonly Token[][], words: Words): Token[][] {
  const keys = (name: Words): string[] =>
    name.map((token) =>
      keyOf(token)
        .replace(/^(woman|mom)$/, 'mother')
        .replace(/^(man|dad)$/, 'father'),
    );
  const holds = (a: Words, b: Words): boolean => keys(b).every((key) => keys(a).includes(key));
  return people.filter((name) => holds(name, words) || holds(words, name));
}

function labelOf(name: Words, words: Words): string {
  if (isAll(name, 'i')) return 'your age';
  const isKin = name.some(
    (token) =>
      isIn(WOMEN, token) ||
      isIn(MEN, token) ||
      token.tag === 'ADJ' ||
      has(before(words, token), 'a|the|his|her $'),
  );
  if (name.length > 1 && name.at(-1)?.isName && !name[0]?.isName) return labelOf(name.slice(-1), words);
  const text = textOf(
    name.map((token) => ({
      ...token,
      word: isKin ? token.word.replace(/s$/, '') : token.word,
      isName: token.isName || (!isKin && name.length === 1),
    })),
  );
  return `${name.some(({ isName }) => isName) || (!isKin && name.length === 1) ? '' : 'the '}${text}'s age`;
}

function shiftOf(phrase: Words, model: Model): Expression {
  model.place(phrase);
  const years = amountsIn(phrase)[0]?.tree ?? { kind: 'number', digits: '1' };
  return has(phrase, 'ago|earlier|back|last') ? negate(years) : years;
}

export function ageProblem(story: Story): Model | null {
  if (!has(story.words, '( age|ages|older|younger / how|as old / #time old )')) return null;
  const model = new Model(story, 'Age problem', 'never');
  const people = peopleIn(story);
  need(
    people.length > 0 &&
      people.length <= 4 &&
      amountsIn(story.words).every((amount) => !amount.unit || amount.unit.one === 'year'),
  );
  const ageOf = (name: Words): Expression =>
    model.unknown(labelOf(name, story.words), 'positive', name[0]?.word[0]);
  const ages = people.map(ageOf);

  /** A pronoun is someone whom its clause does not name, and whom the story does not show to be of the other sex. */
  function pronounFor(word: Token, clause: Words): Words | undefined {
    const [same, opposite] = /^(she|her)$/.test(word.word) ? [WOMEN, MEN] : [MEN, WOMEN];
    const fitting = people.filter(
      (name) => !isAll(name, 'i') && !name.some((token) => isIn(opposite, token)),
    );
    const unnamed = fitting.filter(
      (name) => !without(clause, "NOUN 's NOUN").some((token) => matching([name], [token]).length > 0),
    );
    const [first, second] = unnamed.length > 0 ? unnamed : fitting;
    // After "Al is older than Bo", "he" and "she" come in the same order, or else an age comes out negative.
    const pronouns = findAll(clause, 'he|she|his|her|him').flat();
    const areBoth = new Set(pronouns.map((each) => /^(she|her)$/.test(each.word))).size === 2;
    if (
      areBoth &&
      second &&
      people.length === 2 &&
      has(clause, 'times') &&
      has(story.sentences[0] ?? [], 'than|as')
    )
      return word === pronouns[0] ? first : second;
    const isKin = (name: Words | undefined): boolean => name?.some((token) => isIn(same, token)) === true;
    return !second || isKin(first) || isKin(second) ? first : undefined;
  }

  function whoIs(words: Words, clause: Words): Expression[] | null {
    const name = without(words, `( ^ the? present|current? age|ages of / 's? present|current? age|ages $ )`);
    if ((name.length < words.length && isAll(name, '( their|the|these )?')) || name.length === 0) return ages;
    if (isAll(name, 'i|my|me') && isAll(people[0] ?? [], 'i')) return ages.slice(0, 1);
    if (isAll(name, 'he|she|his|her|him') || (isAll(name, 'it|its') && people.length === 1)) {
      const person = pronounFor(name[0] as Token, clause);
      return person ? [ageOf(person)] : null;
    }
    if (isAll(words, 'the NUM? NOUN') && name.some((token) => isPlural(token) && !token.isName)) return ages;
    if (isAll(name, 'it') && people.length === 2) return ages.slice(0, 1);
    if (isAll(name, '( one / the other )') && isAll(people[0] ?? [], 'older'))
      return [ages[Number(has(name, 'other') !== has(clause, 'younger|half'))] as Expression];
    const own = without(without(name, "( of the? NUM NOUN / 's ) $"), "^ ( the|a|an|his|her|my / NOUN+ 's )");
    const [person, rival] =
      isAll(own, 'NOUN|ADJ+') && !own.some((token) => isIn(NO_PERSON, token)) ? matching(people, own) : [];
    if (person && !rival) return [ageOf(person)];
    return isAll(name, GROUP) &&
      (name.some(isPlural) || has(name, 'they|them|both|each')) &&
      !name.some((token) => isIn(NO_PERSON, token))
      ? ages
      : null;
  }

  /** A time that follows the last name is that name's alone, unless the verb shows that the whole clause is at that time. */
  function parserFor(clause: Words, given?: Expression): Parser {
    const shifts = findAll(clause, SHIFT);
    const isPresent = /^(is|are|equals)$/.test(
      clause.find(({ lemma }) => /^(be|will|would|equal)$/.test(lemma))?.word ?? '',
    );
    const own = given || (isPresent && shifts[0]?.[0] !== clause[0]) ? undefined : shifts[0];
    const common = given ?? (own && shiftOf(own, model));
    need(
      common || !has(clause, '( was|were / will be )') || shifts.length > 0 || !has(story.words, 'is|are'),
      clause,
    );
    const words = without(
      clause.filter((token) => !own?.includes(token)),
      `( ^ ${NOW}? ,? / ( of age / ( will be / was )? ( back? then / at that time ) / years? old ) ,? $ / , $ )`,
    );
    const named = (phrase: Words): Expression[] | null => {
      const time = find(phrase, `( will? be )? ( ${SHIFT} / ${NOW} / will? be ) $`) ?? [];
      const name = phrase.slice(0, phrase.length - time.length);
      const shift = has(time, SHIFT)
        ? shiftOf(time, model)
        : has(time, `( ${NOW} / is|are|am )`)
          ? undefined
          : common;
      if (name.length === 0 || (isAll(time, 'was') && !common)) return null;
      return (
        whoIs(without(name, '^ that of'), clause)?.map((age) => (shift ? plus(age, shift) : age)) ?? null
      );
    };
    return new Parser(words, { named, all: common ? ages.map((age) => plus(age, common)) : ages });
  }

  function state(clause: Words, relations: readonly Relation[] | null): void {
    for (const fact of relations ?? misread(clause)) model.facts.push({ relation: fact, source: clause });
    model.place(clause);
  }

  /** "A man 38 years old has a 14-year-old son" */
  function agesBeside(words: Words): Relation[] | null {
    const found = findAll(words, '( NOUN+ ,? ( who be )? #time old / a #time old NOUN+ )');
    if (
      found.length === 0 ||
      found.length !== amountsIn(words).length ||
      has(words, `( than|as|was / ${SHIFT} )`)
    )
      return null;
    return found.map((part) =>
      relation(
        only(
          whoIs(
            part.filter(({ tag, word }) => tag === 'NOUN' && word !== 'old'),
            words,
          ) ?? [],
          part,
        ),
        '=',
        only(amountsIn(part)).tree,
      ),
    );
  }

  /** "In how many years will Al be twice as old as Bo?" */
  function askWhen({ words }: Clause, opening: Words): void {
    const years = model.unknown('the number of years', 'amount', 't');
    const [verb, ...rest] = without(after(words, opening.at(-1)), '^ will it take|be until|before');
    const orders =
      verb?.word === 'was'
        ? rest.map((_, at) => rest.toSpliced(at, 0, verb))
        : [verb?.word === 'will' ? rest : [verb as Token, ...rest]];
    const read = orders.flatMap(
      (order) => parserFor(order, has(opening, 'ago') ? negate(years) : years).statement() ?? [],
    );
    state(words, [only(read, words)]);
    model.asked.push({
      tree: years,
      label: `the time ${has(opening, 'ago') ? 'since' : 'until'} then`,
      unit: unit('year'),
    });
  }

  function askAges({ words }: Clause): void {
    const phrase = without(
      words,
      `( ^ _* ( how old / what age ) be|will / ^ ( ,|then|and )* ( find|determine|calculate / what be ) / be $ )`,
    );
    const shift = find(phrase, SHIFT);
    need(shift || !has(words, 'was|were|will') || !has(story.words, SHIFT), words);
    const parser = parserFor(
      without(phrase, `( be / ${SHIFT} / ${NOW} / present|current )`),
      shift && shiftOf(shift, model),
    );
    const reading = ['list', 'value']
      .flatMap((name) => parser.phrasesAt(name, 0))
      .find(({ end }) => end === parser.words.length);
    for (const tree of reading?.value ?? misread(words)) {
      const [name = '', another] = variablesOf(tree);
      const label = another ? textOf(phrase) : `${name}${shift ? ` ${quoted(story, shift)}` : ''}`;
      need(!shift || has(shift, 'ago|earlier|back|last') === has(words, 'was|were'), words);
      if (!model.asked.some((asked) => asked.label === label))
        model.asked.push({ tree, label, unit: unit('year') });
    }
    model.place(words);
  }

  for (const clause of story.clauses) {
    const told = without(clause.words, '^ ( ,|and|if|but|then|when|together )+');
    // "He was four times as old" leaves out "as Jerry".
    const [last] =
      (people.length === 2 && !clause.isQuestion && find(told, '( as old / # older|younger ) $')) || [];
    const as = last && (last.word === 'as' ? last : { ...last, word: 'than', lemma: 'than' });
    const other = people.findLast((name) => matching([name], clause.subject).length === 0) ?? [];
    const words = as
      ? [...told, { ...as }, ...other.map((token) => ({ ...token, end: told.at(-1)?.end ?? 0 }))]
      : told;
    const birth = find(clause.sentence, '^ _+ was # old? when _+ was born $');
    const when = find(
      words,
      has(words, '^ when will') ? 'when' : '^ in|after? how many years ( ago / from now )?',
    );
    if (birth) {
      const [parent, child] = [
        before(birth, amountsIn(birth)[0]).slice(0, -1),
        beyond(birth, 'when').slice(0, -2),
      ].map((name) => only(whoIs(name, birth) ?? [], birth));
      if (words.some(isAmount))
        state(birth, [
          relation(parent as Expression, '=', plus(child as Expression, only(amountsIn(birth)).tree)),
        ]);
    } else if (when) askWhen(clause, when);
    else if (has(words, 'be $') && clause === story.clauses.at(-1)) askAges({ ...clause, words });
    else if (clause.isQuestion) askAges(clause);
    else if (
      has(
        clause.words,
        '( have a combined|total age of # / ^ together ,? ( they / their ages / NOUN and NOUN ) are # )',
      )
    ) {
      need(people.length === 2 || !has(words, 'and'), words);
      model.equate(plus(...ages), only(amountsIn(words)).tree, words);
      model.place(words);
    } else if (has(clause.sentence, 'the result|sum be #') && has(clause.sentence, '^ if|when')) {
      if (!clause.words.some((token) => model.isPlaced(token)))
        state(clause.sentence, parserFor(clause.sentence.slice(1)).statement());
    } else if (words.some(isAmount)) state(words, agesBeside(words) ?? parserFor(words).statement());
    else if (has(words, '( be cousin|brother|sister|sibling|friend / have a )')) model.setAside(words);
  }
  if (story.questions.length === 0 && model.asked.length === 0)
    model.asked.push(
      ...people.map((name) => ({ tree: ageOf(name), label: labelOf(name, story.words), unit: unit('year') })),
    );
  if (isAll(people[0] ?? [], 'older') && ages[1])
    model.conditions.push(relation(ages[0] as Expression, '>', ages[1]));
  model.conditions.push(...model.asked.map(({ tree }) => relation(tree, '≥', ZERO)));
  return model;
}
