import { fraction } from '@algebra-photo-solver/notation';
import { amount, Model, stated, times } from '../model';
import { need, only, Story } from '../reading/story';
import { atMostOne, known } from './roles';

const INTEREST_QUESTIONS: Readonly<Record<string, RegExp>> = {
  r: /\b(?:what|find)\b[a-z ]*\brate\b/,
  t: /\bhow (?:long|many years)\b|\bfind the time\b/,
  I: /\bhow much (?:simple |total )?interest\b|\b(?:find|what (?:is|was|will be)|calculate) the (?:amount of )?(?:simple |total )?interest\b/,
  P: /\bprincipal\b|\bhow much\b[a-z' ]*\b(?:borrow|invest|deposit|lend|lent|loan)|\b(?:amount|size) (?:of [a-z]+ (?:loan|deposit|investment)|borrowed|invested|deposited)|\bhow much was (?:the|his|her|their) (?:loan|deposit|investment)/,
};

/** I = Prt, with any one of the four missing. */
export function simpleInterest(text: string): Model {
  const story = new Story(text.replace(/(%(?: simple)?(?: interest)?) (?:per|a) (?:year|annum)/, '$1'));
  need(
    story.says(/\binterest\b/) &&
      !story.says(/\b(?:balance|worth|grow|grew|owe[sd]?|repa(?:y|id)|amounts to|a month|per month)\b/),
  );
  const rate = atMostOne(story.take(({ unit }) => unit === '%'));
  const time = atMostOne(story.take(({ unit }) => unit === 'years' || unit === 'months'));
  const interest = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        (/^ (?:in |of )?(?:simple )?interest\b/.test(after) ||
          /\binterest (?:(?:earned|paid|charged|due) )?(?:of|is|was|will be|came to) $|\bearn(?:s|ed)? $/.test(
            before,
          )),
    ),
  );
  const principal = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        (/\b(?:deposit|invest|borrow|len[dt]|loan|principal|put|place|on $)/.test(before) ||
          /^ (?:[a-z]+ )?(?:loan|invest|deposit|borrowed)/.test(after)),
    ),
  );

  // "He paid back the $3000, plus $660 interest" only repeats the principal.
  story.takeRepeats(principal === undefined ? [] : [principal]);

  const model = new Model('Simple interest');
  const years =
    time?.unit === 'months'
      ? fraction(stated(time), amount(12))
      : known(model, time, 't', 'the time', 'years');
  const factors = [
    known(model, principal, 'P', 'the principal', '$'),
    known(model, rate, 'r', 'the interest rate', '%'),
    years,
  ];
  const ordered = [
    ...factors.filter((factor) => factor.kind !== 'variable'),
    ...factors.filter((factor) => factor.kind === 'variable'),
  ];
  model.fact(
    known(model, interest, 'I', 'the interest', '$'),
    times(...ordered),
    'Simple interest is the principal times the yearly rate times the time in years',
  );
  const missing = only(model.quantities);
  need(INTEREST_QUESTIONS[missing.letter]?.test(story.question));
  model.asked = [missing];
  story.finish(
    `interest after later back off ago${/\btotal (?!(?:simple |amount of )?interest)/.test(story.text) ? '' : ' total'}${story.says(/\bplus \$\S+ (?:in )?interest/) ? ' plus' : ''}`,
  );
  return model;
}
