import { fullName } from '@roundbrush/core/clients/name';
import { allergiesFirst, isAllergyTag } from '@roundbrush/core/clients/tags';
import type { Client } from '@roundbrush/core/records/types';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Tags } from '@/components/badge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useStyles } from '../client-detail-styles';
import { QuickActions } from './quick-actions';

/** Every allergy shows here. The Info tab has the tags that do not fit. */
const TAGS_THAT_FIT = 3;
const LONG_NAME_CHARS = 24;

export function ClientHeader({ client }: { client: Client }) {
  const styles = useStyles();
  const name = fullName(client);
  const tags = allergiesFirst(client.tags).filter(
    (tag, place) => place < TAGS_THAT_FIT || isAllergyTag(tag),
  );
  return (
    <Column gap={14} style={styles.header}>
      <Row gap={14} style={styles.inset}>
        <Avatar person={client} size={60} />
        <Column grow gap={4}>
          <Text
            variant={name.length > LONG_NAME_CHARS ? 'header' : 'title'}
            role="heading"
            numberOfLines={3}
          >
            {name}
          </Text>
          <Tags tags={tags} />
        </Column>
      </Row>
      <View style={styles.actions}>
        <QuickActions client={client} />
      </View>
    </Column>
  );
}
