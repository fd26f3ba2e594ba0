import { createRequire } from 'node:module';
import type winkNlp from 'wink-nlp';
import { isIn, isPlural, type Token, wordSet, type Words } from './token';
import { PAST_FORMS, STORY_VERBS, VERBS } from './vocabulary';

/** wink-nlp remembers every word that it has not met, so it is started afresh after this many. */
const MOST_NEW_WORDS = 50_000;
const DETERMINERS = wordSet("a an the their my your our its his every 's");
const SUBJECTS = wordSet('he she they we i you');
const HELPERS = wordSet('do will would can could should must');

let tagger: ReturnType<typeof winkNlp> | undefined;
let newWords = 0;

/** The model takes about 150 ms to load, so it waits for the first story. */
function loaded(): ReturnType<typeof winkNlp> {
  if (!tagger || newWords > MOST_NEW_WORDS) {
    const require = createRequire(import.meta.url);
    tagger = (require('wink-nlp') as typeof winkNlp)(require('wink-eng-lite-web-model'), ['pos']);
    newWords = 0;
  }
  return tagger;
}

export function isEnglish(word: string): boolean {
  const lexicon = loaded().readDoc('');
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')].some((form) => !lexicon.isOOV(form));
}

function storyVerbFor(word: string): string | undefined {
  const stems = [word.replace(/e?d$|s$/, ''), word.replace(/d$|es$/, '')];
  return PAST_FORMS.get(word) ?? stems.find((stem) => stem !== 'be' && STORY_VERBS.has(stem));
}

/** The tagger learnt from newspapers, where "costs" is a noun and "jack" a verb. A word's neighbours overrule it. */
function betterTag(words: Words, place: number): string {
  const [token, previous, next] = [words[place] as Token, words[place - 1], words[place + 1]];
  const { word, tag } = token;
  const isStoryVerb = isIn(STORY_VERBS, token) || storyVerbFor(word) !== undefined;
  const isParticiple = /..(ing|ed)$/.test(word);
  const opensClause = !previous || /PUNCT|CONJ/.test(previous.tag) || isIn(HELPERS, previous);
  const following = /^(already|also|then|only)$/.test(next?.word ?? '') ? words[place + 2] : next;
  const precedesVerb = /VERB|AUX/.test(following?.tag ?? '') && !following?.word.endsWith('ing');
  if (token.isName || token.unit) return 'NOUN';
  // "6 left" tells of leaving, and "has 6 left" of what remains.
  const counted = words.slice(Math.max(0, place - 4), place).findLastIndex(({ value }) => value);
  if (word === 'left' && counted >= 0) {
    const start = Math.max(0, place - 4) + counted;
    const isSubject =
      /^(if|and|but|then|when|after|\.|,)$/.test(words[start - 1]?.word ?? '.') &&
      words.slice(start, place).every((each) => !/AUX|VERB/.test(each.tag));
    if (
      isSubject &&
      (words[start - 1]?.word !== 'and' ||
        !words
          .slice(0, start)
          .some(({ word }, at) => word === 'now' || (/^ha[sd]$/.test(word) && start - at < 6)))
    )
      return 'VERB';
  }
  if (word === 'combined' && (!next || next.tag === 'PUNCT' || next.tag === 'AUX')) return 'ADJ';
  if (word === 'total') return next?.value && previous?.tag === 'NOUN' ? 'VERB' : 'ADJ';
  if (tag === 'ADJ' && isIn(DETERMINERS, previous) && next?.lemma === 'cost' && words[place + 2]?.value)
    return 'NOUN';
  if (word.endsWith('ing') && previous?.tag === 'NOUN' && next?.tag === 'ADP') return 'VERB';
  if (
    tag === 'AUX' ||
    word === 'times' ||
    (/^(first|last|total|more|left)$/.test(word) && !isIn(SUBJECTS, previous))
  )
    return tag;
  if (opensClause && precedesVerb && !isStoryVerb && !isParticiple) return 'NOUN';
  if (isIn(DETERMINERS, previous) && !(isParticiple && next?.value))
    return tag !== 'VERB' ? tag : isParticiple ? 'ADJ' : 'NOUN';
  if (isIn(SUBJECTS, previous) && !/^(first|last|total|more)$/.test(word)) return 'VERB';
  if (tag === 'VERB' && !isParticiple && /^(per|in|of)$/.test(previous?.word ?? '') && !PAST_FORMS.has(word))
    return 'NOUN';
  const endsPhrase = previous?.tag === 'ADJ' && isIn(DETERMINERS, words[place - 2]) && next?.word === '.';
  if (tag === 'VERB' && endsPhrase && !isStoryVerb && words[place - 3]?.lemma === 'be') return 'NOUN';
  if (tag === 'VERB' && word.includes('-')) return 'ADJ';
  if (word === 'stop' && previous?.tag === 'NOUN' && !isPlural(previous)) return 'NOUN';
  if (!isStoryVerb) return tag;
  const isPast = (PAST_FORMS.has(word) && PAST_FORMS.get(word) !== word) || word.endsWith('ed');
  const takesObject = next?.value !== undefined || /^(an?|the|for|some|by)$/.test(next?.word ?? '');
  if (previous?.word === 'and' && next?.word === 'to' && isIn(VERBS.intend, token)) return 'VERB';
  if (
    (previous?.value || previous?.word === 'more') &&
    !word.endsWith('s') &&
    /^(away|to|off|out|in|home|by|up)$/.test(next?.word ?? '')
  )
    return 'VERB';
  const followsSubject =
    previous?.tag === 'NOUN' && (isPast || takesObject || (isPlural(previous) && !word.endsWith('s')));
  return followsSubject || ((isPast || previous?.word === 'that') && takesObject) ? 'VERB' : tag;
}

