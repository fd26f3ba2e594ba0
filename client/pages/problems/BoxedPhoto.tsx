import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Mask, Rect as SvgRect } from 'react-native-svg';
import { Corners } from '../../components/frame/Corners';
import { Icon } from '../../components/Icon';
import { guarded } from '../../components/TapGuard';
import { TurnedPhoto } from '../../components/TurnedPhoto';
import { useLayout } from '../../components/useLayout';
import { openPageProblem } from '../../navigation/solveFlow';
import type { Photo } from '../../services/photos.types';
import { colors, radii, space } from '../../theme';
import { placePage, turnedSize } from '../../utils/crop';
import { grown, positioned, within } from '../../utils/geometry';
import type { PageProblem } from '../../utils/worksheet';

interface Props {
  photo: Photo;
  turns: number;
  problems: readonly PageProblem[];
}

/** A line of print is lower than a thumb is wide, so a tap this near to a box counts, unless it is on another. */
const REACH = space.md;
/** Keeps the corners off small print. */
const BREATH = 2;

/** For the eye and the thumb. A screen reader and a keyboard have the list. */
export function BoxedPhoto(props: Props): ReactElement {
  const [stage, measureStage] = useLayout();
  return (
    <View testID="page-stage" aria-hidden onLayout={measureStage}>
      {stage && <Boxes {...props} width={stage.width} />}
    </View>
  );
}

function Boxes({ photo, turns, problems, width }: Props & { width: number }): ReactElement {
  const { place, height } = placePage(
    turnedSize(photo, turns),
    problems.map(({ box }) => box),
    width,
  );
  const boxes = problems.map(({ box }) => grown(within(box, place), BREATH));
  const opener = (index: number): (() => void) => guarded(() => openPageProblem(problems[index]!));
  return (
    <View style={[styles.stage, { height }]}>
      <TurnedPhoto photo={photo} turns={turns} place={place} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Mask id="outside">
          <SvgRect width={width} height={height} fill={colors.white} />
          {boxes.map((box, index) => (
            <SvgRect key={index} {...box} rx={radii.box} fill={colors.black} />
          ))}
        </Mask>
        <SvgRect width={width} height={height} fill={colors.scrim} mask="url(#outside)" />
      </Svg>
      {boxes.map((box, index) => (
        <Pressable key={index} tabIndex={-1} onPress={opener(index)} style={positioned(grown(box, REACH))} />
      ))}
      {boxes.map((box, index) => (
        <Pressable
          key={index}
          testID="problem-box"
          tabIndex={-1}
          onPress={opener(index)}
          style={({ pressed }) => [positioned(box), styles.box, pressed && styles.pressed]}
        >
          <Corners size={box} look="box" />
          {problems[index]?.solveId && (
            <View testID="tick" style={styles.tick}>
              <Icon name="check-bold" size={14} color={colors.white} />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  box: { borderRadius: radii.box },
  pressed: { backgroundColor: colors.pale, opacity: 0.5 },
  tick: {
    position: 'absolute',
    top: -space.md,
    right: -space.lg,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.green,
  },
});
