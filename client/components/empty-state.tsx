import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RoundIcon } from './avatar';
import type { IconType } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './tones';

interface Props {
  icon: IconType;
  title: string;
  text?: string;
  tone?: Tone;
  /** The buttons that lead on. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
    paddingVertical: 32,
  },
  actions: { alignSelf: 'stretch', marginTop: 4 },
});

export const EmptyState = ({ icon, title, text, tone, children }: Props) => (
  <Column gap={16} style={styles.state}>
    <RoundIcon icon={icon} tone={tone} size={72} />
    <Column gap={6}>
      <Text variant="header" center>
        {title}
      </Text>
      {text ? (
        <Text color="muted" center>
          {text}
        </Text>
      ) : null}
    </Column>
    {children && (
      <Column gap={8} style={styles.actions}>
        {children}
      </Column>
    )}
  </Column>
);
