export interface Givens {}
