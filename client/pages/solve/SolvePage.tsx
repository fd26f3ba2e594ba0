import type { ReactElement } from 'react';
import { Page } from '../../components/Page';

export function SolvePage(): ReactElement {
  return <Page title="Solve">{null}</Page>;
}
