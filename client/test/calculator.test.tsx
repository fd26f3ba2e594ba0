import { calculate } from '@algebra-photo-solver/calculator';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useCalculator } from '../stores/calculator';
import { useSettings } from '../stores/settings';
import { useTape } from '../stores/tape';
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
  return useTape.getState().add({ expression, angle: 'deg', calculation: calculate(expression, 'deg') });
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
