const MB = 1024 * 1024;

export const LIMITS = {
  transactionsPerUser: 100_000,
  /** Uploaded closes, rates and dividends together. */
  marketValuesPerUser: 2_000_000,
  marketSymbolsPerUser: 50_000,
  noteLength: 500,
  symbolLength: 40,
  /** The largest amount, price or quantity of any record. */
  amount: 1e13,
  passwordLength: { min: 8, max: 200 },
  jsonBodyBytes: MB,
  uploadBytes: 20 * MB,
  /** Of one user's uploads that wait or are being read. */
  uploadBytesInHand: 100 * MB,
  unpackedBytes: 100 * MB,
  commandLineFileBytes: 500 * MB,
  historiesPerCall: 20,
} as const;
