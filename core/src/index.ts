export * from './collections';
export * from './dates';
export * from './limits';
export * from './money';
export * from './problems';
