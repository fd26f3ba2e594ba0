import { type PrintedStep, reasonFor } from '@algebra-photo-solver/algebra';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { guarded } from '../../../components/TapGuard';
import { colors, radii, space, type } from '../../../theme';
import { lineBefore } from './lineBefore';
import { MARKS } from './marks';
import { Opener } from './Opener';
import { StepBody } from './StepBody';
import { Why } from './Why';

interface Props {
  /** "2", and for the smaller steps inside it "2.1" and "2.1.1". */
  number: string;
  step: PrintedStep;
  previous: string;
  depth?: number;
  /** The rules that the steps around it have just explained. */
  explained?: readonly (string | undefined)[];
}

const CELL = 40;

function whyOf(step: PrintedStep | undefined): ReturnType<typeof reasonFor> {
  return step?.rule ? reasonFor(step.rule) : null;
}

/** A step, which opens into its smaller steps. Those are not indented, so a narrow screen keeps its room for maths. */
export const StepCard = memo(function StepCard(props: Props): ReactElement {
  const { number, step, previous, depth = 0, explained = [] } = props;
  const [isOpen, setIsOpen] = useState(false);
  const [showsWhy, setShowsWhy] = useState(false);
  const { substeps = [] } = step;
  const mark = step.mark && MARKS[step.mark];
  const reason = whyOf(step);
  const hasWhy = reason !== null && !mark && !explained.includes(reason.why);
  const opens = substeps.length > 0;
  const isSmall = depth > 0;
  const toggle = (): void => setIsOpen(!isOpen);
  const body = <StepBody step={step} previous={previous} small={isSmall} />;

  return (
    <View role="listitem" style={isSmall ? [styles.smaller, depth > 1 && styles.deeper] : styles.card}>
      <View style={styles.row}>
        <View style={[styles.cell, isSmall && styles.smallCell, mark && { backgroundColor: mark.fill }]}>
          <Text maxFontSizeMultiplier={isSmall ? 1 : 1.3} style={isSmall ? styles.smallNumber : type.heading}>
            {depth > 2 ? `…${number.split('.').slice(-2).join('.')}` : number}
          </Text>
          {mark && (
            <View accessible role="img" aria-label={mark.label}>
              <Icon name={mark.icon} size={20} color={mark.color} />
            </View>
          )}
        </View>
        <View style={[styles.body, !opens && !hasWhy && styles.closedBody]}>
          {opens ? (
            // The link below does the same for a keyboard and a screen reader.
            <Pressable accessible={false} tabIndex={-1} onPress={guarded(toggle)} style={styles.content}>
              {body}
            </Pressable>
          ) : (
            <View style={styles.content}>{body}</View>
          )}
          <View style={styles.links}>
            {hasWhy && (
              <Opener
                text="Why?"
                label={`Why? Step ${number}`}
                isOpen={showsWhy}
                onToggle={() => setShowsWhy(!showsWhy)}
              />
            )}
            {opens && (
              <Opener
                text="Smaller steps"
                label={`Smaller steps of step ${number}`}
                isOpen={isOpen}
                onToggle={toggle}
              />
            )}
          </View>
          {showsWhy && reason && <Why reason={reason} />}
        </View>
      </View>
      {isOpen && (
        <View role="list">
          {substeps.map((smaller, at) => (
            <StepCard
              key={at}
              number={`${number}.${at + 1}`}
              step={smaller}
              previous={lineBefore(substeps, at, previous, true)}
              depth={depth + 1}
              explained={[reason?.why, whyOf(substeps[at - 1])?.why]}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.step, overflow: 'hidden', backgroundColor: colors.white },
  smaller: { borderTopWidth: 1, borderColor: colors.pale, backgroundColor: colors.mist },
  deeper: { backgroundColor: colors.white },
  row: { flexDirection: 'row' },
  cell: { minWidth: CELL, alignItems: 'center', paddingTop: space.md, gap: 2, backgroundColor: colors.cell },
  smallCell: { paddingTop: 14, backgroundColor: colors.pale },
  smallNumber: { ...type.label, fontSize: 12 },
  body: { flex: 1, paddingHorizontal: space.md, paddingTop: space.md },
  closedBody: { paddingBottom: space.md },
  content: { gap: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
