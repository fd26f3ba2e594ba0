import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { openCamera } from '../../navigation/solveFlow';
import { useHistory, type Solve } from '../../stores/history';

export function useSolve(id: string): Solve | undefined {
  return useHistory(({ solves }) => solves.find((solve) => solve.id === id));
}

/** For an address that leads to nothing. */
export function MissingSolve(props: { title: string; message?: string }): ReactElement {
  const { title, message = "This solve isn't in History on this device." } = props;
  const loaded = useHistory((history) => history.loaded);
  return (
    <Page title={title}>
      {loaded && (
        <EmptyState icon="history" message={message}>
          <PillButton label="Snap a problem" onPress={() => openCamera()} />
        </EmptyState>
      )}
    </Page>
  );
}
