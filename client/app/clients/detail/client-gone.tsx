import UserX from 'lucide-react-native/icons/user-x';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export const ClientGone = () => (
  <Screen title="Client">
    <EmptyState
      icon={UserX}
      tone="neutral"
      title="No longer in your file"
      text="This client was deleted, or merged with another. Go back to carry on."
    />
  </Screen>
);
