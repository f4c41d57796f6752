import type { PreviewRow } from '@roundbrush/core/contacts/preview';
import { problemText } from '@roundbrush/core/contacts/problems';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { Tags } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { ContactLine, contactName } from './contact-line';
import { useStyles } from './import-preview-styles';
import { Tick } from './tick';

const PROBLEMS_SHOWN = 3;

function Remark({ text, warning }: { text: string; warning?: boolean }) {
  const styles = useStyles();
  const color = warning ? 'warning' : 'body';
  return (
    <Row top gap={6} style={styles.remark}>
      <View style={styles.remarkIcon}>
        <Icon
          icon={warning ? TriangleAlert : UserCheck}
          size={16}
          color={color}
        />
      </View>
      <Text weight="medium" color={color} numberOfLines={4}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  row: PreviewRow;
  ticked: boolean;
  onTick: () => void;
  onOpen: () => void;
}

export function PreviewCard({ row, ticked, onTick, onOpen }: Props) {
  const styles = useStyles();
  const { draft, verdict, problems, reason } = row;
  return (
    <Card style={styles.card}>
      {verdict === 'new' && (
        <Tappable
          role="checkbox"
          aria-label={`Import ${contactName(draft)}`}
          aria-checked={ticked}
          onPress={onTick}
          style={styles.tickTarget}
        >
          <Tick on={ticked} />
        </Tappable>
      )}
      <Tappable
        onPress={onOpen}
        style={[styles.details, verdict !== 'new' && styles.alone]}
      >
        <ContactLine draft={draft}>
          {verdict === 'new' && <Tags tags={draft.tags} allergiesOnly />}
          {reason ? <Remark text={reason} /> : null}
          {verdict === 'attention' &&
            problems
              .slice(0, PROBLEMS_SHOWN)
              .map((problem, index) => (
                <Remark key={index} warning text={problemText(problem)} />
              ))}
        </ContactLine>
        <Icon icon={ChevronRight} />
      </Tappable>
    </Card>
  );
}
