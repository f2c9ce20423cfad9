import { GROWTH_VIEWS } from '@fire/core';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Card, EmptyState, LoadingState, Notice, Screen, Segmented } from '../../components/common';
import { useGrowthOptions, type GrowthOptions } from '../../hooks/useGrowthOptions';
import { useGrowthReport } from '../../hooks/useGrowthReport';
import { useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { useAppNavigation } from '../../navigation/hooks';
import { MissingRateNotices } from '../assets/ValuationNotices';
import { StatusLine } from '../sync/StatusLine';
import { ChartHeading } from './ChartHeading';
import { EstimateCard } from './EstimateCard';
import { FiguresTable } from './FiguresTable';
import { GrowthCharts } from './GrowthCharts';
import { StepCard } from './StepCard';
import { SummaryCard } from './SummaryCard';

function NothingYet() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="trending-up"
        title={t('growth.empty.title')}
        message={t('growth.empty.message')}
        action={{ label: t('home.firstAccount.add'), onPress: () => navigate('AccountEditor') }}
      />
    </Screen>
  );
}

export function GrowthScreen() {
  const [options, change] = useGrowthOptions();
  return options ? <Report options={options} change={change} /> : null;
}

function Report({ options, change }: { options: GrowthOptions; change: (changed: Partial<GrowthOptions>) => void }) {
  const { t } = useTranslation();
  const { refresh } = useServer();
  const hasAccounts = useRecords('accounts').size > 0;
  const growth = useGrowthReport(options);
  const { report, snapshots } = growth;
  const { view } = options;

  const [selectedKey, select] = useState<string>();
  const selected = report.slots.find(({ key, point }) => key === selectedKey && point);
  // The cursor keeps up with the finger, and the cards below follow when they can.
  const detailed = useDeferredValue(selected);
  // What is below the fold is drawn after the charts.
  const below = useDeferredValue(growth.loading ? null : report, null);
  const scroll = useRef<ScrollView>(null);
  const clear = useCallback(() => select(undefined), []);
  const selectAndShow = useCallback((key: string) => {
    select(key);
    scroll.current?.scrollTo({ y: 0 });
  }, []);

  if (!hasAccounts && !snapshots.loading && snapshots.points.length === 0) return <NothingYet />;

  const hasPoints = report.slots.some(({ point }) => point);
  const isStarting = snapshots.points.length < 2 && !snapshots.problem;
  const estimateCard = <EstimateCard growth={growth} options={options} onChange={change} explain={isStarting} />;
  return (
    <Screen scrollRef={scroll} onRefresh={refresh}>
      <Segmented
        label={t('growth.view.label')}
        value={view}
        onChange={(chosen) => change({ view: chosen })}
        options={GROWTH_VIEWS.map((value) => ({ value, label: t(`growth.view.${value}`) }))}
      />
      {growth.loading ? (
        <LoadingState />
      ) : (
        <>
          {snapshots.problem && (
            <Notice
              tone="neutral"
              icon="cloud-offline-outline"
              message={t('growth.incomplete')}
              action={{ label: t('common.retry'), onPress: snapshots.refetch }}
            />
          )}
          <MissingRateNotices />
          {isStarting && estimateCard}
          {hasPoints && (
            <Card>
              <ChartHeading report={report} selected={selected} onSelect={select} />
              <GrowthCharts report={report} selected={selected} onSelect={select} />
            </Card>
          )}
          {snapshots.points.some(({ atLatestRate }) => atLatestRate) && (
            <Notice tone="warning" message={t('growth.atLatestRate')} />
          )}
          {selected && detailed && <StepCard view={view} slot={detailed} onClose={clear} />}
          {!isStarting && estimateCard}
          {below?.summary && <SummaryCard view={below.period.view} summary={below.summary} onSelect={selectAndShow} />}
          {hasPoints && below && <FiguresTable report={below} onSelect={selectAndShow} />}
        </>
      )}
      <StatusLine />
    </Screen>
  );
}
