import { RIGHT } from './providers';

export const stepsOf = (...lines: string[]) => lines.map((math) => ({ math, explanation: 'Because.' }));

/** A provider's whole analysis, as `parseAnalysis` gives it. */
export const analysisOf = (fields) => ({ ...RIGHT, asked: [], choice: 0, ...fields });
