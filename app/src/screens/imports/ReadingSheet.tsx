import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  ENCODINGS,
  NO_COLUMN,
  ROW_ORDERS,
  TRANSACTION_COLUMNS,
  TYPE_MEANINGS,
} from '@fire/core';
import type { Answers, ColumnReport, TransactionReport } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../components/common';
import { SelectInput } from '../../components/forms';
import { useImportText } from './useImportText';

interface ReadingSheetProps {
  open: boolean;
  /** Missing where the file could not be read, which another encoding may mend. */
  report: TransactionReport | undefined;
  answers: Answers;
  onAnswer: (changed: Answers) => void;
  onClose: () => void;
}

/** How the file is read: each column's field, each type word's meaning, and the formats. */
export function ReadingSheet({ open, report, answers, onAnswer, onClose }: ReadingSheetProps) {
  const { t } = useTranslation();
  const text = useImportText();
  const optionsOf = (values: readonly string[]) => text.options(values.map((value) => ({ value })));
  const fieldOptions = [
    { value: NO_COLUMN, label: t('imports.reading.unused') },
    ...Object.keys(TRANSACTION_COLUMNS).map((value) => ({ value, label: text.field(value) })),
  ];
  const remap = ({ field: before }: ColumnReport, index: number, field: string) =>
    onAnswer({
      ...(before && { [`column.${before}`]: NO_COLUMN }),
      ...(field !== NO_COLUMN && { [`column.${field}`]: String(index + 1) }),
    });
  const formats = [
    { option: 'encoding', values: ENCODINGS, found: report?.encoding, hint: t('imports.reading.encodingHint') },
    { option: 'order', values: ROW_ORDERS, found: report?.order },
    { option: 'dateOrder', values: DATE_ORDERS },
    { option: 'decimal', values: DECIMAL_MARKS },
  ] as const;
  const heading = (key: 'columns' | 'words' | 'format') => (
    <Text heading variant="strong">
      {t(`imports.reading.${key}`)}
    </Text>
  );

  return (
    <Sheet
      open={open}
      title={t('imports.reading.open')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {!!report?.columns.length && heading('columns')}
      {report?.columns.map(
        (column, index) =>
          !!(column.name || column.sample) && (
            <SelectInput
              key={index}
              label={column.name || t('imports.reading.column', { number: index + 1 })}
              hint={column.sample ? t('imports.reading.sample', { sample: column.sample }) : undefined}
              options={fieldOptions}
              value={column.field ?? NO_COLUMN}
              onChange={(field) => remap(column, index, field)}
            />
          ),
      )}
      {!!report?.words.length && heading('words')}
      {report?.words.map(({ word, option, meaning, rows }) => (
        <SelectInput
          key={option}
          label={word || t('imports.reading.blankWord')}
          hint={t('imports.questions.rows', text.counted(rows))}
          placeholder={t('common.choose')}
          options={optionsOf(TYPE_MEANINGS)}
          value={meaning}
          onChange={(value) => onAnswer({ [option]: value })}
        />
      ))}
      {heading('format')}
      {formats.map((format) => (
        <SelectInput
          key={format.option}
          label={t(`imports.reading.${format.option}`)}
          hint={'hint' in format ? format.hint : undefined}
          options={[{ value: '', label: t('imports.reading.automatic') }, ...optionsOf(format.values)]}
          value={answers[format.option] ?? ('found' in format ? format.found : undefined) ?? ''}
          onChange={(value) => onAnswer({ [format.option]: value || undefined })}
        />
      ))}
    </Sheet>
  );
}
