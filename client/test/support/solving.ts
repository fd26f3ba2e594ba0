import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './press';

export function layOut(testID: string, layout: object) {
  fireEvent(screen.getByTestId(testID, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout },
  });
}

/** From the Solve tab to Crop, on a 390 × 780 page. */
export async function photograph() {
  layOut('viewfinder', { x: 0, y: 0, width: 390, height: 780 });
  layOut('stage', { x: 0, y: 140, width: 390, height: 500 });
  await press('Take photo');
}

export async function solveTyped(text: string) {
  await press('Type a problem');
  fireEvent.changeText(screen.getByLabelText('Problem'), text);
  await press('Solve');
}

export function solveRequests(backend) {
  return backend.requests.filter(({ path }) => path === '/solve').map(({ body }) => body);
}
