import { BUDGET_KINDS, categoriesOfKind, groupBy } from '@fire/core';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, SectionTitle } from '../../components/common';
import { useCategoryName } from '../../hooks/useBudget';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { categoryIcon, KIND_COLORS } from './looks';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const nameOf = useCategoryName();
  const categories = useRecords('budget-categories');
  const entries = useRecords('budget-entries');
  const uses = useMemo(() => groupBy(entries.values(), ({ categoryId }) => categoryId), [entries]);
  return (
    <Screen>
      <StatusLine prices={false} />
      {BUDGET_KINDS.map((kind) => {
        const own = categoriesOfKind(categories.values(), kind);
        return (
          <Fragment key={kind}>
            <SectionTitle
              title={t(`budget.kind.${kind}`)}
              action={{ label: t('budget.categories.add'), onPress: () => navigate('CategoryEditor', { kind }) }}
            />
            <RowGroup>
              {own.length === 0 && <Row title={t('budget.categories.none')} titleColor="textSecondary" />}
              {own.map((category) => (
                <Row
                  chevron
                  key={category.id}
                  icon={categoryIcon(category)}
                  iconColor={KIND_COLORS[kind]}
                  title={nameOf(category)}
                  subvalue={t('budget.entryCount', { count: uses.get(category.id)?.length ?? 0 })}
                  onPress={() => navigate('CategoryEditor', { id: category.id })}
                />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
    </Screen>
  );
}
