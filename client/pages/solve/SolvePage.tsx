import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { CornerFrame } from '../../components/frame/CornerFrame';
import { PageHeader } from '../../components/PageHeader';
import { useLayout } from '../../components/useLayout';
import { CameraPreview } from '../../services/camera';
import type { CameraState, Shutter } from '../../services/camera.types';
import { colors, radii, space, type } from '../../theme';
import { positioned, type Size } from '../../utils/geometry';
import { arrange } from './arrange';
import { CameraControls } from './CameraControls';
import { NoCamera } from './NoCamera';
import { QuotaBadge } from './QuotaBadge';
import { RetakeNotice } from './RetakeNotice';
import { usePhotoIntake } from './usePhotoIntake';

/** Wide and low, like a line of algebra. */
const FIRST_FRAME: Size = { width: 440, height: 150 };
/** In a shorter window, or under large text, the controls give their room to the frame. */
const COMPACT_BELOW = 540;

export function SolvePage(): ReactElement {
  const focused = useIsFocused();
  const [frameSize, setFrameSize] = useState(FIRST_FRAME);
  return (
    <View style={styles.page}>
      {/* Mounted only in view, so that the camera and its torch are off behind other pages. */}
      {focused && <Viewfinder frameSize={frameSize} onFrameSize={setFrameSize} />}
    </View>
  );
}

function Viewfinder({
  frameSize,
  onFrameSize,
}: {
  frameSize: Size;
  onFrameSize: (size: Size) => void;
}): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const compact = height < COMPACT_BELOW * Math.sqrt(fontScale);
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>({ kind: 'starting' });
  const [torch, setTorch] = useState(false);
  const [page, measurePage] = useLayout();
  const [stage, measureStage] = useLayout();
  const { busy, takeIn, chooseFromGallery } = usePhotoIntake();

  const layout =
    page && stage && arrange(page, stage, frameSize, camera.kind === 'live' ? camera.picture : undefined);

  function shoot(): void {
    void takeIn(async () => (await shutter.current?.shoot()) ?? null, layout?.frameOn);
  }

  const unusable = camera.kind === 'denied' || camera.kind === 'missing' ? camera.kind : null;
  return (
    <View testID="viewfinder" style={styles.viewfinder} onLayout={measurePage}>
      <StatusBar style="light" />
      <View style={layout ? positioned(layout.preview) : StyleSheet.absoluteFill}>
        <CameraPreview ref={shutter} torch={torch} onState={setCamera} />
      </View>
      <View style={styles.top}>
        <PageHeader title="Algebra Photo Solver" color={colors.white} />
        <QuotaBadge />
      </View>
      {unusable ? (
        <>
          <RetakeNotice />
          <NoCamera reason={unusable} onGallery={chooseFromGallery} />
        </>
      ) : (
        <>
          <View testID="stage" style={styles.stage} onLayout={measureStage}>
            {layout && (
              <CornerFrame symmetric frame={layout.frame} bounds={layout.bounds} onChange={onFrameSize} />
            )}
          </View>
          <RetakeNotice
            otherwise={!compact && <Text style={styles.hint}>Fit one problem or a whole page</Text>}
          />
          <CameraControls
            compact={compact}
            canShoot={camera.kind === 'live'}
            busy={busy}
            torch={camera.kind === 'live' && camera.hasTorch ? torch : null}
            onShoot={shoot}
            onGallery={chooseFromGallery}
            onTorch={setTorch}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  viewfinder: { flex: 1, overflow: 'hidden' },
  top: { zIndex: 1 },
  stage: { flex: 1 },
  hint: {
    ...type.caption,
    alignSelf: 'center',
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.step,
    textAlign: 'center',
    color: colors.white,
    backgroundColor: colors.smoke,
  },
});
