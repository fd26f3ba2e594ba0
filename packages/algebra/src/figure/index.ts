export type { Axis, Curve, Figure, Graph, NumberLine, Point, Tick } from './types';
