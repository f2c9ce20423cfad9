import { localDayOf, monthsIn, yearOf, type Month } from '@fire/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Inline } from '../common/Layout';
import { Pager } from '../common/MonthSwitcher';
import { Sheet } from '../common/Sheet';
import { PickerButton, type InputProps } from './FieldFrame';

export interface MonthInputProps extends InputProps<Month> {
  min?: Month;
  max?: Month;
  /** Where the sheet opens while nothing is picked. By default, this year. */
  near?: Month;
}

const JUMPS = [-10, -5, 5, 10];

export function MonthInput({ value, near, onChange, min = '1900-01', max = '2999-12', ...frame }: MonthInputProps) {
  const format = useFormat();
  const [year, setYear] = useState<number>();
  const close = () => setYear(undefined);
  const inRange = (wanted: number) => Math.min(yearOf(max), Math.max(yearOf(min), wanted));
  const showYear = (wanted: number) => setYear(inRange(wanted));

  return (
    <>
      <PickerButton
        {...frame}
        text={value && format.monthShort(value)}
        icon="calendar-outline"
        onPress={() => showYear(yearOf(value || near || localDayOf(new Date())))}
      />
      {year !== undefined && (
        <Sheet open title={frame.label} onClose={close}>
          <Pager
            title={String(year)}
            unit="Year"
            atStart={year === yearOf(min)}
            atEnd={year === yearOf(max)}
            onStep={(step) => showYear(year + step)}
          />
          <Inline wrap>
            {monthsIn(`${year}-01`, `${year}-12`).map((month) => (
              <Button
                key={month}
                label={format.monthName(month)}
                variant={month === value ? 'primary' : 'secondary'}
                disabled={month < min || month > max}
                style={styles.month}
                onPress={() => {
                  close();
                  onChange(month);
                }}
              />
            ))}
          </Inline>
          <Inline justify="space-around">
            {[...new Set(JUMPS.map((jump) => inRange(year + jump)))]
              .filter((other) => other !== year)
              .map((other) => (
                <Button key={other} compact variant="plain" label={String(other)} onPress={() => showYear(other)} />
              ))}
          </Inline>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 } });
