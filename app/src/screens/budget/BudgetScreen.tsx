import { firstDayOf, monthOf, type Day } from '@fire/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { MonthSwitcher, Screen, Segmented, useHeaderActions } from '../../components/common';
import { useServer } from '../../hooks/useServer';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { EntryCalendar } from './EntryCalendar';
import { EntryList } from './EntryList';
import { SpendingReport } from './SpendingReport';

const VIEWS = ['list', 'stats', 'calendar'] as const;

export function BudgetScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { sync } = useServer();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const scroller = useRef<ScrollView>(null);
  // Unset, the screen follows today across midnight.
  const [chosenDay, setChosenDay] = useState<Day>();
  const day = chosenDay ?? today;
  const month = monthOf(day);
  useHeaderActions([
    { icon: 'pricetags-outline', label: t('budget.categories.title'), onPress: () => navigate('Categories') },
  ]);

  const addEntry = () => {
    const forToday = view !== 'calendar' && month === monthOf(today);
    navigate('EntryEditor', { date: forToday ? today : day });
  };
  const header = (
    <>
      <MonthSwitcher
        month={month}
        onChange={(next) => setChosenDay(next === monthOf(today) ? undefined : firstDayOf(next))}
      />
      <Segmented
        label={t('budget.view')}
        options={VIEWS.map((value) => ({ value, label: t(`budget.views.${value}`) }))}
        value={view}
        onChange={(next) => {
          setView(next);
          scroller.current?.scrollTo({ y: 0, animated: false });
        }}
      />
      <StatusLine prices={false} />
    </>
  );
  return (
    <Screen
      testID="budget"
      header={header}
      scrollRef={scroller}
      scroll={view !== 'list'}
      onRefresh={sync}
      add={{ label: t('budget.entry.add'), onPress: addEntry }}
    >
      {view === 'list' && <EntryList key={month} month={month} onAdd={addEntry} onRefresh={sync} />}
      {view === 'stats' && <SpendingReport key={month} month={month} />}
      {view === 'calendar' && <EntryCalendar day={day} onSelect={setChosenDay} />}
    </Screen>
  );
}
