import { Column } from './layout';
import { Text } from './text';

/** The large heading that opens a step of a flow. */
export const Intro = ({ title, text }: { title: string; text: string }) => (
  <Column gap={6}>
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Text variant="input" color="muted">
      {text}
    </Text>
  </Column>
);
