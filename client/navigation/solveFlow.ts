import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { showToast } from '../components/Toast';
import { currentPlan } from '../stores/account';
import { useAttempt, type Attempt } from '../stores/attempt';
import { hasConsent } from '../stores/consent';
import { useDrafts, type Problem, type TypedProblem } from '../stores/draft';
import type { Solve } from '../stores/history';
import { isJobFor, type Job } from '../stores/jobs';
import { NO_RETAKE, originOf, problemIn, tappedBox, useShot } from '../stores/shot';
import { WHOLE } from '../utils/geometry';
import { freeCorrections } from '../utils/plan';
import type { PageProblem } from '../utils/worksheet';
import type { StackRoutes } from './routes';

/** A solve can end after its page has gone, so the flow steers from outside the pages. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

function isOn(page: keyof StackRoutes): boolean {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === page;
}

/** Shows a page over the tabs and those of the open pages that are `kept`. */
function showOver(kept: keyof StackRoutes | null, name: keyof StackRoutes, params?: object): void {
  const stack = navigationRef.getRootState();
  if (!stack) return;
  const beneath = stack.routes.filter((route) => route.name === 'Tabs' || route.name === kept);
  const routes = [...beneath, { key: `${name}-${Date.now()}`, name, params }];
  // The stack keeps its key, or the browser's history would keep the pages that go.
  navigationRef.resetRoot({ ...stack, index: beneath.length, routes });
}

/** Back from a solution leads to its photo's problems or to the tabs, not through the pages that made it. */
function showSolution(id: string): void {
  showOver(originOf(id) ? 'Problems' : null, 'Solution', { id });
}

function showPage(): void {
  showOver('Crop', 'Problems');
}

/** Text comes by way of `solveText`. */
export async function solveProblem(problem: Problem, printed?: string): Promise<void> {
  Keyboard.dismiss();
  if (!(await hasConsent())) return;
  const next = await useAttempt.getState().submit(problem, printed);
  if (next?.page === 'Solution') {
    useDrafts.getState().drop((draft) => draft === problem);
    showSolution(next.id);
  } else if (next?.page === 'Paywall') navigationRef.navigate('Paywall');
  else if (next) navigationRef.dispatch(StackActions.push('Solving'));
}

/** Opens a problem on the page: its solution if it has one, or else it is cut out and solved. */
export function openPageProblem({ solveId, origin, note }: PageProblem): void {
  const { shot } = useShot.getState();
  if (solveId) showSolution(solveId);
  else if (shot) void solveProblem({ ...problemIn(shot), origin, note });
}

export function editReading(reading: TypedProblem): void {
  const { reading: unfinished, update } = useDrafts.getState();
  const isResumed = reading.corrects && reading.corrects === unfinished?.corrects && !isOn('Solving');
  if (!isResumed) update({ reading: { ...reading, origin: reading.origin ?? originOf(reading.corrects) } });
  navigationRef.dispatch(StackActions.push('EditReading'));
}

/** Back to the camera. The next photo takes over the note of the problem that it retakes, and what it corrects. */
export function openCamera({ note, corrects } = NO_RETAKE): void {
  useShot.setState({ retake: { note, corrects } });
  navigationRef.navigate('Tabs', { screen: 'Solve' }, { pop: true });
}

/** While a photo's reading can be corrected free, the next photo is that correction. */
export function retake(solve: Solve): void {
  const isCorrection = solve.imageName !== null && freeCorrections(currentPlan(), solve);
  openCamera(isCorrection ? { note: solve.note, corrects: solve.id } : NO_RETAKE);
}

/** To the photo that is held: the problems found on it, or else Crop, which shows it whole once a part is solved. */
export function openShot(): void {
  const {
    shot,
    retake: { corrects },
    change,
  } = useShot.getState();
  if (corrects) change({ corrects });
  else if (shot?.page) return navigationRef.navigate('Problems', undefined, { pop: true });
  else if (shot?.solves.length) change({ frame: WHOLE, note: '', corrects });
  navigationRef.navigate('Crop', undefined, { pop: true });
}

/** Crop, with the frame on one of the page's boxes, for when the box has cut it badly. */
export function cropByHand({ origin: { turns, frame }, note }: PageProblem): void {
  useShot.getState().change({ turns, frame, note });
  navigationRef.dispatch(StackActions.replace('Crop'));
}

/** The student is on the page that a job came from, and has changed nothing. */
function isOnDraftOf(job: Job): boolean {
  const { typed, reading } = useDrafts.getState();
  const { shot } = useShot.getState();
  const shown = isOn('Crop')
    ? shot && problemIn(shot)
    : isOn('TypedProblem')
      ? typed
      : isOn('EditReading')
        ? reading
        : null;
  return shown !== null && isJobFor(job, shown);
}

/** Tells of an answer that arrived while the student was elsewhere. */
export function announceSolve(job: Job): void {
  if (!isOnDraftOf(job)) useDrafts.getState().drop((draft) => isJobFor(job, draft));
  showToast('Solved, and saved to History.', { label: 'View', onPress: () => showSolution(job.id) });
}

/** Says whether a crop held several problems, which then become the photo's page. */
function takePage(attempt: Attempt): boolean {
  if (attempt.phase !== 'failed' || attempt.failure.status !== 'unreadable' || !('photo' in attempt.problem))
    return false;
  const { origin, note } = attempt.problem;
  const { problems = [] } = attempt.failure;
  const { shot, setPage } = useShot.getState();
  // The parts of a box that was tapped must not take the place of the whole page.
  if (problems.length < 2 || shot?.id !== origin.shotId || tappedBox(attempt.problem)) return false;
  setPage(origin, note, problems);
  return true;
}

function follow(attempt: Attempt): void {
  const { job, phase } = attempt;
  const watching = useAttempt.getState().watched === job.id;
  if (phase === 'solved') {
    if (!watching && !isOnDraftOf(job)) return announceSolve(job);
    showSolution(job.id);
    useDrafts.getState().drop((draft) => isJobFor(job, draft));
  } else if (takePage(attempt)) {
    if (watching) showPage();
    else showToast('That photo has several problems.', { label: 'Pick one', onPress: showPage });
  } else if (phase === 'quota-used' && watching) {
    navigationRef.dispatch(StackActions.replace('Paywall'));
  } else if (phase === 'failed' && !watching) {
    showToast("That problem wasn't solved.", {
      label: 'See why',
      onPress() {
        useAttempt.setState({ watched: job.id });
        navigationRef.dispatch(StackActions.push('Solving'));
      },
    });
  }
}

/** Takes the student to each solve's outcome, or tells them of it if they have moved on. Returns the way to stop. */
export function followAttempts(): () => void {
  return useAttempt.subscribe(({ attempts }, before) => {
    const changed = Object.values(attempts).filter((attempt) => attempt !== before.attempts[attempt.job.id]);
    if (navigationRef.isReady()) changed.forEach(follow);
  });
}
