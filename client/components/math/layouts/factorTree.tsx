import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../../theme';
import { type Pen, type Piece, textPiece } from '../pieces';
import type { Rows } from './grid';

interface Tree {
  readonly text: string;
  readonly branches: readonly Tree[];
}

/** Places are in font sizes. */
interface Node {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly isPrime: boolean;
  readonly parent?: Node;
}

const LEVEL = 2.3;
const HEIGHT = 1.5;

/** Takes the rows that it uses out of `splits`. */
function grow(text: string, splits: (readonly string[])[]): Tree {
  const at = splits.findIndex(([whole]) => whole === text);
  const [[, ...factors] = []] = at < 0 ? [] : splits.splice(at, 1);
  return { text, branches: factors.map((factor) => grow(factor, splits)) };
}

function halfWidth({ text }: Pick<Tree, 'text'>): number {
  return Math.max(HEIGHT, 0.6 * text.length + 0.6) / 2;
}

/** Two branches lie just far enough apart that nothing on one level touches. */
function placed({ text, branches }: Tree, x: number, y: number): Node[] {
  const node = { text, x, y, isPrime: branches.length === 0 };
  const [left = [], right = []] = branches.map((branch) => placed(branch, 0, 0));
  const overlaps = left.flatMap((a) =>
    right.filter((b) => b.y === a.y).map((b) => a.x + halfWidth(a) - b.x + halfWidth(b)),
  );
  const spread = (Math.max(0, ...overlaps) + 0.7) / 2;
  const moved = (nodes: readonly Node[], by: number): Node[] => {
    const shift = (each: Node): Node => ({ ...each, x: each.x + x + by, y: each.y + y + LEVEL });
    return nodes.map((each) => ({ ...shift(each), parent: each.parent ? shift(each.parent) : node }));
  };
  return [node, ...moved(left, -spread), ...moved(right, spread)];
}

/** Several numbers' trees stand side by side. */
function nodesOf(rows: Rows): Node[] {
  const splits = [...rows];
  const nodes: Node[] = [];
  while (splits.length > 0) {
    const tree = grow(splits[0]?.[0] ?? '', splits);
    const start = Math.max(0, ...nodes.map((node) => node.x + halfWidth(node) + 1));
    const overhang = Math.max(...placed(tree, 0, 0).map((node) => halfWidth(node) - node.x));
    nodes.push(...placed(tree, start + overhang, 0));
  }
  return nodes;
}

export function factorTreePiece(rows: Rows, pen: Pen): Piece {
  const { size } = pen;
  const nodes = nodesOf(rows.filter((row) => row.length > 0));
  const width = size * Math.max(0, ...nodes.map((node) => node.x + halfWidth(node)));
  const height = size * (HEIGHT + Math.max(0, ...nodes.map(({ y }) => y)));
  const branches = nodes.map(({ x, y, parent }) =>
    parent ? `M${size * parent.x} ${size * (parent.y + HEIGHT - 0.1)}L${size * x} ${size * y}` : '',
  );
  return {
    element: (
      <View style={{ width, height }}>
        <Svg width={width} height={height}>
          <Path d={branches.join('')} stroke={colors.muted} strokeWidth={1.25} />
        </Svg>
        {nodes.map((node, at) => (
          <View
            key={at}
            style={[
              styles.node,
              node.isPrime && styles.prime,
              {
                left: size * (node.x - halfWidth(node)),
                top: size * node.y,
                width: 2 * size * halfWidth(node),
                height: size * HEIGHT,
              },
            ]}
          >
            {textPiece(node.text, 'upright', { ...pen, bold: node.isPrime }).element}
          </View>
        ))}
      </View>
    ),
    above: height / 2,
    below: height / 2,
    width,
  };
}

const styles = StyleSheet.create({
  node: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  prime: { borderRadius: radii.pill, backgroundColor: colors.pale },
});
