import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useStyles } from '../client-detail-styles';

interface Props {
  icon: IconType;
  label: string;
  value?: string | null;
  /** Why the value may not do. */
  warning?: string | null;
  children?: ReactNode;
  /** Takes the whole width, under the rest. */
  below?: ReactNode;
}

/** One labelled line of a client's record. */
export function RecordLine({
  icon,
  label,
  value,
  warning,
  children,
  below,
}: Props) {
  const styles = useStyles();
  return (
    <Column gap={8} style={styles.fact}>
      <Row gap={12}>
        <View style={styles.factIcon}>
          <Icon icon={icon} size={18} />
        </View>
        <Column grow gap={2}>
          <Text variant="caption">{label}</Text>
          {value ? (
            <Text variant="input" selectable>
              {value}
            </Text>
          ) : null}
          {warning ? <Text color="warning">{warning}</Text> : null}
          {children}
        </Column>
      </Row>
      {below}
    </Column>
  );
}
