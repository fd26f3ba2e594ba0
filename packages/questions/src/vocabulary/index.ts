export type Term = string;
