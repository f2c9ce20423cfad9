import {
  currencyField,
  dayField,
  flagField,
  latestDayOnEarth,
  LIMITS,
  listField,
  RateBook,
  rateSymbolsFor,
} from '@fire/core';
import { refusal, REQUIRED, shape, symbolField, textField, validate, wholeNumberField } from '@fire/core';
import type { FxAnswer, PriceAnswer, Quote } from '@fire/core';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { refuse } from '../http/errors';
import { dayRangeSchema, rangeQuerySchema } from '../http/input';
import type { Services } from '../services';
import { answerCache } from './answerCache';
import { readDividends } from './dividends';
import { readHistories, readHistory } from './history';
import { searchDirectory } from './instruments';
import { readPortfolio } from './portfolio';
import { newestQuotes, newestRates } from './quotes';
import type { Viewer } from './viewer';

const SYMBOLS_PER_CALL = 1000;

const symbol = symbolField({ allowRate: true }).required(REQUIRED);
const symbols = listField(symbol)
  .transform((_: unknown, list: unknown) => [list].flat().flatMap((text) => String(text).split(',').filter(Boolean)))
  .max(SYMBOLS_PER_CALL, refusal('tooManySymbols', { max: SYMBOLS_PER_CALL }))
  .required(REQUIRED);

const viewerSchema = shape({ typed: flagField().default(true) });
const pricesSchema = shape({ symbols });
const fxSchema = shape({
  base: currencyField().required(REQUIRED),
  quote: currencyField().required(REQUIRED),
  date: dayField({ allowFuture: true }),
});
const historySchema = rangeQuerySchema.shape({ symbol, currency: currencyField() });
const historiesSchema = rangeQuerySchema.shape({
  symbols: symbols.max(LIMITS.historiesPerCall, refusal('tooManySymbols', { max: LIMITS.historiesPerCall })),
});
const dividendsSchema = dayRangeSchema.shape({ symbols });
const searchSchema = shape({ q: textField(100, 0).default(''), limit: wholeNumberField(1, 100).default(20) });

/** A close has a date and no time, so `asOf` is the start of that date. */
function priceAnswerOf({ symbol, currency, date, price, adjustedThrough, source }: Quote): PriceAnswer {
  return { symbol, currency, date, price: Number(price), adjustedThrough, source, asOf: `${date}T00:00:00Z` };
}

export const marketRoutes: FastifyPluginAsync<Services> = async (app, { db, now }) => {
  const latestDay = () => latestDayOnEarth(now());
  const viewerOf = ({ user, query }: FastifyRequest): Viewer => ({
    db,
    userId: user.id,
    ...validate(viewerSchema, query),
  });

  const cached = answerCache(latestDay);

  app.get(
    '/prices',
    cached(async (request) => {
      const { symbols } = validate(pricesSchema, request.query);
      return (await newestQuotes(viewerOf(request), symbols, latestDay())).map(priceAnswerOf);
    }),
  );

  app.get(
    '/rates',
    cached(async (request) => (await newestRates(viewerOf(request), latestDay())).map(priceAnswerOf)),
  );

  app.get('/fx', async (request): Promise<FxAnswer> => {
    const { base, quote, date = latestDay() } = validate(fxSchema, request.query);
    const legs = await newestQuotes(viewerOf(request), rateSymbolsFor([base, quote]), date);
    const rate = new RateBook(legs).rateOn(base, quote, date);
    if (!rate) throw refuse('noRate', { base, quote });
    return { base, quote, date: rate.date, rate: rate.rate.toNumber() };
  });

  app.get('/history', (request) => readHistory(viewerOf(request), validate(historySchema, request.query)));

  app.get('/histories', (request) => {
    const { symbols, ...range } = validate(historiesSchema, request.query);
    return readHistories(viewerOf(request), symbols, range);
  });

  app.get(
    '/dividends',
    cached((request) => {
      const { symbols, ...range } = validate(dividendsSchema, request.query);
      return readDividends(viewerOf(request), symbols, range);
    }),
  );

  app.get('/instruments', (request) => {
    const { q, limit } = validate(searchSchema, request.query);
    return searchDirectory(viewerOf(request), q, limit);
  });

  app.get('/portfolio', (request) => readPortfolio(viewerOf(request), latestDay()));
};
