import type { PreviewRow, Verdict } from '@roundbrush/core/contacts/preview';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useStyles } from './import-preview-styles';

const tabs = [
  { verdict: 'new', label: 'New', ink: 'accent' },
  { verdict: 'attention', label: 'Needs attention', ink: 'warning' },
  { verdict: 'known', label: 'Already here', ink: 'body' },
] as const;

interface Props {
  groups: Record<Verdict, PreviewRow[]>;
  shown: Verdict;
  onShow: (verdict: Verdict) => void;
}

export function VerdictTabs({ groups, shown, onShow }: Props) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={6} style={styles.tabs}>
      {tabs.map(({ verdict, label, ink }) => {
        const { length } = groups[verdict];
        return (
          <Tappable
            key={verdict}
            role="tab"
            aria-label={`${label}: ${length}`}
            aria-selected={verdict === shown}
            onPress={() => onShow(verdict)}
            style={[styles.tab, verdict === shown && styles[ink]]}
          >
            <Text variant="header" color={length > 0 ? ink : 'muted'}>
              {length}
            </Text>
            <Text
              variant="caption"
              weight="medium"
              color={verdict === shown ? ink : 'muted'}
              center
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
