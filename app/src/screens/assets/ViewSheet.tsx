import { ASSET_ORDERS } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Divider, Row, Sheet, SwitchRow } from '../../components/common';
import { SegmentedInput } from '../../components/forms';
import type { ViewControl } from '../../hooks/useAssetsView';
import { useAppNavigation } from '../../navigation/hooks';

interface ViewSheetProps extends ViewControl {
  open: boolean;
  onClose: () => void;
}

export function ViewSheet({ open, view, changeView, onClose }: ViewSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Sheet open={open} title={t('assets.view.title')} onClose={onClose}>
      <SegmentedInput
        label={t('assets.view.sortBy')}
        options={ASSET_ORDERS.map((value) => ({ value, label: t(`assets.order.${value}`) }))}
        value={view.order}
        onChange={(order) => changeView({ order })}
      />
      <Divider />
      <SwitchRow
        label={t('assets.view.showClosed')}
        hint={t('assets.view.showClosedHint')}
        value={view.showsClosed}
        onChange={(showsClosed) => changeView({ showsClosed })}
      />
      <Divider />
      <Row
        bare
        chevron
        title={t('assets.accounts.title')}
        subtitle={t('assets.accounts.hint')}
        onPress={() => {
          onClose();
          navigate('Accounts');
        }}
      />
    </Sheet>
  );
}
