import { pastImports } from '@roundbrush/core/contacts/imports';
import { count } from '@roundbrush/core/text/format';
import Contact from 'lucide-react-native/icons/contact';
import FileUp from 'lucide-react-native/icons/file-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { RowsCard } from '@/components/card';
import { Intro } from '@/components/intro';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useFormat } from '@/hooks/use-format';
import { useRows } from '@/hooks/use-records';
import { ContactsTrouble } from './contacts-trouble';

interface Props {
  trouble: { failure?: string; refused?: boolean };
  fromFile: () => unknown;
  /** Null in a browser. */
  fromPhone: (() => unknown) | null;
  openSettings?: () => unknown;
  onUndo: (importId: string) => unknown;
}

function PastImports({ onUndo }: Pick<Props, 'onUndo'>) {
  const format = useFormat();
  const clients = useRows('clients');
  const imports = useMemo(() => pastImports(clients), [clients]);
  if (imports.length === 0) return null;
  return (
    <Section title="Earlier imports">
      <RowsCard>
        {imports.map((past) => (
          <ListRow
            key={past.id}
            title={count(past.count, 'client')}
            detail={`${format.shortDate(format.dateOf(past.at))} · ${format.time(past.at)}`}
            end={
              <Button
                kind="plain"
                small
                icon={Undo2}
                label="Undo"
                aria-label={`Undo the import of ${count(past.count, 'client')}`}
                onPress={() => onUndo(past.id)}
              />
            }
          />
        ))}
      </RowsCard>
    </Section>
  );
}

export const ImportStart = ({
  trouble,
  fromFile,
  fromPhone,
  openSettings,
  onUndo,
}: Props) => (
  <Screen title="Import clients">
    <Intro
      title="Bring your clients along"
      text="You check the list before anything is saved, and can undo it afterwards."
    />
    <Column gap={12}>
      <ContactsTrouble
        {...trouble}
        instead="import a file"
        openSettings={openSettings}
      />
      <RowsCard>
        {fromPhone && (
          <ListRow
            icon={Contact}
            title="From the phone’s contacts"
            detail="Tick the ones who are clients"
            onPress={fromPhone}
          />
        )}
        <ListRow
          icon={FileUp}
          title="From a file"
          detail="vCard or CSV from Google, Outlook, a salon app or a spreadsheet"
          // Not awaited: some browsers never say that their picker was closed.
          onPress={() => void fromFile()}
        />
      </RowsCard>
      {!fromPhone && (
        <Callout
          icon={Smartphone}
          title="Clients in your phone?"
          text="Export them from its Contacts app as a vCard file, and choose that file here."
        />
      )}
    </Column>
    <PastImports onUndo={onUndo} />
  </Screen>
);
