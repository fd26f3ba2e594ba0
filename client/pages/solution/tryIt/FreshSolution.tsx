import { solve } from '@algebra-photo-solver/algebra';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Work } from '../../../stores/practice';
import { AnswerCard } from '../answer/AnswerCard';
import { Sheet } from '../Sheet';
import { StepList } from '../steps/StepList';

interface Props {
  work: Work;
  heading: ReactNode;
  children: ReactNode;
}

/** The answer and steps of "One like this", which is not in History. */
export function FreshSolution({ work: { problem, note }, heading, children }: Props): ReactElement | null {
  const outcome = useMemo(() => solve(problem, note), [problem, note]);
  if (outcome.status !== 'solved') return null;
  return (
    <Sheet
      title="Solution"
      behind={heading}
      lead={<AnswerCard worked={{ ...outcome, note, source: 'built-in' }} />}
    >
      <StepList title="Steps" problem={outcome.problemText} steps={outcome.steps} />
      {children}
    </Sheet>
  );
}
