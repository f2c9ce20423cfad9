export * from './client';
export * from './command';
export * from './database';
export * from './everything';
export * from './records';
export * from './server';
