import type { Kind } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Inline, Notice, Row } from '../../components/common';
import { useToast } from '../../contexts/ToastContext';
import { useAttentionActions } from '../../hooks/useAttentionActions';
import { useFormat } from '../../hooks/useFormat';
import { useProblemText } from '../../hooks/useProblemText';
import { useRecords } from '../../hooks/useRecords';
import type { RefusedItem } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/hooks';
import type { RouteName } from '../../navigation/types';
import { DiscardButton } from './DiscardButton';
import { EditDetails } from './EditDetails';

const EDITORS = {
  profile: 'ProfileEditor',
  goal: 'GoalEditor',
  accounts: 'AccountEditor',
  transactions: 'TransactionEditor',
  snapshots: undefined,
  'backtest-runs': undefined,
  'budget-categories': 'CategoryEditor',
  'budget-entries': 'EntryEditor',
  'typed-prices': 'PriceEditor',
  'typed-dividends': 'DividendEditor',
  'own-instruments': 'SymbolEditor',
  feedback: 'Feedback',
} as const satisfies Record<Kind, RouteName | undefined>;

const GROW = { flexGrow: 1 };

const ICONS = { added: 'add', changed: 'create-outline', deleted: 'trash-outline' } as const;

const subjectOf = (record: object) => ('symbol' in record ? record.symbol : 'name' in record && record.name);

/** What sending the edit once more would mean. */
function retryWords({ edit, problem, isConflict }: RefusedItem) {
  if (!isConflict) return 'common.retry';
  if (!edit.record) return 'sync.deleteAnyway';
  return problem.code === 'deletedElsewhere' ? 'sync.addAgain' : 'sync.keepMine';
}

export function AttentionCard({ item }: { item: RefusedItem }) {
  const { id, edit, madeOn, problem, isConflict, queuedAt } = item;
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const toast = useToast();
  const { navigate } = useAppNavigation();
  const actions = useAttentionActions();
  const [busy, setBusy] = useState(false);

  const current = useRecords(edit.kind).get(edit.id);
  const theirs = problem.code === 'staleCopy' ? current : undefined;
  const mine = edit.record ?? madeOn ?? current;
  const action = !edit.record ? 'deleted' : madeOn ? 'changed' : 'added';
  const editor = edit.record && !isConflict ? EDITORS[edit.kind] : undefined;

  const retry = async () => {
    setBusy(true);
    const result = await actions.retry(id).finally(() => setBusy(false));
    toast(result.ok ? t('common.saved') : problemText(result.problem));
  };

  return (
    <Card testID="attention-item">
      <Row
        bare
        icon={ICONS[action]}
        iconColor="warning"
        title={[t(`sync.kind.${edit.kind}`), mine && subjectOf(mine)].filter(Boolean).join(' · ')}
        subtitle={t(`sync.action.${action}`, { time: format.time(queuedAt) })}
      />
      <Notice tone="warning" message={problemText(problem)} />
      {mine && <EditDetails kind={edit.kind} mine={mine} theirs={theirs} />}
      <Inline wrap>
        {editor && (
          <Button compact style={GROW} label={t('sync.fix')} onPress={() => navigate(editor, { fixEditId: id })} />
        )}
        <Button compact variant="secondary" style={GROW} label={t(retryWords(item))} busy={busy} onPress={retry} />
        <DiscardButton id={id} keepsTheirs={!!theirs} />
      </Inline>
    </Card>
  );
}
