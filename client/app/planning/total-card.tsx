import { type DayPlan, takingsOf } from '@roundbrush/core/planning/day-plan';
import {
  dotted,
  partialText,
  totalText,
} from '@roundbrush/core/planning/wording';
import { count } from '@roundbrush/core/text/format';
import { totalOf } from '@roundbrush/core/travel/route';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Icon, type IconType } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './day-view-styles';

interface Props {
  /** One day, or a week. */
  plans: DayPlan[];
  updated: boolean;
  children?: ReactNode;
}

const Caveat = ({ icon, text }: { icon: IconType; text: string }) => (
  <Row gap={6}>
    <Icon icon={icon} size={14} color="warning" />
    <Text variant="caption" weight="medium" color="warning">
      {text}
    </Text>
  </Row>
);

/** The driving and the takings, with whatever makes the figures less sure. */
export function TotalCard({ plans, updated, children }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const legs = plans.flatMap((plan) => plan.route.legs);
  const total = totalOf(legs);
  const { visits, cents } = takingsOf(plans);
  const homeBy = plans.length === 1 && plans[0]?.route.wayHome?.homeBy;
  return (
    <Card tinted testID="total" style={styles.total}>
      <Column grow gap={2}>
        <Text variant="heading">{totalText(total, format)}</Text>
        <Text variant="caption">
          {dotted(
            count(visits, 'visit'),
            format.money(cents),
            !!homeBy && `home by ${format.time(homeBy)}`,
          )}
        </Text>
        {total.partial && (
          <Caveat icon={TriangleAlert} text={partialText(legs)} />
        )}
        {!updated && <Caveat icon={CloudOff} text="travel not updated" />}
      </Column>
      {children}
    </Card>
  );
}
