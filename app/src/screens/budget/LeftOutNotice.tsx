import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useBaseCurrency } from '../../hooks/useRecords';

export function LeftOutNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const currency = useBaseCurrency();
  return count > 0 ? <Notice tone="neutral" message={t('budget.leftOut', { count, currency })} /> : null;
}
