import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { showToast } from '../components/Toast';
import { useAttempt, type Attempt } from '../stores/attempt';
import { useDrafts, type Problem, type TypedProblem } from '../stores/draft';
import type { StackRoutes } from './routes';

/** A solve can end after its page has gone, so the flow steers from outside the pages. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

function isOn(page: keyof StackRoutes): boolean {
  return navigationRef.getCurrentRoute()?.name === page;
}

/** Back from a solution leads to the tabs, not through the pages that made it. */
function showSolution(id: string): void {
  const stack = navigationRef.getRootState();
  if (!stack) return;
  const solution = { key: `solution-${Date.now()}`, name: 'Solution', params: { id } };
  // The stack keeps its key, or the browser's history would keep the pages that go.
  navigationRef.resetRoot({ ...stack, index: 1, routes: [...stack.routes.slice(0, 1), solution] });
  useDrafts.getState().update({ photo: null });
}

export async function solveProblem(problem: Problem): Promise<void> {
  Keyboard.dismiss();
  const next = await useAttempt.getState().submit(problem);
  if (next.page === 'Solution') showSolution(next.id);
  else navigationRef.navigate(next.page);
}

export function editReading(reading: TypedProblem): void {
  const { reading: unfinished, update } = useDrafts.getState();
  if (!reading.corrects || reading.corrects !== unfinished?.corrects) update({ reading });
  navigationRef.dispatch(StackActions[isOn('Solving') ? 'replace' : 'push']('EditReading'));
}

export function retake(): void {
  navigationRef.navigate('Tabs', { screen: 'Solve' }, { pop: true });
}

/** The student has gone back from the waiting page, and changed nothing. */
function isOnDraftOf(problem: Problem): boolean {
  const { photo, typed, reading } = useDrafts.getState();
  return (
    (isOn('Crop') && photo === problem) ||
    (isOn('TypedProblem') && typed === problem) ||
    (isOn('EditReading') && reading === problem)
  );
}

function follow(attempt: Attempt): void {
  if (!navigationRef.isReady()) return;
  const watching = isOn('Solving');
  if (attempt.phase === 'solved') {
    if (watching || isOnDraftOf(attempt.job.problem)) showSolution(attempt.solveId);
    else
      showToast('Solved, and saved to History.', {
        label: 'View',
        onPress: () => showSolution(attempt.solveId),
      });
  } else if (attempt.phase === 'quota-used' && watching) {
    navigationRef.dispatch(StackActions.replace('Paywall'));
  } else if (attempt.phase === 'failed' && !watching) {
    showToast("That problem wasn't solved.", {
      label: 'See why',
      onPress: () => navigationRef.navigate('Solving'),
    });
  }
}

/** Takes the student to each solve's outcome, or tells them of it if they have moved on. Returns the way to stop. */
export function followAttempts(): () => void {
  return useAttempt.subscribe(({ attempt }) => follow(attempt));
}
