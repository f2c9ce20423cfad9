import { useTranslation } from 'react-i18next';
import { Card, Column, Inline, Notice, Row, Text } from '../../components/common';
import { useProblemText } from '../../hooks/useProblemText';
import type { DamagedItem } from '../../hooks/useSyncStatus';
import { DiscardButton } from './DiscardButton';

const MOST_CHARACTERS = 1000;

/** The stored text is shown, as it may be enough to enter the edit again. */
export function DamagedCard({ item: { id, text, problem } }: { item: DamagedItem }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return (
    <Card testID="attention-item">
      <Row bare icon="help" iconColor="warning" title={t('sync.damaged.title')} />
      <Notice tone="warning" message={problemText(problem)} />
      <Column gap="xs">
        <Text variant="label">{t('sync.damaged.remains')}</Text>
        <Text selectable variant="caption" color="textSecondary">
          {text.slice(0, MOST_CHARACTERS).replaceAll(',"', ', "') || t('sync.damaged.nothing')}
        </Text>
      </Column>
      <Inline>
        <DiscardButton id={id} />
      </Inline>
    </Card>
  );
}
