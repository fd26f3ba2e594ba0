export { LayoutView } from './layouts/LayoutView';
export { MathText } from './MathText';
export { Prose } from './Prose';
export { Readings } from './Readings';
export { MathInput } from './input/MathInput';
export { MathKeys } from './input/MathKeys';
export { useMathInput } from './input/useMathInput';
