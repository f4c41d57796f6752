import { homeFields, homeOf } from '@roundbrush/core/places/location';
import { AddressField } from '@/components/address/address-field';
import { BufferField } from '@/components/business/buffer-field';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useProfileDraft } from '@/hooks/business/use-profile-draft';

export function HomeBase() {
  const { draft, errors, change, submit } = useProfileDraft();
  return (
    <Screen
      title="Home base and buffer"
      footer={<Button label="Save" onPress={submit} />}
    >
      <AddressField
        label="Home base address"
        value={homeOf(draft)}
        error={errors.baseAddress}
        onChange={(home) => change(homeFields(home))}
      />
      <BufferField
        value={draft.bufferMin}
        onChange={(bufferMin) => change({ bufferMin })}
      />
    </Screen>
  );
}
