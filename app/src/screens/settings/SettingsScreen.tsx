import { useTranslation } from 'react-i18next';
import { Badge, Row, RowGroup, Screen, SectionTitle, Text, type IconName } from '../../components/common';
import { APP_VERSION } from '../../constants/version';
import { useBaseCurrency, useProfile } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/hooks';
import { PreferenceRow } from './PreferenceRow';
import { useSignOut } from './useSignOut';

type LinkName =
  'UpdatePrices' | 'ImportTransactions' | 'ImportMarket' | 'ExportData' | 'Categories' | 'ChangePassword' | 'Feedback';

function LinkRow({ to, icon }: { to: LinkName; icon: IconName }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return <Row icon={icon} title={t(`settings.links.${to}`)} chevron onPress={() => navigate(to)} />;
}

function AttentionRow() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { unsentCount, needsAttention } = useSyncStatus();
  const refused = needsAttention.length;
  const unsent = unsentCount > 0 ? t('settings.unsent', { count: unsentCount }) : undefined;
  return (
    <Row
      icon={refused > 0 ? 'alert-circle-outline' : unsent ? 'cloud-upload-outline' : 'cloud-done-outline'}
      iconColor={refused > 0 ? 'warning' : 'brand'}
      title={t('settings.links.NeedsAttention')}
      subtitle={unsent ?? (refused > 0 ? undefined : t('settings.allSent'))}
      value={refused > 0 ? <Badge tone="warning" label={`${refused}`} /> : undefined}
      chevron
      onPress={() => navigate('NeedsAttention')}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { email, serverAddress } = useSession();
  const profile = useProfile();
  const baseCurrency = useBaseCurrency();
  const signOut = useSignOut();
  const editProfile = () => navigate('ProfileEditor');

  return (
    <Screen>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('settings.displayName')}
          subtitle={profile?.displayName}
          chevron
          onPress={editProfile}
        />
        <Row
          icon="cash-outline"
          title={t('settings.baseCurrency')}
          subtitle={t(`common.currency.${baseCurrency}`)}
          chevron
          onPress={editProfile}
        />
      </RowGroup>

      <SectionTitle title={t('settings.sections.display')} />
      <RowGroup>
        <PreferenceRow
          name="theme"
          icon="contrast-outline"
          options={(['auto', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
        />
        <PreferenceRow
          name="language"
          icon="language-outline"
          options={(['auto', 'en', 'ko'] as const).map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        />
        <PreferenceRow
          name="gainColor"
          icon="color-palette-outline"
          options={(['auto', 'green', 'red'] as const).map((value) => ({
            value,
            label: t(`settings.gainColor.${value}`),
          }))}
        />
      </RowGroup>

      <SectionTitle title={t('settings.sections.data')} />
      <RowGroup>
        <LinkRow to="UpdatePrices" icon="pricetags-outline" />
        <LinkRow to="ImportTransactions" icon="download-outline" />
        <LinkRow to="ImportMarket" icon="stats-chart-outline" />
        <LinkRow to="ExportData" icon="share-outline" />
        <LinkRow to="Categories" icon="albums-outline" />
        <AttentionRow />
      </RowGroup>

      <SectionTitle title={t('settings.sections.login')} />
      <RowGroup>
        <LinkRow to="ChangePassword" icon="key-outline" />
        <LinkRow to="Feedback" icon="chatbubble-ellipses-outline" />
        <Row icon="log-out-outline" title={t('settings.signOut.action')} subtitle={email} onPress={signOut} />
        <Row
          icon="trash-outline"
          iconColor="danger"
          title={t('settings.deletion.title')}
          titleColor="danger"
          chevron
          onPress={() => navigate('DeleteData')}
        />
      </RowGroup>

      <Text variant="caption" color="textSecondary" align="center">
        {`${t('common.appName')} ${APP_VERSION}\n${serverAddress}`}
      </Text>
    </Screen>
  );
}
