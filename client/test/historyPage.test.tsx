import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { groupByDay, nameOfDay } from '../pages/history/days';
import { openingOf } from '../pages/history/opening';
import { solveImages } from '../services/solveImages';
import { useHistory } from '../stores/history';
import { openApp } from './support/app';
import { device } from './support/device';
import { press } from './support/press';
import { solveOf } from './support/solves';

const EMPTY = 'No solves yet — snap a problem on the Solve tab.';

async function keepTwoSolves() {
  for (const solve of [solveOf('a'), solveOf('b', { problemText: 'Tom has 3 apples and eats one.' })]) {
    await solveImages.save(solve.imageName, 'AAAA');
    await useHistory.getState().save(solve);
  }
}

test('days part at local midnight, and each counts its solves', () => {
  const at = (id, ...moment) => solveOf(id, { createdAt: new Date(...moment).toISOString() });
  const rows = groupByDay([
    at('a', 2027, 0, 1, 23, 59),
    at('b', 2027, 0, 1, 0, 0),
    at('c', 2026, 11, 31, 23, 59),
  ]);
  expect(rows.map((row) => row.count ?? row.key)).toEqual([2, 'a', 'b', 1, 'c']);
});

test.each([
  [new Date(2027, 0, 1, 0, 5), 'Today'],
  [new Date(2026, 11, 31, 0, 5), 'Yesterday'],
  [new Date(2026, 11, 30, 23, 55), 'December 30, 2026'],
  [new Date(2026, 0, 1), 'January 1, 2026'],
])("on New Year's Day, %s is %s", (date, name) => {
  expect(nameOfDay(date, new Date(2027, 0, 1, 9))).toBe(name);
});

test.each([
  ['Which is equal to (x + 3)^2 - 9?', 'Which is equal to (x + 3)^2 - 9?'],
  [
    'Find the discriminant and the nature of the roots of 2x^2 + 4x + 7 = 0 and say why.',
    'Find the discriminant and the nature of the roots of 2x^2 + 4x + 7 = 0 […]',
  ],
  ['What is 2 + 3?\nA) 4\nB) 5', 'What is 2 + 3? […]'],
  [Array(40).fill('2x').join(' + '), ''],
])('a row cuts %s between words, and never inside its maths', (problem, opening) => {
  expect(openingOf(problem)).toBe(opening);
});

test('deleting an entry deletes its photo and no other', async () => {
  await keepTwoSolves();
  await openApp({ page: 'History' });
  expect(screen.getByText('2 solves')).toBeVisible();
  await press(/^Delete Tom has/);
  expect(screen.getByText('1 solve')).toBeVisible();
  expect([...device.files.keys()]).toEqual(['file:///documents/solves/a.jpg']);
});

test('Clear all asks first', async () => {
  await keepTwoSolves();
  await openApp({ page: 'History' });
  await press('Clear all');
  await press('Cancel');
  expect(screen.getByText('2 solves')).toBeVisible();
  await press('Clear all');
  await press('Clear all');
  expect(screen.getByText(EMPTY)).toBeVisible();
  expect(device.files.size).toBe(0);
});

test('a damaged entry and a missing photo cost no other entry', async () => {
  await keepTwoSolves();
  await AsyncStorage.setItem('solve.b', '{"version":1,"data":{"id":"b","steps":');
  device.files.clear();
  await openApp({ page: 'History' });
  expect(screen.getByRole('button', { name: /^2 x plus 3 equals 11, solved/ })).toBeVisible();
  expect(screen.getByText('1 solve')).toBeVisible();
});

test('a write to a full disk costs no other entry', async () => {
  await keepTwoSolves();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(useHistory.getState().save(solveOf('c'))).rejects.toThrow('full');
  await openApp({ page: 'History' });
  expect(screen.getByText('2 solves')).toBeVisible();
});
