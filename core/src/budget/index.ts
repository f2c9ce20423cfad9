export * from './categories';
export * from './month';
export * from './stats';
