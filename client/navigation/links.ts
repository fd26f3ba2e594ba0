import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

const STUDY_PAGES = ['Quiz', 'Deck', 'CheatSheet'];

/** Each page's address in a browser. The tabs always lie beneath, so Back works after a reload. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const page = state?.routes[1];
    if (!page || !STUDY_PAGES.includes(page.name)) return state;
    return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: 'Study' }] } }, page] };
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Solve: '', Calculator: 'calculator', Study: 'study', History: 'history' } },
      Crop: 'crop',
      Problems: 'problems',
      TypedProblem: 'type',
      EditReading: 'edit',
      Solving: 'solving',
      Solution: 'solution/:id',
      Graph: 'graph/:id',
      TryIt: 'try/:id',
      Paywall: 'premium',
      Settings: 'settings',
      Quiz: 'quiz/:id',
      Deck: 'deck/:id',
      CheatSheet: 'cheat-sheet/:id',
    },
  },
};
