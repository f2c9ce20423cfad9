import { ownInstrumentSchema, type OwnInstrument } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common';
import {
  CurrencyField,
  Editor,
  FieldPair,
  RecordGone,
  TextField,
  useSchemaForm,
  type Form,
} from '../../components/forms';
import { useEditor } from '../../hooks/useEditor';
import { useLedger } from '../../hooks/usePortfolio';
import { useParams } from '../../navigation/hooks';
import { AssetClassField } from './AssetClassField';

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
        <FieldPair>
          <CurrencyField control={control} />
          <AssetClassField control={control} />
        </FieldPair>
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
