export * from './account';
export * from './errors';
export * from './limits';
export * from './messages';
export * from './receipt';
export * from './requests';
export * from './routes';
export * from './solve';
