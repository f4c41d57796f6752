import { fullName } from '@roundbrush/core/clients/name';
import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import { formatPhone } from '@roundbrush/core/contacts/phone';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-records';

export const contactName = (draft: ContactDraft) =>
  fullName(draft) || 'No name';

/** A contact in a list: the name, a way to reach them, and the address. */
export function ContactLine({
  draft,
  children,
}: {
  draft: ContactDraft;
  children?: ReactNode;
}) {
  const { country } = useProfile();
  const reach = [formatPhone(draft.phone, country), draft.email];
  const lines = [reach.filter(Boolean).join(' · '), draft.address];
  return (
    <Column grow gap={2}>
      <Text
        variant="heading"
        numberOfLines={2}
        color={fullName(draft) ? 'text' : 'muted'}
      >
        {contactName(draft)}
      </Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} color="muted" numberOfLines={1}>
          {line}
        </Text>
      ))}
      {children}
    </Column>
  );
}
