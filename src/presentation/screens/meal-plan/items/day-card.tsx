import { View } from 'react-native';

import { MEAL_SLOTS, type PlanEntry } from '@domain/planning/plan-entry';
import type { CalendarDay } from '@domain/planning/week';
import { layout } from '@presentation/base/theme/layout';
import { minHeight, radius, space } from '@presentation/base/theme/tokens';
import { createStyleHook } from '@presentation/base/theme/use-palette';
import { Touchable } from '@presentation/base/widgets/buttons/touchable';
import { Card } from '@presentation/base/widgets/layout/card';
import { AppText, SectionTitle } from '@presentation/base/widgets/text/app-text';
import { Icon } from '@presentation/base/widgets/text/icon';
import { Pill } from '@presentation/base/widgets/text/pill';
import { formatDay } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { EntryRow } from './entry-row';

interface DayCardProps {
  day: CalendarDay;
  isToday: boolean;
  entries: PlanEntry[];
  onEdit(meal: Partial<PlanEntry>): void;
}

export function DayCard({ day, isToday, entries, onEdit }: DayCardProps) {
  const styles = useStyles();
  const { translate, locale } = useTranslator();
  const weekday = formatDay(day, locale, 'weekday');
  const orderedEntries = MEAL_SLOTS.flatMap((slot) => entries.filter((entry) => entry.slot === slot));

  return (
    <Card style={styles.card}>
      <View style={[layout.tightRow, styles.heading]}>
        <SectionTitle>{weekday}</SectionTitle>
        <AppText variant="caption" tone="muted" style={layout.fill}>
          {formatDay(day, locale, 'date')}
        </AppText>
        {isToday && <Pill label={translate('plan.today')} />}
      </View>
      {orderedEntries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onEdit(entry)} />
      ))}
      <View style={styles.slots}>
        {MEAL_SLOTS.map((slot) => (
          <Touchable
            key={slot}
            aria-label={translate('plan.addMeal', { meal: translate(`plan.${slot}`), day: weekday })}
            onPress={() => onEdit({ date: day, slot })}
            style={styles.slot}
          >
            <Icon name="add" tone="muted" size={14} />
            <AppText variant="caption" tone="muted">
              {translate(`plan.${slot}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: space.xs, padding: space.sm },
  heading: { paddingLeft: space.sm, paddingVertical: space.xs },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  slot: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.background,
  },
}));
