import { daysOfChange, filterTransactions, newestFirst, topMovers } from '@fire/core';
import type { GrowthSlot, GrowthStep, GrowthView } from '@fire/core';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Button, Card, Column, Divider, IconButton, Inline, Notice, Row, Text } from '../../components/common';
import { space } from '../../constants/theme';
import { useRecords } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';
import { TransactionRow } from '../transactions/TransactionRow';
import { PartFigures } from './PartFigures';
import { useGrowthText } from './useGrowthText';

const MOST_MOVERS = 3;
const MOST_TRANSACTIONS = 3;

function Section({ title, testID, children }: { title: string; testID: string; children: ReactNode }) {
  return (
    <View testID={testID} style={styles.section}>
      <Divider />
      <Text heading variant="label" color="textSecondary" style={styles.line}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function Movers({ step }: { step: GrowthStep }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const namesOf = useSymbolNames();
  const movers = topMovers(step, MOST_MOVERS);
  if (movers.length === 0) return null;
  return (
    <Section title={t('growth.step.movers')} testID="step-movers">
      {movers.map(({ symbol, amount }) => (
        <Row
          key={symbol}
          title={namesOf(symbol).title}
          subtitle={namesOf(symbol).subtitle}
          value={<Amount signed value={amount} currency={step.to.currency} />}
          onPress={() => navigate('HoldingDetail', { symbol })}
        />
      ))}
    </Section>
  );
}

function StepTransactions({ step }: { step: GrowthStep }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const all = useRecords('transactions');
  const within = useMemo(() => filterTransactions(newestFirst(all), daysOfChange(step)), [all, step]);
  return (
    <Section title={t('growth.step.transactions')} testID="step-transactions">
      {within.length === 0 && (
        <Text variant="small" style={[styles.line, styles.last]}>
          {t('growth.step.noTransactions')}
        </Text>
      )}
      {within.slice(0, MOST_TRANSACTIONS).map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
      {within.length > MOST_TRANSACTIONS && (
        <Button
          variant="plain"
          label={t('growth.step.allTransactions', { total: within.length })}
          onPress={() => navigate('Transactions', daysOfChange(step))}
        />
      )}
    </Section>
  );
}

interface StepCardProps {
  view: GrowthView;
  slot: GrowthSlot;
  onClose: () => void;
}

/** Why net worth changed on the selected day or month. */
export const StepCard = memo(function StepCard({ view, slot: { key, step }, onClose }: StepCardProps) {
  const { t } = useTranslation();
  const text = useGrowthText();
  return (
    <Card testID="growth-step">
      <Inline align="flex-start">
        <Column grow gap="none">
          <Text heading variant="strong">
            {text.slot(view, key)}
          </Text>
          <Text variant="small" color="textSecondary">
            {step ? text.since(step) : t('growth.step.first')}
          </Text>
        </Column>
        <Column style={styles.close}>
          <IconButton icon="close" label={t('growth.chart.clear')} onPress={onClose} />
        </Column>
      </Inline>
      {step && (
        <>
          <PartFigures name="step" of={step} />
          {step.unpriced.length > 0 && (
            <Notice tone="neutral" message={t('growth.step.unpriced', { symbols: text.symbols(step.unpriced) })} />
          )}
          <View style={styles.toEdges}>
            <Movers step={step} />
            <StepTransactions step={step} />
          </View>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  close: { margin: -12 },
  toEdges: { margin: -space.md, marginTop: space.sm },
  section: { paddingBottom: space.xs },
  line: { paddingHorizontal: space.md, paddingTop: 12 },
  last: { paddingBottom: 12 },
});
