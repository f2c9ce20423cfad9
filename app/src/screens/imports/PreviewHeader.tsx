import { isCashMove, isSet, isTrade, type TransactionReport } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, Column, Notice, SwitchRow, Text } from '../../components/common';
import { space } from '../../constants/theme';
import type { TransactionImporter } from '../../hooks/useTransactionImport';
import { QuestionInput } from './QuestionInput';
import { ReadingSheet } from './ReadingSheet';
import { useImportText } from './useImportText';

/** A file of prose can raise thousands. The rest come up as these are answered. */
const MOST_QUESTIONS = 30;

/** Deposits and trades in one account would count the same money twice, unless the file itself says which settle. */
function mixesCashAndTrades({ rows = [], columns }: TransactionReport): boolean {
  const funded = new Set(rows.filter(isCashMove).map(({ accountId }) => accountId));
  return (
    !columns.some(({ field }) => field === 'settlesCash') &&
    rows.some((row) => isTrade(row) && !row.opening && funded.has(row.accountId))
  );
}

/** The file, how it is read, and what it leaves open. */
export function PreviewHeader({ importer }: { importer: TransactionImporter }) {
  const { file, preview, answers, questions, answer } = importer;
  const { t } = useTranslation();
  const text = useImportText();
  const [adjusting, setAdjusting] = useState(false);
  const offersCash = useMemo(() => !!preview && mixesCashAndTrades(preview), [preview]);
  const newAccounts = preview?.newAccounts ?? [];
  const answeredCount = questions.filter(({ option }) => answers[option]).length;

  return (
    <Column gap="md">
      <Card title={file!.name}>
        <ButtonRow
          buttons={[
            { icon: 'options-outline', label: t('imports.reading.open'), onPress: () => setAdjusting(true) },
            { variant: 'plain', label: t('imports.transactions.another'), onPress: importer.reset },
          ]}
        />
      </Card>
      {questions.length > 0 && (
        <Card title={t('imports.questions.title')} style={{ gap: space.md }}>
          {!!preview?.added && preview.questions.length > 0 && (
            <Text variant="small" color="textSecondary">
              {t('imports.questions.mayStayOpen')}
            </Text>
          )}
          {questions.slice(0, answeredCount + MOST_QUESTIONS).map((question) => {
            const rows = preview?.words.find(({ option }) => option === question.option)?.rows;
            return (
              <QuestionInput
                key={question.option}
                question={question}
                answer={answers[question.option]}
                hint={rows ? t('imports.questions.rows', text.counted(rows)) : undefined}
                onAnswer={(value) => answer({ [question.option]: value })}
              />
            );
          })}
        </Card>
      )}
      {offersCash && (
        <Card>
          <SwitchRow
            label={t('imports.transactions.settlesCash')}
            hint={t('imports.transactions.settlesCashHint')}
            value={isSet(answers.settlesCash)}
            onChange={(on) => answer({ settlesCash: String(on) })}
          />
        </Card>
      )}
      {newAccounts.length > 0 && (
        <Notice
          icon="wallet-outline"
          message={t('imports.transactions.newAccounts', {
            count: newAccounts.length,
            names: newAccounts.slice(0, 20).join(', '),
          })}
        />
      )}
      <ReadingSheet
        open={adjusting}
        report={preview}
        answers={answers}
        onAnswer={answer}
        onClose={() => setAdjusting(false)}
      />
    </Column>
  );
}
