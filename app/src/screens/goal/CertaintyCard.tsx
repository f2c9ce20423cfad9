import { SIMULATED_PATHS, USUAL_VOLATILITY_PCT, VOLATILITY_SCALE, type Simulation } from '@fire/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge, Card, Column, Divider, Inline, Row, SectionTitle, Slider, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { NO_VALUE } from '../../utils/numberFormat';
import { useGoalWords } from './useGoalWords';

const OUTCOMES = ['earlier', 'middle', 'later'] as const;
const SETTLE_MS = 120;

interface CertaintyCardProps {
  simulation: Simulation | undefined;
  running: boolean;
  onVolatility: (pct: number) => void;
}

export function CertaintyCard({ simulation, running, onVolatility }: CertaintyCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const { brand } = useColors();
  return (
    <>
      <SectionTitle title={t('goal.certainty.title')} />
      <Card testID="goal-certainty">
        <Inline justify="space-between">
          <Badge tone="info" icon="shuffle" label={t('goal.certainty.badge')} />
          {running && <ActivityIndicator color={brand} aria-label={t('common.loading')} />}
        </Inline>
        <Text variant="small" color="textSecondary">
          {t('goal.certainty.about', { paths: format.number(SIMULATED_PATHS) })}
        </Text>
        <Column gap="none" aria-busy={running}>
          {OUTCOMES.map((outcome) => (
            <Row
              key={outcome}
              bare
              testID={`goal-${outcome}`}
              title={t(`goal.certainty.${outcome}`)}
              subtitle={t(`goal.certainty.${outcome}Share`)}
              value={simulation ? words.date(simulation[outcome]) : NO_VALUE}
              subvalue={words.within(simulation?.[outcome])}
            />
          ))}
        </Column>
        <Divider />
        <VolatilitySlider onChange={onVolatility} />
        <Text variant="caption" color="textSecondary">
          {t('goal.certainty.caveat')}
        </Text>
      </Card>
    </>
  );
}

/** Tells the screen only once the thumb rests, so that it never waits for the simulation. */
function VolatilitySlider({ onChange }: { onChange: (pct: number) => void }) {
  const { t } = useTranslation();
  const words = useGoalWords();
  const [pct, setPct] = useState(USUAL_VOLATILITY_PCT);
  useEffect(() => {
    const timer = setTimeout(() => onChange(pct), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [pct, onChange]);
  return (
    <Column gap="none">
      <Slider
        label={t('goal.certainty.volatility')}
        {...VOLATILITY_SCALE}
        value={pct}
        valueText={words.pct(pct)}
        onChange={setPct}
      />
      <Text variant="caption" color="textSecondary">
        {t('goal.certainty.volatilityHint')}
      </Text>
    </Column>
  );
}
