import { useTranslation } from 'react-i18next';
import { ButtonRow, EmptyState, Notice, Screen } from '../../components/common';
import { KeyboardSafe, useLeaveGuard } from '../../components/forms';
import { useMarketImport } from '../../hooks/useMarketImport';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { MarketFileCard } from './MarketFileCard';
import { OfflineNotice } from './OfflineNotice';
import { useImportText } from './useImportText';

const USUAL_RATE = 'USD/KRW';

export function ImportMarketScreen() {
  const { t } = useTranslation();
  const text = useImportText();
  const { goBack } = useAppNavigation();
  const namesOf = useSymbolNames();
  const importer = useMarketImport(useParams<'ImportMarket'>());
  const { uploads, readyCount: count, problem, pick } = importer;
  useLeaveGuard(importer.isUnfinished);
  const symbols = [...importer.held, USUAL_RATE].map((value) => ({ value, label: namesOf(value).title }));
  const next =
    count > 0
      ? { label: t('imports.market.storeAll', { count }), onPress: importer.answerAll }
      : { label: t('common.done'), onPress: goBack };
  const footer = uploads.length > 0 && (
    <ButtonRow
      buttons={[
        { label: t('imports.market.more'), onPress: pick },
        { ...next, variant: 'primary' },
      ]}
    />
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
            symbols={symbols}
            onAnswer={(changed) => importer.answer(upload, changed)}
            onDraft={(changed) => importer.redraft(upload, changed)}
            onStartOver={() => importer.startOver(upload)}
            onDismiss={() => importer.dismiss(upload)}
          />
        ))}
      </Screen>
    </KeyboardSafe>
  );
}
