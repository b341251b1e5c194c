import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PlanEntry } from '@domain/planning/plan-entry';
import type { CalendarDay } from '@domain/planning/week';
import { columns, layout } from '@presentation/base/theme/layout';
import { space } from '@presentation/base/theme/tokens';

import { DayCard } from '../items/day-card';

interface WeekDaysProps {
  days: CalendarDay[];
  today: CalendarDay;
  entriesByDay: ReadonlyMap<CalendarDay, PlanEntry[]>;
  onEdit(meal: Partial<PlanEntry>): void;
}

/** The seven days of a week. The current week opens at today. */
export function WeekDays({ days, today, entriesByDay, onEdit }: WeekDaysProps) {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToToday(offset: number): void {
    if (!hasScrolledRef.current) scrollRef.current?.scrollTo({ y: offset - space.sm, animated: false });
    hasScrolledRef.current = true;
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[columns.list, layout.tightStack, layout.listEnd, styles.days]}>
      {days.map((day) => (
        <View key={day} onLayout={day === today ? ({ nativeEvent }) => scrollToToday(nativeEvent.layout.y) : undefined}>
          <DayCard day={day} isToday={day === today} entries={entriesByDay.get(day) ?? []} onEdit={onEdit} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ days: { paddingTop: space.sm } });
