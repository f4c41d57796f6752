import type { ReactNode } from 'react';
import { Button } from './button';
import { Callout } from './callout';
import { Screen } from './screen';

interface Props {
  title?: string;
  form: { submit: () => unknown; busy: boolean; problem?: string };
  submitLabel: string;
  danger?: boolean;
  children: ReactNode;
}

/** The screen around a `useServerForm`, with any refusal above its button. */
export const ServerFormScreen = ({
  title,
  form,
  submitLabel,
  danger,
  children,
}: Props) => (
  <Screen
    title={title}
    gap={20}
    footer={
      <>
        {form.problem && <Callout tone="danger" text={form.problem} />}
        <Button
          label={submitLabel}
          kind={danger ? 'danger' : 'primary'}
          busy={form.busy}
          onPress={form.submit}
        />
      </>
    }
  >
    {children}
  </Screen>
);
