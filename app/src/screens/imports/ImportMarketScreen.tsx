import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Inline, Notice, Screen } from '../../components/common';
import { KeyboardSafe } from '../../components/forms';
import { useMarketImport } from '../../hooks/useMarketImport';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { MarketFileCard } from './MarketFileCard';
import { OfflineNotice } from './OfflineNotice';
import { useImportText } from './useImportText';

const USUAL_RATE = 'USD/KRW';

export function ImportMarketScreen() {
  const { t } = useTranslation();
  const text = useImportText();
  const { goBack } = useAppNavigation();
  const { uploads, held, problem, pick, answer, startOver, dismiss } = useMarketImport(useParams<'ImportMarket'>());
  const footer = uploads.length > 0 && (
    <Inline>
      <Button variant="secondary" label={t('imports.market.more')} onPress={pick} style={{ flex: 2 }} />
      <Button label={t('common.done')} onPress={goBack} style={{ flex: 1 }} />
    </Inline>
  );
  return (
    <KeyboardSafe>
      <Screen footer={footer}>
        <OfflineNotice />
        {problem && <Notice tone="danger" message={text.cause(problem)} />}
        {uploads.length === 0 && (
          <EmptyState
            icon="trending-up"
            title={t('imports.market.heading')}
            message={t('imports.market.intro')}
            action={{ label: t('imports.market.choose'), onPress: pick }}
          />
        )}
        {uploads.map((upload) => (
          <MarketFileCard
            key={upload.id}
            upload={upload}
            symbols={[...held, USUAL_RATE]}
            onAnswer={(changed) => answer(upload, changed)}
            onStartOver={() => startOver(upload)}
            onDismiss={() => dismiss(upload)}
          />
        ))}
      </Screen>
    </KeyboardSafe>
  );
}
