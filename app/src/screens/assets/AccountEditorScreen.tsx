import { ACCOUNT_TYPES, accountNameRefusal, accountSchema, isAccountEmpty, nextSortOrder } from '@fire/core';
import { transactionsOfAccount, type Account } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, useHeaderTitle } from '../../components/common';
import { CurrencyField, Editor, SelectField, SwitchField, TextField, useSchemaForm } from '../../components/forms';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useEditor } from '../../hooks/useEditor';
import { useLedger } from '../../hooks/usePortfolio';
import { useBaseCurrency, useRecordSet } from '../../hooks/useRecords';
import { useParams } from '../../navigation/hooks';

export function AccountEditorScreen() {
  const { t } = useTranslation();
  const editor = useEditor('accounts', useParams<'AccountEditor'>());
  const records = useRecordSet();
  const ledger = useLedger();
  const confirm = useConfirm();
  const baseCurrency = useBaseCurrency();
  const { id, initial, isNew } = editor;
  const form = useSchemaForm(
    accountSchema,
    initial ?? {
      id,
      name: '',
      type: 'brokerage',
      currency: baseCurrency,
      sortOrder: nextSortOrder(records.accounts),
      archived: false,
      countsTowardGoal: true,
    },
  );
  useHeaderTitle(t(isNew ? 'assets.account.add' : 'assets.account.edit'));

  const save = (account: Account) => {
    const problem = accountNameRefusal(records.accounts, account);
    return problem ? { ok: false as const, problem } : editor.save(account);
  };

  const remove = async (stored: Account) => {
    const count = transactionsOfAccount(records, id).length;
    const offersArchive = count > 0 && !stored.archived;
    const isEmpty = isAccountEmpty(ledger, id);
    let archive = false;
    const confirmed = await confirm({
      title: t('assets.account.deleteTitle', { name: stored.name }),
      message: [
        count > 0 ? t('assets.account.deleteMessage', { count }) : t('assets.account.deleteEmpty'),
        offersArchive ? t(isEmpty ? 'assets.account.archiveInstead' : 'assets.account.archiveOnceEmpty') : [],
      ]
        .flat()
        .join('\n\n'),
      confirmLabel: t('common.delete'),
      destructive: true,
      alternative:
        offersArchive && isEmpty ? { label: t('assets.account.archive'), onPress: () => (archive = true) } : undefined,
    });
    if (archive) return editor.save({ ...stored, archived: true });
    return confirmed && editor.remove({ transactionCount: count });
  };

  const stored = records.accounts.get(id);
  const { control } = form;
  return (
    <Editor
      record={editor}
      form={form}
      onSave={save}
      remove={stored && !isNew ? { label: t('assets.account.delete'), onPress: () => remove(stored) } : undefined}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('assets.account.name')}
          placeholder={t('assets.account.nameExample')}
          autoFocus={isNew}
        />
        <SelectField
          control={control}
          name="type"
          label={t('assets.account.type')}
          options={ACCOUNT_TYPES.map((type) => ({ value: type, label: t(`common.accountType.${type}`) }))}
        />
        <CurrencyField control={control} hint={t('assets.account.currencyHint')} />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="countsTowardGoal"
          label={t('assets.account.counts')}
          hint={t('assets.account.countsHint')}
        />
        {!isNew && (
          <SwitchField
            control={control}
            name="archived"
            label={t('assets.account.archived')}
            hint={t('assets.account.archivedHint')}
          />
        )}
      </Card>
    </Editor>
  );
}
