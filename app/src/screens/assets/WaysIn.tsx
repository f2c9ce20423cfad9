import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/common';
import { useAppNavigation } from '../../navigation/hooks';

/** Every way to record what one owns. */
export function WaysIn({ accountId, onLeave }: { accountId?: string; onLeave?: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const place = accountId ? { accountId } : {};
  const ways = [
    { way: 'transaction', icon: 'swap-horizontal', go: () => navigate('TransactionEditor', place) },
    { way: 'opening', icon: 'flag-outline', go: () => navigate('TransactionEditor', { ...place, type: 'opening' }) },
    { way: 'cash', icon: 'cash-outline', go: () => navigate('CashBalanceEditor', place) },
    { way: 'private', icon: 'home-outline', go: () => navigate('PrivateAssetEditor', place) },
    { way: 'file', icon: 'cloud-upload-outline', go: () => navigate('ImportTransactions') },
  ] as const;
  return (
    <Column gap="none">
      {ways.map(({ way, icon, go }) => (
        <Row
          key={way}
          bare
          chevron
          icon={icon}
          title={t(`assets.add.${way}`)}
          subtitle={t(`assets.add.${way}Hint`)}
          onPress={() => {
            onLeave?.();
            go();
          }}
        />
      ))}
    </Column>
  );
}
