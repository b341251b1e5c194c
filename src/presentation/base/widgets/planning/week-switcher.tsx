import { View } from 'react-native';

import { listWeekDays, shiftByWeeks, type CalendarDay } from '@domain/planning/week';
import { formatDay } from '@presentation/i18n/formats';
import { useTranslator } from '@presentation/i18n/use-translator';

import { useCurrentDay } from '../../hooks/use-current-day';
import { layout } from '../../theme/layout';
import { IconButton } from '../buttons/button';
import { AppText } from '../text/app-text';

/** Shows the week that contains `day`, and moves `day` by a week in either direction. */
export function WeekSwitcher({ day, onChange }: { day: CalendarDay; onChange(day: CalendarDay): void }) {
  const { translate, locale } = useTranslator();
  const days = listWeekDays(day);
  const isCurrentWeek = days.includes(useCurrentDay());
  const range = [days[0], days.at(-1)].map((boundary) => formatDay(boundary ?? day, locale, 'date')).join(' – ');

  return (
    <View style={layout.tightRow}>
      <IconButton
        variant="raised"
        icon="previous"
        label={translate('plan.previousWeek')}
        onPress={() => onChange(shiftByWeeks(day, -1))}
      />
      <View aria-live="polite" style={layout.fill}>
        <AppText variant="strong" isCentered>
          {range}
        </AppText>
        {isCurrentWeek && (
          <AppText variant="caption" tone="muted" isCentered>
            {translate('plan.thisWeek')}
          </AppText>
        )}
      </View>
      <IconButton
        variant="raised"
        icon="next"
        label={translate('plan.nextWeek')}
        onPress={() => onChange(shiftByWeeks(day, 1))}
      />
    </View>
  );
}
