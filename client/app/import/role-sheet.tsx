import type {
  Column as TableColumn,
  Role,
} from '@roundbrush/core/contacts/headings';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { roleGroups, roleName } from './column-roles';

interface Props {
  name: string;
  column: TableColumn;
  onChoose: (role: Role) => void;
  onClose: () => void;
}

export const RoleSheet = ({ name, column, onChoose, onClose }: Props) => (
  <Sheet
    title={`What is in “${name}”?`}
    onClose={onClose}
    footer={
      <Button
        kind="secondary"
        color="body"
        label="Do not import it"
        onPress={() => onChoose('skip')}
      />
    }
  >
    {Object.entries(roleGroups).map(([group, roles]) => (
      <Field key={group} label={group}>
        <Row wrap role="radiogroup" aria-label={group}>
          {Object.entries(roles).map(([role, label]) => (
            <Chip
              key={role}
              single
              label={label}
              selected={label === roleName(column)}
              onPress={() => onChoose(role as Role)}
            />
          ))}
        </Row>
      </Field>
    ))}
  </Sheet>
);
