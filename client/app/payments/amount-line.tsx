import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import type { ColorName } from '@/theme';

interface Props {
  label: string;
  detail?: string;
  cents: number;
  strong?: boolean;
  color?: ColorName;
}

/** A line of a bill. */
export function AmountLine({
  label,
  detail,
  cents,
  strong,
  color = 'text',
}: Props) {
  const format = useFormat();
  const look = strong
    ? ({ variant: 'heading', color } as const)
    : ({ weight: 'medium', color } as const);
  return (
    <Row top>
      <Column grow>
        <Text {...look}>{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      <Text {...look}>{format.money(cents)}</Text>
    </Row>
  );
}
