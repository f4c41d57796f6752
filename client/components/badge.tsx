import { allergiesFirst, isAllergyTag } from '@roundbrush/core/clients/tags';
import type { VisitStatus } from '@roundbrush/core/records/types';
import { statusLabels } from '@roundbrush/core/visits/status';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme';
import { Row } from './layout';
import { Text } from './text';
import { type Tone, toneInks, useToneFills } from './tones';

interface Props {
  label: string;
  tone?: Tone;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  tags: { flexShrink: 1 },
});

export function Badge({ label, tone = 'neutral' }: Props) {
  const fills = useToneFills();
  return (
    <View style={[styles.badge, fills[tone]]}>
      <Text variant="caption" weight="medium" color={toneInks[tone]}>
        {label}
      </Text>
    </View>
  );
}

const statusTones: Record<VisitStatus, Tone> = {
  scheduled: 'neutral',
  done: 'accent',
  cancelled: 'danger',
  no_show: 'warning',
};

export const StatusBadge = ({ status }: { status: VisitStatus }) => (
  <Badge label={statusLabels[status]} tone={statusTones[status]} />
);

/** A client's tags, with allergies first and in amber. */
export function Tags(props: {
  tags: readonly string[];
  allergiesOnly?: boolean;
}) {
  const tags = props.allergiesOnly
    ? props.tags.filter(isAllergyTag)
    : allergiesFirst(props.tags);
  if (tags.length === 0) return null;
  return (
    <Row gap={6} wrap style={styles.tags}>
      {tags.map((tag, index) => (
        <Badge
          key={index}
          label={tag}
          tone={isAllergyTag(tag) ? 'warning' : 'neutral'}
        />
      ))}
    </Row>
  );
}
