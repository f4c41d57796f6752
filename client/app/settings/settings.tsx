import { homeOf, pointOf } from '@roundbrush/core/places/location';
import { count } from '@roundbrush/core/text/format';
import { weekdays } from '@roundbrush/core/time/calendar';
import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useMapInfo } from '@/hooks/use-map-info';
import { useNow } from '@/hooks/use-now';
import { useProfile, useRows } from '@/hooks/use-records';
import type { ScreenProps } from '../navigation/flows';
import { AccountSections } from './account-sections';

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const profile = useProfile();
  const format = useFormat();
  const now = useNow();
  const credit = useMapInfo()?.credit;
  const hours = useRows('working-hours');
  const coming = useRows('blocked-periods').filter(
    ({ end }) => Date.parse(end) > now,
  );
  const homePlaced = pointOf(homeOf(profile)) !== null;

  return (
    <Screen kind="tab" title="Settings">
      <Section title="Setup">
        <RowsCard>
          <ListRow
            icon={Store}
            title="Business"
            detail={`${profile.name} · ${profile.currency}`}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <ListRow
            icon={House}
            tone={homePlaced ? 'accent' : 'warning'}
            title="Home base and buffer"
            detail={`${homePlaced ? profile.baseAddress : 'Fix address'} · ${profile.bufferMin}\u00a0min`}
            onPress={() => navigation.navigate('HomeBase')}
          />
          <ListRow
            icon={Clock}
            title="Weekly hours"
            detail={weekdays
              .filter((day) => hours.some(({ weekday }) => weekday === day))
              .map((day) => format.weekday(day, 'short'))
              .join(', ')}
            onPress={() => navigation.navigate('WorkingHours')}
          />
        </RowsCard>
      </Section>
      <Section title="Diary">
        <RowsCard>
          <ListRow
            icon={CalendarOff}
            title="Blocked periods"
            detail={
              coming.length > 0
                ? `${count(coming.length, 'period')} to come`
                : 'Holidays and other time off'
            }
            onPress={() => navigation.navigate('BlockedPeriods')}
          />
          <ListRow
            icon={Bell}
            title="Reminders"
            detail={
              profile.reminderMin === null
                ? 'Off'
                : `${profile.reminderMin} min before you leave`
            }
            onPress={() => navigation.navigate('Reminders')}
          />
        </RowsCard>
      </Section>
      <AccountSections />
      <Text variant="caption" center>
        Roundbrush {Constants.expoConfig?.version}
        {credit ? `\n${credit}` : ''}
      </Text>
    </Screen>
  );
}
