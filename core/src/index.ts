export * from './api';
export * from './collections';
export * from './dates';
export * from './limits';
export * from './money';
export * from './steps';
export * from './problems';

export * from './ledger/cash';
export * from './ledger/guard';
export * from './ledger/ledger';
export * from './ledger/position';
export * from './ledger/splits';

export * from './market/dividendEvents';
export * from './market/prices';
export * from './market/rates';
export * from './market/symbols';
export * from './range';

export * from './records/account';
export * from './records/backtestRun';
export * from './records/budget';
export * from './records/defaults';
export * from './records/edits';
export * from './records/fields';
export * from './records/goal';
export * from './records/holdingMove';
export * from './records/kinds';
export * from './records/marketEntries';
export * from './records/profile';
export * from './records/recordSet';
export * from './records/refusals';
export * from './records/snapshot';
export * from './records/transaction';

export * from './valuation/performance';
export * from './valuation/portfolio';
export * from './valuation/report';
export * from './valuation/xirr';

export * from './assets';
export * from './backtest';
export * from './budget';
export * from './dividends';
export * from './goal';
export * from './growth';
export * from './imports';
export * from './instruments';
