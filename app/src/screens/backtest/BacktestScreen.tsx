import { backtestRequestSchema, monthOf, readBacktestResults, shiftMonth } from '@fire/core';
import type { Backtest, BacktestRequest, BacktestRun } from '@fire/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Column, Notice, Screen } from '../../components/common';
import { KeyboardSafe, useSchemaForm } from '../../components/forms';
import { useBacktestRunner } from '../../hooks/useBacktest';
import { newId } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { BacktestForm } from './BacktestForm';
import { BacktestReport } from './BacktestReport';
import { SavedRuns, SaveRunButton } from './SavedRuns';

const USUAL_MONTHS = 120;

interface Shown {
  /** The id that the run has, or would have, once saved. */
  id: string;
  /** Undefined for a saved run whose results are not the app's own. */
  backtest?: Backtest;
  /** New each time, so that opening the same run again scrolls to it again. */
  showing: string;
}

export function BacktestScreen() {
  const { t } = useTranslation();
  const runner = useBacktestRunner();
  const thisMonth = monthOf(useToday());
  const form = useSchemaForm<BacktestRequest>(backtestRequestSchema, {
    symbols: [],
    startMonth: shiftMonth(thisMonth, -USUAL_MONTHS),
    endMonth: shiftMonth(thisMonth, -1),
    monthlyAmount: '',
  });
  const [shown, setShown] = useState<Shown>();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<Shown>(undefined);
  const show = (next: Omit<Shown, 'showing'>) => {
    Keyboard.dismiss();
    setShown({ ...next, showing: newId() });
  };
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (scrolledTo.current !== shown) scroller.current?.scrollTo({ y: layout.y });
    scrolledTo.current = shown;
  };

  const run = async (request: BacktestRequest) => {
    setShown(undefined);
    const outcome = await runner(request);
    if (outcome.ok) show({ id: newId(), backtest: outcome.backtest });
    return outcome;
  };
  const reopen = ({ id, symbols, startMonth, endMonth, monthlyAmount, currency, results: stored }: BacktestRun) => {
    const request = { symbols, startMonth, endMonth, monthlyAmount };
    const results = readBacktestResults(stored);
    form.reset(request);
    show({ id, backtest: results && { ...request, currency, results } });
  };

  return (
    <KeyboardSafe>
      <Screen scrollRef={scroller}>
        <BacktestForm form={form} onRun={run} />
        {shown && (
          <Column key={shown.showing} gap="md" onLayout={bringIntoView}>
            {shown.backtest ? (
              <>
                <BacktestReport backtest={shown.backtest} />
                <SaveRunButton id={shown.id} backtest={shown.backtest} />
              </>
            ) : (
              <Notice tone="warning" message={t('backtest.unreadable')} />
            )}
          </Column>
        )}
        <SavedRuns onOpen={reopen} />
      </Screen>
    </KeyboardSafe>
  );
}
