import type { ComponentType } from 'react';
import { CalculatorPage } from '../pages/calculator/CalculatorPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { PaywallPage } from '../pages/paywall/PaywallPage';
import { ProblemsPage } from '../pages/problems/ProblemsPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { GraphPage } from '../pages/solution/graph/GraphPage';
import { SolutionPage } from '../pages/solution/SolutionPage';
import { TryItPage } from '../pages/solution/tryIt/TryItPage';
import { FailureView } from '../pages/solving/FailureView';
import { CheatSheetPage } from '../pages/study/CheatSheetPage';
import { DeckPage } from '../pages/study/DeckPage';
import { QuizPage } from '../pages/study/QuizPage';
import { StudyPage } from '../pages/study/StudyPage';
import { TypedProblemPage } from '../pages/typed/TypedProblemPage';

/** The pages that the camera does not need. Metro's inline requires leave each unrun until its function is called. */
export const LATER_PAGES = {
  Calculator: () => CalculatorPage,
  Study: () => StudyPage,
  History: () => HistoryPage,
  TypedProblem: () => TypedProblemPage,
  Failure: () => FailureView,
  Solution: () => SolutionPage,
  Graph: () => GraphPage,
  TryIt: () => TryItPage,
  Paywall: () => PaywallPage,
  Settings: () => SettingsPage,
  Problems: () => ProblemsPage,
  Quiz: () => QuizPage,
  Deck: () => DeckPage,
  CheatSheet: () => CheatSheetPage,
} satisfies Record<string, () => ComponentType<never>>;

export type LaterPages = typeof LATER_PAGES;
