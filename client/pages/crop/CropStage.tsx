import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CornerFrame } from '../../components/frame/CornerFrame';
import { TurnedPhoto } from '../../components/TurnedPhoto';
import { useLayout } from '../../components/useLayout';
import { space } from '../../theme';
import { placePhoto, turnedSize, type Crop } from '../../utils/crop';
import { between, centred, overlap, shareOf, within, type Rect, type Size } from '../../utils/geometry';

interface Props {
  crop: Crop;
  onFrame: (frame: Rect) => void;
}

const GLIDE_MS = 220;

/** The photo under the frame. After each drag it zooms to the frame, so one line of a page can be cut out exactly. */
export function CropStage(props: Props): ReactElement {
  const [stage, measureStage] = useLayout();
  return (
    <View testID="crop-stage" style={styles.stage} onLayout={measureStage}>
      {stage && <FramedPhoto {...props} stage={stage} />}
    </View>
  );
}

/** A rectangle, and a way to move it smoothly to another. */
function useGlide(start: Rect): [Rect, (to: Rect) => void] {
  const [rect, setRect] = useState(start);
  const nextFrame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(nextFrame.current), []);

  function glide(to: Rect): void {
    const began = Date.now();
    function advance(): void {
      const time = Math.min(1, (Date.now() - began) / GLIDE_MS);
      setRect(between(rect, to, 1 - (1 - time) ** 3));
      if (time < 1) nextFrame.current = requestAnimationFrame(advance);
    }
    cancelAnimationFrame(nextFrame.current);
    advance();
  }
  return [rect, glide];
}

function FramedPhoto({
  crop: { photo, turns, frame },
  onFrame,
  stage,
}: Props & { stage: Size }): ReactElement {
  const [zoomedTo, zoomTo] = useGlide(frame);
  const shown = placePhoto(turnedSize(photo, turns), zoomedTo, stage);
  const inView = centred({ width: stage.width - space.lg, height: stage.height - space.lg }, stage);
  return (
    <>
      <TurnedPhoto photo={photo} turns={turns} place={shown} />
      <CornerFrame
        symmetric={false}
        frame={within(frame, shown)}
        bounds={overlap(shown, inView)}
        onChange={(moved) => onFrame(shareOf(moved, shown))}
        onRelease={() => zoomTo(frame)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
