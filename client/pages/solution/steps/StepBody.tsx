import { changedParts, type PrintedStep } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { LayoutView, MathText, Prose } from '../../../components/math';
import { colors } from '../../../theme';

interface Props {
  step: PrintedStep;
  /** The line before, against which this one's changes are highlighted. */
  previous: string;
  small?: boolean;
}

/** What a step says, any work that it sets out, and the line that it reaches. */
export function StepBody({ step, previous, small }: Props): ReactElement {
  const { explanation, math, layout, mark } = step;
  const grid = layout && <LayoutView layout={layout} />;
  // A sign chart is about its line, and a stacked sum already ends in it.
  const isLineFirst = layout?.kind === 'signChart';
  const hasLine = math !== '' && layout?.kind !== 'stacked';
  return (
    <>
      <Prose text={explanation} size={small ? 14 : 15} />
      {!isLineFirst && grid}
      {hasLine && (
        <MathText
          text={math}
          size={small ? 18 : 20}
          color={mark === 'slip' ? colors.redText : colors.ink}
          highlight={mark || layout ? undefined : (tree) => changedParts(previous, tree)}
        />
      )}
      {isLineFirst && grid}
    </>
  );
}
