import { Callout } from '@/components/callout';

interface Props {
  failure?: string;
  refused?: boolean;
  /** The way on without the phone's contacts. */
  instead: string;
  openSettings?: () => unknown;
}

/** Why no contacts came: a refused permission, or a file that cannot be read. */
export function ContactsTrouble({
  failure,
  refused,
  instead,
  openSettings,
}: Props) {
  if (failure) return <Callout tone="danger" text={failure} />;
  return refused ? (
    <Callout
      tone="warning"
      text={`Roundbrush may not read your contacts. Allow it in Settings, or ${instead}.`}
      action={openSettings && { label: 'Open settings', onPress: openSettings }}
    />
  ) : null;
}
