export { MathText } from './MathText';
export { Prose } from './Prose';
