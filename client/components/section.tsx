import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import type { IconType } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  hint?: string;
  action?: { label: string; icon?: IconType; onPress: () => unknown };
  children: ReactNode;
}

const styles = StyleSheet.create({
  // The button keeps its full target without making the heading taller.
  action: { marginVertical: -11 },
});

export const Section = ({ title, hint, action, children }: Props) => (
  <Column gap={12}>
    <Row spread wrap>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {action && (
        <Button {...action} kind="plain" small style={styles.action} />
      )}
    </Row>
    {children}
  </Column>
);
