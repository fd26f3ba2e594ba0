import { outcomeOf, rowOf } from '@algebra-photo-solver/calculator';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { hideToast } from '../components/Toast';
import { useCalculator } from '../stores/calculator';
import { useSettings } from '../stores/settings';
import { useTape } from '../stores/tape';
import TAPE_V1 from './samples/tape-v1.json';
import { openApp, settle } from './support/app';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: {} }));

/** A row as version 1 stores it. Later releases must still open it. */
const STORED_ROW =
  '{"version":1,"data":{"id":"a","expression":"sin(π/6)","result":"0.5","fractionResult":"1/2","angleMode":"rad","createdAt":"2027-01-06T08:00:00.000Z"}}';

async function openCalculator(params?: { expression: string }) {
  useTape.setState(useTape.getInitialState());
  useCalculator.getState().reset();
  await openApp({ page: 'Calculator', params });
}

async function press(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByLabelText(name));
  await settle();
}

function addToTape(expression: string) {
  return useTape.getState().add(outcomeOf(rowOf(expression), 'deg'));
}

test('keys buzz, and "=" announces the result and tapes it once', async () => {
  await openCalculator();
  await press('8', 'power', '1', 'fraction', '3', 'equals', 'equals');
  expect(screen.getByLabelText('Result: 2')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(7);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('equals 2');
  expect(useTape.getState().rows).toMatchObject([{ expression: '8^(1/3)', result: '2', angleMode: 'deg' }]);
});

test('"Open in calculator" loads the exact answer', async () => {
  await openCalculator({ expression: '(1 + √5)/2' });
  expect(screen.getByLabelText('Live result: 1.618033989')).toBeOnTheScreen();
});

test('a hardware keyboard types, deletes and finishes', async () => {
  await openCalculator();
  const field = screen.getByTestId('hardware-keyboard', { includeHiddenElements: true });
  for (const typed of ['6', '*', '79']) fireEvent.changeText(field, field.props.value + typed);
  fireEvent.changeText(field, '');
  fireEvent(field, 'submitEditing');
  await settle();
  expect(screen.getByLabelText('Result: 42')).toBeOnTheScreen();
});

test('the angle mode follows its default in Settings', async () => {
  await openCalculator();
  await act(() => useSettings.getState().update({ defaultAngleMode: 'rad' }));
  expect(screen.getByLabelText('radians, switch to degrees')).toBeOnTheScreen();
});

test('a stored row opens, and a damaged one costs only itself', async () => {
  await AsyncStorage.multiSet([
    ['tape.a', STORED_ROW],
    ['tape.b', STORED_ROW.slice(0, 60)],
  ]);
  await openCalculator();
  expect(useTape.getState().rows).toHaveLength(1);
  await press('sine of pi over 6, end sine, in radians, equals 0.5');
  expect(screen.getByLabelText('Live result: 0.5')).toBeOnTheScreen();
});

test('a tape stored by the first release opens whole, and each row gives its result again', async () => {
  await AsyncStorage.multiSet(Object.entries(TAPE_V1));
  await openCalculator();
  const { rows } = useTape.getState();
  const stored = Object.values(TAPE_V1).map((text) => JSON.parse(text).data);
  expect(rows).toMatchObject(stored.sort((a, b) => b.createdAt.localeCompare(a.createdAt)));
  for (const { entry, angleMode, result } of rows) {
    expect(outcomeOf(entry, angleMode).calculation.decimal).toBe(result);
  }
});

test('a row comes back from the device as it was keyed, and its result is Ans', async () => {
  await openCalculator();
  await press('1', 'fraction', '3', 'equals', 'times', '6', 'equals');
  const { rows } = useTape.getState();
  await act(async () => {
    useTape.setState(useTape.getInitialState());
    useCalculator.getState().reset();
    await useTape.getState().load();
  });
  expect(useTape.getState().rows).toEqual(rows);
  await press('second functions', 'previous answer', 'second functions', 'squared', 'equals');
  expect(screen.getByLabelText('Result: 4')).toBeOnTheScreen();
});

test('Undo restores every row deleted while it shows, and no earlier one', async () => {
  await openCalculator();
  await press('1', 'equals', '2', 'equals', '3', 'equals');
  await press('Delete 1');
  act(hideToast);
  await press('Delete 2', 'Delete 3');
  fireEvent.press(screen.getByText('Undo'));
  await settle();
  expect(useTape.getState().rows.map(({ result }) => result)).toEqual(['3', '2']);
});

test('a tap on a row leaves the mode alone unless it needs one, and Undo brings back the entry', async () => {
  await openCalculator();
  await press('degrees, switch to radians', '1', 'equals', '2', 'equals', 'radians, switch to degrees');
  await press('4', 'plus', '5');
  await press('1 equals 1', '2 equals 2');
  expect(screen.getByLabelText('Expression: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('degrees, switch to radians')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.getByLabelText('Expression: 4 plus 5')).toBeOnTheScreen();
});

test('a failed save is shown, and the result stays', async () => {
  await openCalculator();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  await press('7', 'equals');
  expect(screen.getByText(/Couldn't save the tape/)).toBeOnTheScreen();
  expect(screen.getByLabelText('7 equals 7')).toBeOnTheScreen();
});

test('the tape keeps the latest 200 in order, on the device too, even if the clock goes back', async () => {
  useTape.setState(useTape.getInitialState());
  for (let count = 1; count <= 202; count += 1) await addToTape(`${count}`);
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);
  await addToTape('203');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(200);
  useTape.setState(useTape.getInitialState());
  await useTape.getState().load();
  expect(useTape.getState().rows.map(({ result }) => Number(result))).toEqual(
    Array.from({ length: 200 }, (_, at) => 203 - at),
  );
});
