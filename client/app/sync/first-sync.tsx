import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '@/components/button';
import { Progress } from '@/components/progress';
import { useSyncNow } from '@/hooks/sync/use-sync-actions';
import { useSyncState } from '@/hooks/use-sync-state';
import { StageScreen } from './stage-screen';

export function FirstSync() {
  const { online, problem } = useSyncState();
  const syncNow = useSyncNow();

  return online && !problem ? (
    <StageScreen
      icon={CloudDownload}
      title="Fetching your diary"
      text="Once it is here, it works with no signal too."
    >
      <Progress label="The coming weeks arrive first" />
    </StageScreen>
  ) : (
    <StageScreen
      icon={CloudOff}
      tone="warning"
      title="Your diary is not here yet"
      text={
        problem ??
        'This phone needs a connection once to fetch it. It will keep trying.'
      }
    >
      <Button label="Try again" onPress={syncNow} />
    </StageScreen>
  );
}
