import { figureFor, type Graph } from '@algebra-photo-solver/algebra';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { LayoutView } from '../../../components/math';
import { PageHeader } from '../../../components/PageHeader';
import { PillButton } from '../../../components/PillButton';
import { useLayout } from '../../../components/useLayout';
import type { StackPageProps } from '../../../navigation/routes';
import { colors, gradient, radii, space } from '../../../theme';
import { fullNote } from '../../../utils/solves';
import { spokenSentence } from '../../../utils/spoken';
import { GraphView, Legend } from '../figure/GraphView';
import { filling, frameOf, stretched, windowFor } from '../figure/plot';
import { MissingSolve, useSolve } from '../MissingSolve';
import { explore, type Exploring, type Move, startExploring } from './exploring';
import { Readout } from './Readout';
import { Surface } from './Surface';
import { tableOf } from './values';

/** Wide enough for most numbers, so that the graph does not jump as they change. */
const GUTTER = 36;
const UNMEASURED = { width: 320, height: 320 };

export function GraphPage({ route }: StackPageProps<'Graph'>): ReactElement {
  const solve = useSolve(route.params.id);
  const [problem, note] = [solve?.problemText, route.params.note ?? (solve && fullNote(solve)) ?? ''];
  const figure = useMemo(() => problem && figureFor(problem, note), [problem, note]);
  if (figure && figure.kind === 'graph') return <Explorer key={problem} graph={figure} />;
  return <MissingSolve title="Graph" message={solve && 'This problem has no graph.'} />;
}

function Explorer({ graph }: { graph: Graph }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [layout, measure] = useLayout();
  const { width, height } = layout ?? UNMEASURED;
  const [moved, setMoved] = useState<{ state: Exploring; height: number } | null>(null);
  const [showsTable, setShowsTable] = useState(false);

  const room = frameOf(graph, { width, height }, GUTTER);
  // When the table takes some of the height, the scale stays and less is in view.
  const current = (last: typeof moved): Exploring => {
    if (!last) return startExploring(graph, windowFor(graph, room));
    const { across, up } = last.state.window;
    return { ...last.state, window: { across, up: stretched(up, room.height / last.height) } };
  };
  const { window, traced } = current(moved);
  const shown = filling(graph, window, room);
  const frame = frameOf(shown, { width, height }, GUTTER);
  const move = (next: Move): void =>
    setMoved((last) => ({ state: explore(graph, frame, current(last), next), height: room.height }));

  return (
    <View style={styles.page}>
      <PageHeader title="Graph" />
      <View testID="graph" onLayout={measure} style={styles.graph}>
        <View
          accessible
          role="img"
          aria-label={spokenSentence(graph.description)}
          style={StyleSheet.absoluteFill}
        >
          {layout && (
            <GraphView graph={shown} size={{ width, height }} frame={frame} isNamed traced={traced} />
          )}
        </View>
        <Surface onMove={move} />
      </View>
      <View style={styles.legend}>
        <Legend graph={graph} />
      </View>
      <LinearGradient colors={gradient} style={styles.sheet}>
        <ScrollView contentContainerStyle={[styles.controls, { paddingBottom: bottom + space.md }]}>
          <Readout graph={shown} traced={traced} onStep={(way) => move({ kind: 'step', way })} />
          <ButtonRow>
            <IconButton
              icon="minus"
              label="Zoom out"
              style={styles.round}
              onPress={() => move({ kind: 'zoom', times: 0.5 })}
            />
            <IconButton
              icon="plus"
              label="Zoom in"
              style={styles.round}
              onPress={() => move({ kind: 'zoom', times: 2 })}
            />
            <IconButton
              icon="image-filter-center-focus"
              label="Reset the view"
              style={styles.round}
              onPress={() => setMoved(null)}
            />
            {(traced !== null || graph.curves.length === 0) && (
              <PillButton
                label={showsTable ? 'Hide table' : 'Table'}
                tone={showsTable ? 'black' : 'white'}
                icon="table"
                small
                grow
                onPress={() => setShowsTable(!showsTable)}
              />
            )}
          </ButtonRow>
          {showsTable && (
            <View style={styles.table}>
              <LayoutView layout={tableOf(shown)} />
            </View>
          )}
        </ScrollView>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  graph: { flex: 1, minHeight: 140, marginRight: space.sm },
  legend: { paddingHorizontal: space.md, paddingVertical: 6 },
  sheet: {
    flexShrink: 1,
    maxHeight: '54%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  controls: { padding: space.md, gap: space.sm },
  round: { backgroundColor: colors.white },
  table: { alignItems: 'center', padding: space.md, borderRadius: radii.step, backgroundColor: colors.white },
});
