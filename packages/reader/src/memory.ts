import { type InferenceSession, Tensor } from 'onnxruntime-web';

/** What the encoder made of a view. Each tensor's last axis but one runs over the cells, row by row. */
export type Memory = InferenceSession.ReturnType;

/** In cells. */
const [BEHIND, AHEAD, STRIDE] = [8, 16, 8];

function columnsOf({ data, dims }: Tensor, columns: number, from: number, to: number): Tensor {
  const [cells = 0, depth = 0] = dims.slice(-2);
  const [whole, part] = [columns * depth, (to - from) * depth];
  const values = new Float32Array((data.length / whole) * part);
  for (let row = 0; row * whole < data.length; row++) {
    const start = row * whole + from * depth;
    values.set((data as Float32Array).subarray(start, start + part), row * part);
  }
  return new Tensor(values, [...dims.slice(0, -2), (cells / columns) * (to - from), depth]);
}

/** Gives the stretch of a line around a place. A decoder's step costs in proportion to the cells that it is shown. */
export function stretchesOf(memory: Memory, columns: number): (x: number) => Memory {
  const stretches: Memory[] = [];
  return (x) => {
    const at = Math.floor(x / STRIDE);
    const [from, to] = [Math.max(0, at * STRIDE - BEHIND), Math.min(columns, (at + 1) * STRIDE + AHEAD)];
    return (stretches[at] ??= Object.fromEntries(
      Object.entries(memory).map(([name, tensor]) => [name, columnsOf(tensor, columns, from, to)]),
    ));
  };
}
