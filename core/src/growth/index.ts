export * from './estimate';
export * from './point';
export * from './report';
export * from './snapshot';
export * from './step';
export * from './summary';
export * from './table';
export * from './valueOverDays';
