import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop';
import { PillButton } from '../../components/PillButton';
import { moveFocus } from '../../services/focus';
import { useAttempt } from '../../stores/attempt';
import { space, type } from '../../theme';
import { DrawingParabola } from './DrawingParabola';

const SLOW_MS = 10_000;

export function WaitingView({ id, isBusy }: { id: string; isBusy: boolean }): ReactElement {
  const navigation = useNavigation();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  function cancel(): void {
    useAttempt.getState().cancel(id);
    navigation.goBack();
  }

  const progress = slow
    ? 'This one is taking longer than usual.'
    : 'Working out the steps and checking the answer.';
  return (
    <Backdrop footer={<PillButton label="Cancel" tone="white" onPress={cancel} />}>
      <View ref={moveFocus} tabIndex={-1} role="status" aria-live="polite" style={styles.middle}>
        <DrawingParabola />
        <Text role="heading" aria-level={1} style={[type.title, styles.centred]}>
          Solving…
        </Text>
        <Text style={[type.body, styles.centred]}>
          {isBusy ? 'The solver is busy. Waiting a moment, then trying again.' : progress}
        </Text>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: space.sm },
  centred: { textAlign: 'center' },
});
