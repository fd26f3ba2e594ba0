import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { parseAnalysis, type Analysis } from '../src/providers/analysis';
import { review } from '../src/solving/review';
import { analysisOf } from './support/analyses';
import { RIGHT, startProvider } from './support/providers';
import { startSolver } from './support/solver';

const step = (math: string) => ({ math, explanation: 'Because.' });
const ofPhoto = (fields: Partial<Analysis>, note = '') => review(analysisOf(fields), null, note);
const BUILT_IN = { status: 'done', source: 'built-in', finalAnswer: 'x = 4' };

/** A word problem that the engine cannot model by itself. */
const STORY: Partial<Analysis> = {
  problemText:
    'A baker sells rolls all morning. By noon she has sold a third of them, gives away 4, and is left with 20. How many did she bake?',
  problemType: 'word',
  equations: ['r - r/3 - 4 = 20'],
  asked: [{ name: 'baked', expression: 'r', unit: 'rolls' }],
  steps: [step('r - r/3 - 4 = 20'), step('r = 36')],
  finalAnswer: '36 rolls',
};
const WRONG_STORY = { ...STORY, steps: [step('r = 30')], finalAnswer: '30 rolls' };

describe("the review of a provider's solution", () => {
  it("shows the engine's solution in place of a right answer reached by a wrong step", () => {
    expect(ofPhoto({ steps: [step('2x = 14'), step('x = 4')] })).toMatchObject(BUILT_IN);
  });

  it("shows the engine's solution in place of an answer that cannot be checked", () => {
    expect(ofPhoto({ finalAnswer: 'x is seven' })).toMatchObject(BUILT_IN);
  });

  it('catches a lost root and an extraneous one', () => {
    const lost = { problemText: 'x^2 = 9', steps: [step('x = 3')], finalAnswer: 'x = 3' };
    expect(ofPhoto(lost)).toMatchObject({ source: 'built-in', numericValue: null });
    const extraneous = {
      problemText: 'sqrt(x + 2) = x',
      steps: [step('x + 2 = x^2')],
      finalAnswer: 'x = -1 or x = 2',
    };
    expect(ofPhoto(extraneous)).toMatchObject({ source: 'built-in', finalAnswer: 'x = 2' });
  });

  it('holds the answer to the printed instruction', () => {
    const factoring = { instruction: 'Factor', problemText: 'x^2 - 1', steps: [step('(x - 1)(x + 1)')] };
    expect(ofPhoto({ ...factoring, finalAnswer: '(x - 1)(x + 1)' })).toMatchObject({
      source: 'ai',
      checked: 'answer',
      instruction: 'Factor',
      problemText: 'x^2 - 1',
    });
    expect(ofPhoto({ ...factoring, finalAnswer: 'x^2 - 1' })).toMatchObject({ source: 'built-in' });
  });

  it('checks a typed problem as typed, not as the provider retold it', () => {
    const retold = { ...RIGHT, problemText: '2x + 3 = 13', steps: [step('x = 5')], finalAnswer: 'x = 5' };
    expect(review(analysisOf(retold), '2x + 3 = 11', '')).toMatchObject({
      ...BUILT_IN,
      problemText: '2x + 3 = 11',
    });
  });

  it('solves a typed problem that the provider took for no maths', () => {
    expect(review(analysisOf({ status: 'not_math' }), '2x + 3 = 11', '')).toMatchObject(BUILT_IN);
  });

  it('marks a word problem as checked only in its algebra', () => {
    expect(ofPhoto(STORY)).toMatchObject({ source: 'ai', checked: 'algebra', finalAnswer: '36 rolls' });
    expect(ofPhoto({ ...STORY, equations: [] })).toMatchObject({ source: 'ai', checked: 'no' });
    expect(ofPhoto(WRONG_STORY)).toBe('refuted');
  });

  it('gives no mark where the provider and the built-in grammar read a story differently', () => {
    const reply = ofPhoto({
      problemText:
        'The length of a rectangle is 3 cm more than its width. The perimeter is 26 cm. Find the length.',
      equations: ['2l + 2(l + 3) = 26'],
      asked: [{ name: 'length', expression: 'l', unit: 'cm' }],
      steps: [step('l = 5')],
      finalAnswer: '5 cm',
    });
    expect(reply).toMatchObject({ source: 'ai', checked: 'no' });
  });

  it('marks what is beyond the engine as not checked', () => {
    const derivative = {
      instruction: 'Differentiate',
      problemText: 'x^3',
      steps: [step('3x^2')],
      finalAnswer: '3x^2',
    };
    expect(ofPhoto(derivative)).toMatchObject({
      source: 'ai',
      checked: 'no',
      ...derivative,
      steps: [{ index: 1 }],
    });
  });

  it("has the engine judge a student's working, whatever the provider thinks of it", () => {
    const reply = ofPhoto({
      status: 'working',
      lines: ['2x + 3 = 11', '2x = 14', 'x = 7'],
      finalAnswer: 'x = 7',
    });
    expect(reply).toMatchObject({ status: 'done', source: 'built-in' });
    expect(JSON.stringify(reply)).toContain('x = 4');
  });

  it('offers several problems, or doubtful readings, as drafts', () => {
    const lines = ['x + 1 = 2', 'x + 7 = 2'];
    for (const status of ['several', 'unclear'] as const) {
      expect(ofPhoto({ status, lines })).toMatchObject({ status: 'unreadable', drafts: lines });
    }
  });
});

describe('a refuted answer that the engine cannot replace', async () => {
  const provider = await startProvider();
  const solver = await startSolver(provider.settings.anthropic);
  const problem = { text: STORY.problemText ?? '', note: '' };
  beforeEach(() => provider.reset());
  afterAll(() => solver.close().finally(provider.close));

  it('is asked for once more', async () => {
    provider.script = [{ analysis: WRONG_STORY }, { analysis: STORY }];
    expect(await solver.solve(problem)).toMatchObject({ status: 'done', finalAnswer: '36 rolls' });
    expect(provider.calls.map(({ body }) => body.includes('found a mistake'))).toEqual([false, true]);
  });

  it('fails when it is wrong again', async () => {
    provider.usual = { analysis: WRONG_STORY };
    expect(await solver.solve(problem)).toMatchObject({ status: 'failed', reason: 'provider' });
    expect(provider.calls).toHaveLength(2);
  });
});

describe("a provider's text", () => {
  const withAnswer = (answer) =>
    parseAnalysis(JSON.stringify(RIGHT).replace('"finalAnswer":"x = 4"', () => `"finalAnswer":"${answer}"`));

  it.each(['\\sqrt{2}', '\\u001b[2J', '\\\\oint x', ''])('is unusable with the answer %s', (answer) => {
    expect(withAnswer(answer)).toBeNull();
  });

  it.each([
    ['\\\\frac{1}{2}', /^\(?1\)?\/\(?2\)?$/],
    ['\\frac{1}{2}', /^\(?1\)?\/\(?2\)?$/],
    ['2 \\times 3', /^2 ?× ?3$/],
    ['x \\neq 2', /^x ?≠ ?2$/],
  ])('has the LaTeX in %s read as plain text', (answer, plain) => {
    expect(withAnswer(answer).finalAnswer).toMatch(plain);
  });

  it('may change the capitals of an enum, and put a system on two lines', () => {
    const text = JSON.stringify({
      ...RIGHT,
      status: 'Solved',
      problemType: 'EQUATION',
      problemText: 'x = 1\ny = 2',
    });
    expect(parseAnalysis(text)).toEqual(analysisOf({ problemText: 'x = 1\ny = 2' }));
  });
});
