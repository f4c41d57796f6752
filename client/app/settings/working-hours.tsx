import { weekProblem } from '@roundbrush/core/business/week-hours';
import { HoursEditor } from '@/components/business/hours-editor';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Screen } from '@/components/screen';
import { useWeekHours } from '@/hooks/business/use-week-hours';
import { showSaved } from '@/hooks/feedback';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

export function WorkingHours() {
  const { week, setWeek, unsaved, saveWeek } = useWeekHours();
  const leave = useDiscardGuard(unsaved);
  const problem = weekProblem(week);

  async function submit() {
    await saveWeek();
    showSaved({ text: 'Hours saved' });
    leave();
  }

  return (
    <Screen
      title="Weekly hours"
      footer={
        <>
          {problem && <Callout tone="danger" text={problem} />}
          <Button label="Save hours" disabled={!!problem} onPress={submit} />
        </>
      }
    >
      <HoursEditor week={week} onChange={setWeek} />
    </Screen>
  );
}
