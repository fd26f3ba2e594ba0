import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { TOPICS } from '../assets/study/topics';
import { createQuizSession, missedIn } from '../stores/quizSession';
import { useStudyProgress } from '../stores/studyProgress';
import { openApp, settle } from './support/app';
import { press } from './support/press';

const [FREE, LOCKED] = TOPICS;

beforeEach(() => useStudyProgress.setState(useStudyProgress.getInitialState()));

async function savedProgress() {
  await settle();
  useStudyProgress.setState(useStudyProgress.getInitialState());
  await useStudyProgress.getState().load();
  return useStudyProgress.getState();
}

function play(store, wrongIds = []) {
  for (const { id, correctIndex } of store.getState().questions) {
    store.getState().answer(wrongIds.includes(id) ? (correctIndex + 1) % 4 : correctIndex);
    store.getState().next();
  }
}

describe('a quiz session', () => {
  test('shuffles the same ten questions on each attempt', () => {
    const store = createQuizSession(FREE);
    const orders = Array.from({ length: 5 }, () => {
      store.getState().restart();
      return store.getState().questions.map(({ id }) => id);
    });
    expect(new Set(orders.map(String)).size).toBeGreaterThan(1);
    for (const order of orders) expect(order.sort()).toEqual(FREE.questions.map(({ id }) => id).sort());
  });

  test('takes one answer to a question, and does not move on without it', () => {
    const store = createQuizSession(FREE);
    store.getState().next();
    store.getState().answer(2);
    store.getState().answer(3);
    expect(store.getState()).toMatchObject({ position: 0, answers: [2] });
    store.getState().next();
    store.getState().next();
    expect(store.getState().position).toBe(1);
  });

  test("saves an attempt with its answers in the topic's order, and does not save a retry", async () => {
    const store = createQuizSession(FREE);
    play(store, ['q1', 'q4']);
    store.getState().retryWrong();
    expect(
      store
        .getState()
        .questions.map(({ id }) => id)
        .sort(),
    ).toEqual(['q1', 'q4']);
    play(store);
    expect(missedIn(store.getState())).toEqual([]);

    const { attempts } = await savedProgress();
    expect(attempts).toMatchObject([{ topicId: FREE.id, score: 8 }]);
    const wrong = FREE.questions.filter(({ correctIndex }, at) => attempts[0].answers[at] !== correctIndex);
    expect(wrong.map(({ id }) => id)).toEqual(['q1', 'q4']);
  });
});

test('a deck ends only when every card is known, and each mark is saved', async () => {
  const { unmount } = await openApp({ page: 'Deck', params: { id: FREE.id } });
  expect(screen.getByRole('button', { name: 'Knew it' })).toBeDisabled();
  await press(/^Question: What does PEMDAS/);
  expect(screen.getByRole('button', { name: /^Answer: Parentheses, exponents/ })).toBeVisible();
  await press('Again');
  expect(screen.getByText('0 of 12 known')).toBeVisible();
  for (let known = 0; known < 11; known++) {
    fireEvent.press(screen.getByRole('button', { name: /^Question/ }));
    await press('Knew it');
  }
  expect(screen.getByText('11 of 12 known')).toBeVisible();
  await press(/^Question: What does PEMDAS/);
  await press('Knew it');
  expect(screen.getByText('You knew every card.')).toBeVisible();

  unmount();
  expect((await savedProgress()).cards.map(({ knownCount }) => knownCount)).toEqual(Array(12).fill(1));
});

test('a deck opens where it was left, and a card marked Again is no longer known', async () => {
  for (const { id } of FREE.cards.slice(0, 6)) await useStudyProgress.getState().markCard(FREE.id, id, true);
  await useStudyProgress.getState().markCard(FREE.id, FREE.cards[0].id, false);
  await openApp({ page: 'Study' });
  await press(/flashcards, 5 of 12 known/);
  await settle();
  expect(screen.getByText('5 of 12 known')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Question: What does PEMDAS/ })).toBeOnTheScreen();
});

test('progress that cannot be saved is reported, and the deck goes on', async () => {
  await openApp({ page: 'Deck', params: { id: FREE.id } });
  await press(/^Question/);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Knew it');
  expect(screen.getByText(/Couldn't save your progress/)).toBeVisible();
  expect(screen.getByText('1 of 12 known')).toBeVisible();
});

test('a cheat sheet shows its Markdown, formulas and examples', async () => {
  await openApp({ page: 'CheatSheet', params: { id: FREE.id } });
  expect(screen.getByText('Multiplication and division')).toBeVisible();
  expect(screen.queryByText(/\*\*|```/)).toBeNull();
  expect(screen.getAllByRole('heading')).toHaveLength(1 + FREE.sections.length);
  expect(screen.getByLabelText(/5 squared equals .* 25$/)).toBeVisible();
});

test.each(['Quiz', 'Deck', 'CheatSheet'])(
  'a locked %s stays locked when opened by its address',
  async (page) => {
    await openApp({ page, params: { id: LOCKED.id } });
    expect(screen.getByText('This topic is part of Premium.')).toBeVisible();
  },
);

test('an address that names no topic leads back to Study', async () => {
  await openApp({ page: 'Quiz', params: { id: 'calculus' } });
  await press('See all topics');
  expect(screen.getByRole('heading', { name: 'Quizzes' })).toBeVisible();
});

test('progress saved in format 1 opens, and a damaged item costs no other', async () => {
  await AsyncStorage.multiSet([
    [
      'quizAttempt.a',
      '{"version":1,"data":{"id":"a","topicId":"order-of-operations","answers":[0,1,2,3,0,1,2,3,0,1],"score":7,"finishedAt":"2027-01-06T08:00:00.000Z"}}',
    ],
    ['quizAttempt.b', '{"version":1,"data":{"id":"b","topi'],
    [
      'cardProgress.order-of-operations.c2',
      '{"version":1,"data":{"id":"order-of-operations.c2","deckId":"order-of-operations","cardId":"c2","knownCount":3,"lastSeen":"2027-01-06T08:00:00.000Z"}}',
    ],
  ]);
  await openApp({ page: 'Study' });
  expect(screen.getByText('Best 7/10 · 1 attempt')).toBeVisible();
  expect(screen.getByText('1 of 12 known')).toBeVisible();
});
