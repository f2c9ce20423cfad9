export * from './calendar';
export * from './expected';
