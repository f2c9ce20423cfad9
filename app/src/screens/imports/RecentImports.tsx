import { localDayOf } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { IconButton, LoadingState, Notice, Row, RowGroup } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { usePastImports } from '../../hooks/usePastImports';
import { useConfirmedUndo } from './useConfirmedUndo';
import { useImportText } from './useImportText';

export function RecentImports() {
  const { t } = useTranslation();
  const [format, text] = [useFormat(), useImportText()];
  const { data: imports } = usePastImports();
  const { undo, undoing, refusal } = useConfirmedUndo();
  if (undoing) return <LoadingState />;
  if (imports.length === 0) return null;
  return (
    <>
      {refusal && <Notice tone="danger" message={refusal} />}
      <RowGroup title={t('imports.undo.recent')}>
        {imports.map(({ id, fileName: name = t('imports.undo.unnamed'), added, createdAt }) => (
          <Row
            key={id}
            title={name}
            subtitle={`${t('imports.undo.count', text.counted(added))} · ${format.day(localDayOf(new Date(createdAt)))}`}
            trailing={
              <IconButton
                icon="arrow-undo-outline"
                label={t('imports.undo.labelOf', { name })}
                onPress={() => undo(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
