import {
  centsFor,
  minutesFor,
  type Person,
} from '@roundbrush/core/booking/booking';
import type { Client } from '@roundbrush/core/records/types';
import { duration } from '@roundbrush/core/text/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useLines } from '@/hooks/booking/use-lines';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './booking-styles';
import { LineForm } from './line-form';

interface Props {
  title: string;
  hint?: string;
  client: Client;
  person: Person;
  onChange: (changes: Partial<Person>) => void;
}

export function ServicePicker({
  title,
  hint,
  client,
  person,
  onChange,
}: Props) {
  const styles = useStyles();
  const format = useFormat();
  const { lines } = person;
  const { choices, showMore, putLine } = useLines(client, person, onChange);
  // The sheet lists the lines, or edits one. One past the last is a new line.
  const [sheet, setSheet] = useState<'list' | number | null>(null);
  const figures = (minutes: number, cents: number) =>
    `${duration(minutes)} · ${format.money(cents)}`;
  const total = figures(minutesFor(person), centsFor(person));

  return (
    <Section title={title} hint={hint}>
      {choices.length === 0 ? (
        <Text color="muted">
          You offer no services yet. Type in a one-off for now.
        </Text>
      ) : (
        <Row wrap role="group" aria-label={title}>
          {choices.map(({ key, name, chosen, toggle }) => (
            <Chip key={key} label={name} selected={chosen} onPress={toggle} />
          ))}
          {showMore && (
            <Chip label="More" aria-label="More services" onPress={showMore} />
          )}
        </Row>
      )}
      <Row spread wrap gap={0} style={styles.slim}>
        {lines.length > 0 && (
          <Button
            label={total}
            aria-label={`Change time or price: ${total}`}
            icon={Pencil}
            kind="plain"
            small
            onPress={() => setSheet(lines.length > 1 ? 'list' : 0)}
          />
        )}
        <Button
          label="One-off"
          aria-label="One-off service"
          icon={Plus}
          kind="plain"
          small
          onPress={() => setSheet(lines.length)}
        />
      </Row>
      {sheet !== null && (
        <Sheet
          title={
            sheet === 'list'
              ? 'Change a service'
              : (lines[sheet]?.nameSnapshot ?? 'One-off service')
          }
          onClose={() => setSheet(null)}
        >
          {sheet === 'list' ? (
            <RowsCard>
              {lines.map((line, index) => (
                <ListRow
                  key={index}
                  title={line.nameSnapshot}
                  detail={figures(line.durationMin, line.priceCents)}
                  onPress={() => setSheet(index)}
                />
              ))}
            </RowsCard>
          ) : (
            <LineForm
              line={lines[sheet]}
              firstName={client.firstName}
              onDone={(line, remember) => {
                putLine(sheet, line, remember);
                setSheet(null);
              }}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}
