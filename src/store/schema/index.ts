export * from './cached-flags';
export * from './charges';
export * from './expenses';
export * from './packet-exports';
export * from './payments';
export * from './settings';
export * from './tenancies';
export * from './units';
