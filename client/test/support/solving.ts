import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './app';

export async function tap(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
}

export function layOut(testID: string, layout: object) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
}

/** From the Solve tab to Crop, on a 390 × 780 page. */
export async function photograph() {
  layOut('viewfinder', { x: 0, y: 0, width: 390, height: 780 });
  layOut('stage', { x: 0, y: 140, width: 390, height: 500 });
  await tap('Take photo');
}

export async function solveTyped(text: string) {
  await tap('Type a problem');
  fireEvent.changeText(screen.getByLabelText('Problem'), text);
  await tap('Solve');
}

export function solveRequests(backend) {
  return backend.requests.filter(({ path }) => path === '/solve').map(({ body }) => body);
}
