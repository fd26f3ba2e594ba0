import { act } from '@testing-library/react-native';
import { useHistory } from '../stores/history';
import { deleteWithUndo } from '../stores/deleteSolves';
import { openApp } from './support/app';
import { device } from './support/device';
import { manipulator } from './support/photos';
import { press } from './support/press';
import { photograph } from './support/solving';

jest.mock('../pages/solving/DrawingParabola', () => ({ DrawingParabola: () => null }));

const [PORTRAIT, LANDSCAPE] = [
  { width: 3000, height: 4000 },
  { width: 4000, height: 3000 },
];
const shots = () => [...device.files.keys()].filter((uri) => uri.includes('/cache/'));

// The frame is 1877 × 769 pixels, in the middle of the preview.
test.each([
  ['upright', 6, PORTRAIT, 0],
  ['tipped to the left', 1, LANDSCAPE, 90],
  ['tipped to the right', 3, LANDSCAPE, 270],
  ['tipped over', 8, PORTRAIT, 180],
  ['upright, with its pixels already turned', 1, PORTRAIT, 0],
  ['on its side, with no orientation', undefined, LANDSCAPE, 90],
])('a phone that thinks it is %s sends what the frame showed', async (_how, orientation, size, rotate) => {
  device.orientation = orientation;
  manipulator.size = size;
  await openApp();
  await photograph();
  await press('Solve');
  const crop =
    size === PORTRAIT
      ? { originX: 562, originY: 1615, width: 1877, height: 769 }
      : { originX: 1615, originY: 562, width: 769, height: 1877 };
  expect(manipulator.saved).toMatchObject([{ crop, rotate }]);
});

test('only the latest uncropped shot is cached, and it goes with its solve', async () => {
  device.files.set('file:///cache/Camera/yesterday.jpg', '');
  await openApp();
  expect(shots()).toEqual([]);
  await photograph();
  await press('Retake');
  await photograph();
  await press('Solve');
  expect(shots()).toHaveLength(1);
  await act(() => deleteWithUndo(useHistory.getState().solves[0], 'Solve deleted.'));
  expect(shots()).toEqual([]);
});
