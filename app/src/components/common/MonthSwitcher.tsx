import { shiftMonth, type Month } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { FitText } from './FitText';
import { IconButton } from './IconButton';
import { Inline } from './Layout';

interface PagerProps {
  title: string;
  unit: 'Month' | 'Year';
  onStep: (step: -1 | 1) => void;
  atStart?: boolean;
  atEnd?: boolean;
}

export function Pager({ title, unit, onStep, atStart, atEnd }: PagerProps) {
  const { t } = useTranslation();
  return (
    <Inline>
      <IconButton
        icon="chevron-back"
        color="link"
        label={t(`common.previous${unit}`)}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <FitText heading tabular={false} aria-live="polite" variant="section" align="center" style={{ flex: 1 }}>
        {title}
      </FitText>
      <IconButton
        icon="chevron-forward"
        color="link"
        label={t(`common.next${unit}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

export function MonthSwitcher({ month, onChange }: { month: Month; onChange: (month: Month) => void }) {
  return <Pager title={useFormat().month(month)} unit="Month" onStep={(step) => onChange(shiftMonth(month, step))} />;
}