/** Sets each token's part of speech and lemma. "T-shirts" is tagged by its last part. */
export function tag(tokens: Words): void {
  const nlp = loaded();
  const shown = tokens.map(({ word, value }) =>
    value ? '5' : word.replace(/^.+[- ](?=\w)/, '').replace(/^[A-C]$/, 'john'),
  );
  const read = nlp.readDoc(shown.join(' ')).tokens();
  const [texts, tags, lemmas] = [
    read.out(),
    read.out(nlp.its.pos),
    read.out(nlp.its.lemma as never) as string[],
  ];
  // "Sue" and "bill" in lower case are known by their ages.
  const people = new Set(
    shown
      .join(' ')
      .match(/\w+(?= 's age| is 5 (older|younger))|(?<=old as |(older|younger) than )\w+(?= [.,]| was)/g),
  );
  let next = 0;
  tokens.forEach((token, place) => {
    const [first, word = ''] = [next, shown[place]];
    for (let text = ''; text.length < word.length && next < texts.length;) text += texts[next++];
    token.tag = token.value ? 'NUM' : (tags[first] ?? 'X').replace('PROPN', 'NOUN');
    const isInflected =
      /NOUN|VERB|AUX/.test(token.tag) && next === first + 1 && word !== "'s" && !token.isName;
    if (isInflected) token.lemma = token.word.slice(0, -word.length) + lemmas[first]?.toLowerCase();
  });
  tokens.forEach((token, place) => {
    if (
      /ADV|ADJ|VERB/.test(token.tag) &&
      ((token.isName && token.word.endsWith('ly')) || people.has(token.word))
    )
      Object.assign(token, { tag: 'NOUN', lemma: token.word, isName: true });
    if (token.tag === 'ADV' && /er$/.test(token.word) && isIn(DETERMINERS, tokens[place - 1]))
      token.tag = 'ADJ';
    if (/NOUN|VERB|ADJ|AUX|INTJ|X/.test(token.tag) || /^[A-C]$/.test(token.word))
      token.tag = betterTag(tokens, place);
    if (token.lemma !== token.word) return;

    if (token.tag === 'VERB' || (token.tag === 'ADJ' && token.word.endsWith('ed')))
      token.lemma = storyVerbFor(token.word) ?? token.word;
    else if (
      token.tag === 'NOUN' &&
      (!token.isName || tokens.some(({ word }, at) => word === token.word && tokens[at - 1]?.value))
    )
      token.lemma = token.word.replace(/(?<=\w[^sui'])s$/, '');
  });
  newWords += shown.filter((word) => !isEnglish(word)).length;
}
