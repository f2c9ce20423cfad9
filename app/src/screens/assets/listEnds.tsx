import { GROUPINGS } from '@fire/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow, Card, Chips, Column, IconButton, Inline } from '../../components/common';
import { space } from '../../constants/theme';
import type { ViewControl } from '../../hooks/useAssetsView';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { AllocationCard } from './AllocationCard';
import { BelowTheFold } from './BelowTheFold';
import { TotalsCard } from './TotalsCard';
import { ValuationNotices } from './ValuationNotices';
import { ViewSheet } from './ViewSheet';
import { WaysIn } from './WaysIn';

/** Heads the list until there is a first transaction. */
export function FirstSteps() {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.firstSteps}>
      <StatusLine prices={false} />
      <Card title={t('assets.add.first')}>
        <WaysIn />
      </Card>
    </Column>
  );
}

export const ListHead = memo(function ListHead({ view, changeView }: ViewControl) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <Column gap="md" style={styles.head}>
      <TotalsCard />
      <ValuationNotices />
      <Inline gap="none">
        <Column grow>
          <Chips
            label={t('assets.view.groupBy')}
            options={GROUPINGS.map((value) => ({ value, label: t(`assets.grouping.${value}`) }))}
            value={view.grouping}
            onChange={(grouping) => changeView({ grouping })}
          />
        </Column>
        <IconButton icon="options-outline" label={t('assets.view.title')} onPress={() => setChoosing(true)} />
      </Inline>
      <ViewSheet open={choosing} view={view} changeView={changeView} onClose={() => setChoosing(false)} />
    </Column>
  );
});

export const ListFoot = memo(function ListFoot({
  view,
  changeView,
  onAdd,
}: ViewControl & { onAdd?: (place: object) => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Column gap="md">
      <ButtonRow
        buttons={[
          { variant: 'plain', icon: 'add', label: t('assets.account.add'), onPress: () => navigate('AccountEditor') },
          onAdd && { variant: 'plain', icon: 'flash-outline', label: t('assets.add.quick'), onPress: () => onAdd({}) },
        ]}
      />
      <BelowTheFold>
        <AllocationCard basis={view.allocation} onBasis={(allocation) => changeView({ allocation })} />
      </BelowTheFold>
    </Column>
  );
});

const styles = StyleSheet.create({ head: { marginBottom: space.sm }, firstSteps: { marginBottom: space.md } });
