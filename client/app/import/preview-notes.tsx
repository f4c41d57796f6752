import { unreadParts } from '@roundbrush/core/contacts/layout';
import type { Table } from '@roundbrush/core/contacts/source';
import { count } from '@roundbrush/core/text/format';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useMemo } from 'react';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { Preview } from '@/hooks/import/use-import';

const LISTED = 4;

const some = (items: (string | number)[]) =>
  items.slice(0, LISTED).join(', ') +
  (items.length > LISTED ? ` and ${items.length - LISTED} more` : '');

interface Props {
  preview: Preview;
  onColumns: (table: Table) => void;
}

/** Where the contacts come from, and what of a table is not read. */
export function PreviewNotes({
  preview: { title, table, rows },
  onColumns,
}: Props) {
  const unread = useMemo(
    () => table && unreadParts(table.rows, table.layout),
    [table],
  );
  return (
    <Row>
      <Column grow gap={2}>
        <Text variant="label" color="body" numberOfLines={2}>
          {count(rows.length, 'contact')} · {title}
        </Text>
        {unread && unread.columns.length > 0 && (
          <Text variant="caption">
            Columns not imported: {some(unread.columns)}
          </Text>
        )}
        {unread && unread.rows.length > 0 && (
          <Text variant="caption">
            Rows taken for titles or totals: {some(unread.rows)}
          </Text>
        )}
      </Column>
      {table && (
        <Button
          kind="plain"
          small
          icon={Columns3}
          label="Columns"
          onPress={() => onColumns(table)}
        />
      )}
    </Row>
  );
}
