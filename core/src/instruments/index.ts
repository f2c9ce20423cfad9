export * from './search';
export * from './wellKnown';
