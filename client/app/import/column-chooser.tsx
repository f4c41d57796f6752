import { column, type Role } from '@roundbrush/core/contacts/headings';
import { filledColumns, hasNames } from '@roundbrush/core/contacts/layout';
import type { Table } from '@roundbrush/core/contacts/source';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card, RowsCard } from '@/components/card';
import { ChoiceField } from '@/components/field';
import { Column } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { roleName } from './column-roles';
import { RoleSheet } from './role-sheet';

interface Props {
  table: Table;
  onChosen: (table: Table) => unknown;
  onBack: () => void;
}

export function ColumnChooser({ table, onChosen, onBack }: Props) {
  const { rows } = table;
  const [layout, setLayout] = useState(table.layout);
  const [asked, setAsked] = useState<{ at: number; name: string } | null>(null);
  const { top, hasHeadings, columns } = layout;
  const filled = useMemo(
    () => filledColumns(rows, { top, hasHeadings }),
    [rows, top, hasHeadings],
  );
  const columnAt = (at: number) => columns[at] ?? column('skip');

  function choose(role: Role) {
    setLayout({
      ...layout,
      columns: columns.map((own, at) =>
        at === asked?.at ? { ...own, role } : own,
      ),
    });
    setAsked(null);
  }

  return (
    <Screen
      title="Choose columns"
      gap={12}
      onBack={onBack}
      footer={
        <>
          {!hasNames(columns) && (
            <Callout
              tone="warning"
              text="Choose the column that holds the names."
            />
          )}
          <Button
            label="Continue"
            disabled={!hasNames(columns)}
            onPress={() => onChosen({ rows, layout })}
          />
        </>
      }
    >
      {layout.guessed && (
        <Callout text="These columns are guessed from what is in them. Check each, above all the names." />
      )}
      <RowsCard>
        <SwitchRow
          title={`Row ${rows[top]?.number} holds headings`}
          value={hasHeadings}
          onChange={(value) => setLayout({ ...layout, hasHeadings: value })}
        />
      </RowsCard>
      {filled.map(({ at, name, samples }) => (
        <Card key={at}>
          <Column gap={2}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text color="muted" numberOfLines={2}>
              {samples.join(' · ')}
            </Text>
          </Column>
          <ChoiceField
            hideLabel
            label={name}
            value={columnAt(at).role === 'skip' ? null : roleName(columnAt(at))}
            placeholder={roleName(column('skip'))}
            onPress={() => setAsked({ at, name })}
          />
        </Card>
      ))}
      {asked && (
        <RoleSheet
          name={asked.name}
          column={columnAt(asked.at)}
          onChoose={choose}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
