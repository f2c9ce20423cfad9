import { PASTE_LIMIT, readPastedPrices, type PriceNeed } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '../../components/common';
import { TextInput } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useInstrumentLookup } from '../../hooks/useInstruments';

const FAULTS_SHOWN = 20;
const EXCERPT_LENGTH = 40;

interface PasteSheetProps {
  needs: readonly PriceNeed[];
  onFill: (prices: Record<string, string>) => void;
  onClose: () => void;
}

/** Fills the list's fields from pasted lines, and says which lines it leaves out. Nothing is saved here. */
export function PasteSheet({ needs, onFill, onClose }: PasteSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const instrumentOf = useInstrumentLookup();
  const [text, setText] = useState('');
  const { prices, refused } = useMemo(() => {
    const namesOf = (symbol: string) => [instrumentOf(symbol)?.name ?? [], instrumentOf(symbol)?.nameKo ?? []].flat();
    return readPastedPrices(text, needs, namesOf);
  }, [text, needs, instrumentOf]);
  const faults = refused.slice(0, FAULTS_SHOWN).map(({ line, text: written, fault }) => {
    const cause = t(`prices.paste.${fault}`, { max: format.number(PASTE_LIMIT.lines) });
    return written ? t('prices.paste.line', { line, text: written.slice(0, EXCERPT_LENGTH), cause }) : cause;
  });
  const fill = () => {
    onFill(Object.fromEntries(prices));
    onClose();
  };
  return (
    <Sheet
      open
      title={t('prices.paste.title')}
      onClose={onClose}
      footer={
        <Button label={t('prices.paste.fill', { count: prices.size })} disabled={prices.size === 0} onPress={fill} />
      }
    >
      <TextInput
        autoFocus
        multiline
        autoCorrect={false}
        label={t('prices.paste.label')}
        hint={t('prices.paste.hint')}
        value={text}
        onChange={setText}
      />
      {refused.length > 0 && (
        <Notice
          tone="warning"
          title={t('prices.paste.leftOut', { count: refused.length })}
          message={faults.join('\n')}
        />
      )}
    </Sheet>
  );
}
