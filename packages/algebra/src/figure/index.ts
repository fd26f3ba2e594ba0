export type { Axis, Curve, Figure, Graph, MarkedPoint, NumberLine, Point, Stretch, Tick } from './types';
