export const TOOL_MESSAGES = {
  symbolCount: 'Choose 1 to {{max}} symbols.',
  symbolRepeated: 'Choose each symbol only once.',
  rangeTooShort: 'At least {{min}} months are needed.',
  rangeTooLong: 'A backtest can cover at most {{max}} months.',
  resultsTooLarge: 'Results can be at most {{max}} characters of JSON, nested {{depth}} deep.',
  noHistory: '{{symbol}} has no price history in these months.',
  historyGap: '{{symbol}} has no prices for {{month}}. Import them, or choose months without it.',
  sharedRangeTooShort: 'At least {{min}} months are needed, but the price history covers only {{months}} of these.',
  mixedCurrencies:
    'These symbols are priced in different currencies ({{currencies}}). Compare symbols in one currency.',
} as const;
