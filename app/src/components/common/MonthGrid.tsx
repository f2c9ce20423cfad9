import type { Day, Month } from '@fire/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../hooks/useTheme';
import { monthWeeks, WEEKDAYS } from '../../utils/monthWeeks';
import { Card } from './Card';
import { FitText } from './FitText';
import { Touchable } from './Touchable';

interface MonthGridProps {
  month: Month;
  today: Day;
  selected?: Day;
  onSelect: (day: Day) => void;
  /** What stands under the day's number. */
  renderDay: (day: Day) => ReactNode;
  /** The same in words, read out after the date. */
  describeDay: (day: Day) => string | undefined;
}

/** A card with the month's days. It is its own card so that seven 44-point targets fit a 360-wide screen. */
export function MonthGrid({ month, today, selected, onSelect, renderDay, describeDay }: MonthGridProps) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card flush style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <FitText key={weekday} variant="captionStrong" color="textSecondary" align="center" style={styles.weekday}>
            {format.weekday(weekday)}
          </FitText>
        ))}
      </View>
      {monthWeeks(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <Touchable
                key={day}
                testID={`day-${day}`}
                aria-label={[format.day(day), describeDay(day)].filter(Boolean).join(', ')}
                accessibilityState={{ selected: day === selected }}
                onPress={() => onSelect(day)}
                style={[styles.cell, day === selected && styles.selected]}
              >
                <View style={[styles.number, day === today && styles.today]}>
                  <FitText variant={day === today ? 'label' : 'small'} color={day === today ? 'onBrand' : 'text'}>
                    {Number(day.slice(8))}
                  </FitText>
                </View>
                {renderDay(day)}
              </Touchable>
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { padding: space.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginVertical: space.sm, marginHorizontal: 2 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 2,
    paddingHorizontal: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.brand },
  number: { minWidth: 26, minHeight: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  today: { backgroundColor: colors.action },
}));
