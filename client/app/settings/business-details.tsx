import { decimalsOf } from '@roundbrush/core/money/currency';
import { BusinessFields } from '@/components/business/business-fields';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Screen } from '@/components/screen';
import { useProfileDraft } from '@/hooks/business/use-profile-draft';
import { formatFor, useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-records';

export function BusinessDetails() {
  const { currency } = useProfile();
  const { draft, errors, change, submit } = useProfileDraft();
  const now = useNow();
  const before = useFormat();
  const after = formatFor(draft.timeZone, draft.currency);
  const price = 45 * 10 ** decimalsOf(currency);
  return (
    <Screen
      title="Business"
      gap={20}
      footer={<Button label="Save" onPress={submit} />}
    >
      <BusinessFields value={draft} nameError={errors.name} onChange={change} />
      {after.time(now) !== before.time(now) && (
        <Callout
          tone="warning"
          text={`Booked visits will show in the new zone: one at ${before.time(now)} will read ${after.time(now)}.`}
        />
      )}
      {draft.currency !== currency && (
        <Callout
          tone="warning"
          text={`Amounts are not converted: ${before.money(price)} will read ${after.money(price)}.`}
        />
      )}
    </Screen>
  );
}
