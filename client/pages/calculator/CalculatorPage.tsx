import { rowOf } from '@algebra-photo-solver/calculator';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { useZoomRelief } from '../../components/useLargeText';
import type { TabPageProps } from '../../navigation/routes';
import { copyResult, pasteFromClipboard } from './actions';
import { Display } from './Display';
import { HardwareKeyboard } from './HardwareKeyboard';
import { Keypad } from './Keypad';
import { Tape } from './Tape';
import { openEntry } from './undoable';

const ACTIONS = (
  <>
    <IconButton icon="content-copy" size={22} label="Copy result" onPress={copyResult} />
    <IconButton icon="content-paste" size={22} label="Paste" onPress={pasteFromClipboard} />
  </>
);

export function CalculatorPage({ route, navigation }: TabPageProps<'Calculator'>): ReactElement {
  const isFocused = useIsFocused();
  const zoomed = useZoomRelief() < 1;
  const expression = route.params?.expression;

  useEffect(() => {
    if (expression === undefined) return;
    openEntry(rowOf(expression));
    // Taken once, so that the same answer can be opened again.
    navigation.setParams({ expression: undefined });
  }, [expression, navigation]);

  return (
    <Page title={zoomed ? 'Calc' : 'Calculator'} actions={ACTIONS} scroll={false}>
      {/* It scrolls only under large text, or in a window too short for it, such as a zoomed browser. */}
      <ScrollView bounces={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <Display />
        <Keypad />
        <Tape />
      </ScrollView>
      {isFocused && <HardwareKeyboard />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
