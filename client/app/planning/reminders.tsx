import { UNKNOWN_DRIVE_MIN } from '@roundbrush/core/reminders/next-reminders';
import { duration } from '@roundbrush/core/text/format';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card, RowsCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import {
  useReminderPermission,
  useReminderSettings,
} from '@/hooks/planning/use-reminders';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './reminders-styles';

const USUAL_MIN = 15;
const choices = [0, 5, 10, USUAL_MIN, 30, 60];

function Permission() {
  const { permission, ask, openSettings, inBrowser } = useReminderPermission();
  if (!permission || permission === 'granted') return null;
  const refused = permission === 'refused';
  const text = inBrowser
    ? `Reminders show only inside this page.${refused ? " To change that, allow notifications in the browser's settings for this site." : ''}`
    : 'Reminders cannot ring until Roundbrush may send notifications.';
  return (
    <Column gap={8}>
      <Callout
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        text={text}
      />
      {!refused && (
        <Button kind="secondary" label="Allow notifications" onPress={ask} />
      )}
      {refused && openSettings && (
        <Button kind="secondary" label="Open settings" onPress={openSettings} />
      )}
    </Column>
  );
}

export function Reminders() {
  const styles = useStyles();
  const format = useFormat();
  const { minutes, setMinutes, next } = useReminderSettings();
  const { inBrowser } = useReminderPermission();
  return (
    <Screen title="Reminders">
      <RowsCard>
        <SwitchRow
          icon={Bell}
          title="Remind me to leave"
          detail="Counts the drive to each visit"
          value={minutes !== null}
          onChange={(on) => setMinutes(on ? USUAL_MIN : null)}
        />
      </RowsCard>
      {minutes !== null && (
        <>
          <Permission />
          <Section title="How long before leaving">
            <Row wrap role="radiogroup" aria-label="How long before leaving">
              {[...new Set([...choices, minutes])].map((choice) => (
                <Chip
                  key={choice}
                  single
                  label={duration(choice)}
                  selected={choice === minutes}
                  onPress={() => setMinutes(choice)}
                  style={styles.choice}
                />
              ))}
            </Row>
            <Text variant="caption">
              {`Where an address needs fixing, ${UNKNOWN_DRIVE_MIN} min are allowed for the drive.`}
            </Text>
          </Section>
          <Section title="Next reminder">
            <Card style={styles.next}>
              {next && (
                <Text variant="heading">
                  {`${format.day(format.dateOf(next.at))}, ${format.time(next.at)}`}
                </Text>
              )}
              <Text color="muted">
                {next?.text ?? 'None yet. Each visit that you book gets one.'}
              </Text>
            </Card>
          </Section>
        </>
      )}
      {inBrowser && (
        <Callout text="A browser can remind you only while Roundbrush is open in it. The phone app also rings when it is closed." />
      )}
    </Screen>
  );
}
