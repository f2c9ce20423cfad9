import { ratePairOf, type Answers, type Choice, type MarketReport } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconButton, Inline, Notice, ProgressBar, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import type { MarketUpload } from '../../hooks/useMarketImport';
import { QuestionInput } from './QuestionInput';
import { useImportText } from './useImportText';

const MOST_LINES = 5;
const STATES = { stored: 'success', waiting: 'info', refused: 'danger' } as const;

function Lines({ lines }: { lines: readonly string[] }) {
  return lines.map((line) => (
    <Text key={line} variant="small">
      {line}
    </Text>
  ));
}

function Stored({ report: { added, series, listings, skipped, takenAsDollars } }: { report: MarketReport }) {
  const { t } = useTranslation();
  const [format, text] = [useFormat(), useImportText()];
  const span = (days: string[]) => [...new Set([days[0]!, days.at(-1)!])].map((day) => format.day(day)).join(' – ');
  const symbols = format.number(new Set(series.map(({ symbol }) => symbol)).size, 0);
  const lines =
    series.length > MOST_LINES
      ? [
          t('imports.market.many', { symbols, number: format.number(added, 0) }),
          span(series.flatMap(({ from, to }) => [from, to]).sort()),
        ]
      : series.map(
          ({ kind, symbol, currency, count, from, to }) =>
            `${t(`imports.market.${ratePairOf(symbol) ? 'rates' : kind}`, { symbol, currency, ...text.counted(count) })}\n${span([from, to])}`,
        );
  const notes = [
    skipped > 0 && t('imports.market.skipped', text.counted(skipped)),
    takenAsDollars.length > 0 &&
      t('imports.market.takenAsDollars', { symbols: takenAsDollars.slice(0, 20).join(', ') }),
  ].filter(Boolean);
  return (
    <Column gap="xs">
      {listings > 0 && <Text variant="small">{t('imports.market.listings', text.counted(listings))}</Text>}
      <Lines lines={lines} />
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join('\n')}
        </Text>
      )}
    </Column>
  );
}

interface MarketFileCardProps {
  upload: MarketUpload;
  /** Offered where the file names no symbol. */
  symbols: readonly Choice[];
  onAnswer: (changed: Answers) => void;
  onDraft: (changed: Answers) => void;
  onStartOver: () => void;
  onDismiss: () => void;
}

function Unsettled({ upload, report, symbols, onAnswer, onDraft }: MarketFileCardProps & { report: MarketReport }) {
  const { t } = useTranslation();
  const text = useImportText();
  const [question] = report.questions;
  if (question?.option === 'replace') {
    return (
      <>
        <Notice tone="warning" message={text.cause(question.problem)} />
        <Button variant="danger" label={t('imports.market.replace')} onPress={() => onAnswer({ replace: 'true' })} />
      </>
    );
  }
  if (question) {
    return (
      <QuestionInput
        key={question.option}
        question={question.option === 'symbol' ? { ...question, choices: [...symbols] } : question}
        answer={undefined}
        draft={{
          text: upload.drafts[question.option] ?? '',
          onChange: (typed) => onDraft({ [question.option]: typed }),
          action: t('imports.market.store'),
        }}
        onAnswer={(value) => onAnswer({ [question.option]: value })}
      />
    );
  }
  const { errors } = report;
  const lines = errors
    .slice(0, MOST_LINES)
    .map((error) => `${t('imports.lists.row', { row: error.row })}: ${text.cause(error)}`);
  return (
    <>
      <Lines
        lines={
          errors.length > MOST_LINES
            ? [...lines, t('imports.market.andMore', text.counted(errors.length - MOST_LINES))]
            : lines
        }
      />
      {report.series.length + report.listings > 0 && (
        <Button variant="secondary" label={t('imports.market.skip')} onPress={() => onAnswer({ skipErrors: 'true' })} />
      )}
    </>
  );
}

export function MarketFileCard(props: MarketFileCardProps) {
  const { file, sent, report, stored, problem } = props.upload;
  const { t } = useTranslation();
  const text = useImportText();
  const state = stored ? 'stored' : report?.questions.length ? 'waiting' : 'refused';
  const isUnderWay = sent !== undefined;
  return (
    <Card testID={`market-file-${file.name}`}>
      <Inline>
        <Column grow gap="xs">
          <Text variant="strong">{file.name}</Text>
          {!isUnderWay && <Badge tone={STATES[state]} label={t(`imports.market.${state}`)} />}
        </Column>
        {!isUnderWay && !stored && (
          <IconButton icon="close" label={t('imports.market.dismiss', { name: file.name })} onPress={props.onDismiss} />
        )}
      </Inline>
      {isUnderWay && <ProgressBar fraction={sent} label={t('imports.progress.sending')} />}
      {!isUnderWay && report && (stored ? <Stored report={report} /> : <Unsettled {...props} report={report} />)}
      {problem && (
        <Notice
          tone="danger"
          message={text.cause(problem)}
          action={{ label: t('common.retry'), onPress: props.onStartOver }}
        />
      )}
    </Card>
  );
}
