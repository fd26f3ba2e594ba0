import { check, checkSteps } from '@algebra-photo-solver/algebra';
import { parse, print, splitProse, variablesOf } from '@algebra-photo-solver/notation';
import { topicSchema } from '../assets/study/schema';
import { TOPICS } from '../assets/study/topics';

function taskAndLines(text) {
  const [task, ...lines] = text.split('\n');
  return { task, lines };
}

const formulasOf = ({ sections }) =>
  sections.flatMap(({ body }) => /```\n([^`]+)\n```/.exec(body)?.[1].split('\n') ?? []);

/** Every "a = b" of a topic that has the same letters, or none, on both sides. */
function equalitiesIn(trees) {
  const letters = (side) => [...variablesOf(side)].sort().join();
  return trees
    .filter(({ kind, signs }) => kind === 'relation' && signs.join() === '=')
    .filter(({ sides: [left, right] }) => letters(left) === letters(right))
    .map(({ sides }) => sides.map(print));
}

test('there are eight topics, of which one is free', () => {
  expect(TOPICS).toHaveLength(8);
  expect(TOPICS.filter(({ free }) => free)).toHaveLength(1);
});

test.each([
  ['nine questions', (topic) => topic.questions.pop()],
  ['eleven cards', (topic) => topic.cards.splice(11)],
  ['a key that names no option', (topic) => (topic.questions[0].correctIndex = 4)],
  ['a repeated option', (topic) => (topic.questions[0].options[0] = topic.questions[0].options[1])],
  ['a repeated card id', (topic) => (topic.cards[0].id = topic.cards[1].id)],
  ['a misspelt field', (topic) => (topic.sections[0].example = [])],
])('the schema refuses a topic with %s', (_, spoil) => {
  const topic = JSON.parse(JSON.stringify(TOPICS[0]));
  spoil(topic);
  expect(topicSchema.safeParse(topic).success).toBe(false);
});

describe.each(TOPICS)('$title', (topic) => {
  test('the right option is in each place at least twice', () => {
    for (const place of [0, 1, 2, 3])
      expect(topic.questions.filter(({ correctIndex }) => correctIndex === place).length).toBeGreaterThan(1);
  });

  test.each(topic.questions)('the engine confirms $id and refutes its other options', (question) => {
    const { task, lines } = taskAndLines(question.prompt);
    expect(question.options.map((option) => [option, check(lines.join('\n'), task, option)])).toEqual(
      question.options.map((option, place) => [option, place === question.correctIndex ? 'right' : 'wrong']),
    );
  });

  test.each(topic.sections.flatMap(({ examples }) => examples))('the engine follows %j', (example) => {
    const { task, lines } = taskAndLines(example);
    const [problem, ...working] = lines;
    expect(check(problem, task, working.at(-1))).toBe('right');
    // Once the unknown has cancelled, as in "2 = 5", the engine gives no verdict on the working.
    const judged = working.filter((line) => !/^(\d+ = \d+|No solution)$/.test(line));
    expect(checkSteps(problem, task, judged)).toBe('right');
  });

  test('its formulas can be typeset', () => {
    expect(formulasOf(topic).filter((formula) => !parse(formula).ok)).toEqual([]);
  });

  test('the equalities in its explanations, cards and formulas hold', () => {
    const lines = [...topic.cards.flatMap(({ back }) => taskAndLines(back).lines), ...formulasOf(topic)];
    const trees = [
      ...lines.flatMap((line) => parse(line).tree ?? []),
      ...topic.questions.flatMap(({ explanation }) =>
        splitProse(explanation).flatMap(({ tree }) => tree ?? []),
      ),
    ];
    const differences = equalitiesIn(trees).map(([left, right]) => `(${left}) - (${right})`);
    const task = 'Simplify. Assume all variables are positive.';
    expect(differences.filter((difference) => check(difference, task, '0') !== 'right')).toEqual([]);
  });
});
