import type { Kind } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Inline, Text } from '../../components/common';
import { NO_VALUE } from '../../utils/numberFormat';
import { FIELD_NAMES, useFieldText, type FieldName } from './useFieldText';

/** Worth a line only where two versions differ in them. */
const MINOR_FIELDS: FieldName[] = ['assetClass', 'currency', 'sortOrder'];

function Line({ label, value }: { label: string; value: string }) {
  return (
    <Inline align="flex-start">
      <Column grow>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </Column>
      <Column style={{ flex: 2 }}>
        <Text variant="label" align="right" tabular>
          {value}
        </Text>
      </Column>
    </Inline>
  );
}

interface EditDetailsProps {
  kind: Kind;
  mine: object;
  /** The other device's version. The fields that differ are then shown for both. */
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
          !MINOR_FIELDS.includes(name) && <Line key={name} label={t(`sync.field.${name}`)} value={own} />,
      )}
      {differing.length > 0 && (
        <Column gap="xs" testID="differences">
          {differing.map(({ name, own = NO_VALUE, other = NO_VALUE }) => (
            <Column key={name} gap="xs">
              <Divider />
              <Text variant="label">{t(`sync.field.${name}`)}</Text>
              <Line label={t('sync.mine')} value={own} />
              <Line label={t('sync.theirs')} value={other} />
            </Column>
          ))}
        </Column>
      )}
    </Column>
  );
}
