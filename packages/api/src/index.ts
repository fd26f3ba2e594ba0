export * from './account';
export * from './errors';
export * from './limits';
export * from './receipt';
export * from './routes';
export * from './solve';
