import type { Kind } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Inline, Text } from '../../components/common';
import { NO_VALUE } from '../../utils/numberFormat';
import { FIELD_NAMES, useFieldText, type FieldName } from './useFieldText';

/** Worth a line only where two versions differ in them. */
const MINOR_FIELDS: FieldName[] = ['assetClass', 'currency', 'sortOrder'];

function Line({ label, values, heading }: { label: string; values: string[]; heading?: boolean }) {
  return (
    <Inline align="flex-start">
      <Column grow>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </Column>
      {values.map((value, index) => (
        <Column key={index} style={{ flex: 2 / values.length }}>
          <Text
            variant={heading ? 'captionStrong' : 'label'}
            color={heading ? 'textSecondary' : 'text'}
            align="right"
            tabular
          >
            {value}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

interface EditDetailsProps {
  kind: Kind;
  mine: object;
  /** The other device's version. The fields that differ are then shown side by side. */
  theirs?: object;
}

export function EditDetails({ kind, mine, theirs }: EditDetailsProps) {
  const { t } = useTranslation();
  const textOf = useFieldText();
  const fields = FIELD_NAMES.map((name) => ({
    name,
    own: textOf(kind, mine, name),
    other: textOf(kind, theirs ?? mine, name),
  }));
  const differing = fields.filter(({ own, other }) => own !== other);
  return (
    <Column gap="xs">
      {fields.map(
        ({ name, own, other }) =>
          own !== undefined &&
          own === other &&
          !MINOR_FIELDS.includes(name) && <Line key={name} label={t(`sync.field.${name}`)} values={[own]} />,
      )}
      {differing.length > 0 && (
        <Column gap="xs" testID="differences">
          <Divider />
          <Line heading label="" values={[t('sync.mine'), t('sync.theirs')]} />
          {differing.map(({ name, own = NO_VALUE, other = NO_VALUE }) => (
            <Line key={name} label={t(`sync.field.${name}`)} values={[own, other]} />
          ))}
        </Column>
      )}
    </Column>
  );
}
