export * from './build';
export { type Fault, MAX_CALCULATION_LENGTH, MAX_NESTING, MAX_STATEMENT_LENGTH } from './fault';
export { type Box, layout, type TextRole } from './layout';
export { parse, parseCalculation, type Parsed, type ParseOptions } from './parse';
export { print } from './print';
export { type ProsePart, splitProse } from './prose';
export { speak } from './speak';
export type * from './tree';
export * from './walk';
