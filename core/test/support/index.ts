export * from './builders';
export * from './reference';
