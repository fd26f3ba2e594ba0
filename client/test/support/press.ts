import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './app';

/** Presses the control with this name. A dialog is drawn last, so its button wins over one beneath. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}
