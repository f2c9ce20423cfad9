import { ownInstrumentSchema, SECURITY_CLASSES, type OwnInstrument } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, Inline } from '../../components/common';
import { Editor, RecordGone, SelectField, TextField, useSchemaForm, type Form } from '../../components/forms';
import { useEditor } from '../../hooks/useEditor';
import { useLedger } from '../../hooks/usePortfolio';
import { useParams } from '../../navigation/hooks';
import { CurrencyField } from '../assets/CurrencyField';

export const instrumentFormSchema = ownInstrumentSchema.omit(['id']);

/** Once a symbol is traded, its class and currency are those of its transactions. */
export function InstrumentFields({
  form: { control },
  isTraded,
}: {
  form: Form<Omit<OwnInstrument, 'id'>>;
  isTraded?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('assets.account.name')} />
      {!isTraded && (
        <Inline>
          <SelectField
            grow
            control={control}
            name="assetClass"
            label={t('transactions.field.assetClass')}
            options={SECURITY_CLASSES.map((value) => ({ value, label: t(`common.assetClass.${value}`) }))}
          />
          <CurrencyField grow control={control} />
        </Inline>
      )}
    </>
  );
}

export function SymbolEditorScreen() {
  const editor = useEditor('own-instruments', useParams<'SymbolEditor'>());
  const { initial } = editor;
  const form = useSchemaForm(instrumentFormSchema, initial ?? {});
  const isTraded = useLedger().positions.some(({ symbol }) => symbol === initial?.symbol);
  if (!initial) return <RecordGone />;
  return (
    <Editor record={editor} form={form} onSave={(instrument) => editor.save(instrument)}>
      <Card title={initial.symbol}>
        <InstrumentFields form={form} isTraded={isTraded} />
      </Card>
    </Editor>
  );
}
