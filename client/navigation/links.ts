import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** Each page's address in a browser. The tabs always lie beneath, so Back works after a reload. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Solve: '', Calculator: 'calculator', Study: 'study', History: 'history' } },
      Crop: 'crop',
      TypedProblem: 'type',
      EditReading: 'edit',
      Solving: 'solving',
      Solution: 'solution/:id',
      Paywall: 'premium',
      Settings: 'settings',
      Quiz: 'quiz/:id',
      Deck: 'deck/:id',
      CheatSheet: 'cheat-sheet/:id',
    },
  },
};
