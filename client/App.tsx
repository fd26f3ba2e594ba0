import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './components/ConfirmDialog';
import { TapGuard } from './components/TapGuard';
import { Toast } from './components/Toast';
import { Navigation } from './navigation/Navigation';
import { fetchLaterPages } from './navigation/pageLoader';
import { announceSolve } from './navigation/solveFlow';
import { OnboardingPage } from './pages/OnboardingPage';
import { keepInStepWithServer, loadStores } from './stores/launch';
import { useSettings } from './stores/settings';
import { colors, sizes } from './theme';

/** `initialState` opens the app on a page other than Solve. */
export function App({ initialState }: { initialState?: InitialState }): ReactElement {
  const [loaded, setLoaded] = useState(false);
  const onboarded = useSettings((settings) => settings.onboarded);
  // Deleting all data takes consent back, but leaves the student where they are.
  const [entered, setEntered] = useState(false);
  if (loaded && onboarded && !entered) setEntered(true);

  useEffect(() => {
    void loadStores().then(() => setLoaded(true));
  }, []);
  useEffect(() => (loaded ? fetchLaterPages() : undefined), [loaded]);

  useEffect(() => (loaded ? keepInStepWithServer(announceSolve) : undefined), [loaded]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <TapGuard style={styles.window}>
        <View role="main" style={styles.column}>
          {loaded && (entered ? <Navigation initialState={initialState} /> : <OnboardingPage />)}
          <Toast />
          <ConfirmDialog />
        </View>
      </TapGuard>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.pale },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.azure,
  },
});
