import { galleryPhotoFields } from '@roundbrush/core/records/schemas';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { confirmDiscard } from '@/hooks/use-discard-guard';

interface Props {
  title: string;
  /** The stored caption. Left out for a photo that is not saved yet. */
  saved?: string | null;
  /** The ways to save, the main one first. */
  actions: { label: string; save: (caption: string | null) => Promise<void> }[];
  onClose: () => void;
  children?: ReactNode;
}

export function CaptionSheet({
  title,
  saved,
  actions,
  onClose,
  children,
}: Props) {
  const [typed, setTyped] = useState(saved ?? '');
  const [saving, setSaving] = useState(false);
  const caption = typed.trim() || null;
  const { error } = galleryPhotoFields.shape.caption.safeParse(caption);

  async function close() {
    if (!saving && (caption === saved || (await confirmDiscard()))) onClose();
  }

  const buttons = actions.map(({ label, save }, index) => (
    <Button
      key={label}
      label={label}
      kind={index === 0 ? 'primary' : 'secondary'}
      disabled={saving || !!error}
      onPress={async () => {
        setSaving(true);
        await save(caption).finally(() => setSaving(false));
        setTyped('');
      }}
    />
  ));

  return (
    <Sheet title={title} onClose={close} footer={buttons}>
      {children}
      <TextField
        label="Caption"
        placeholder="Optional"
        value={typed}
        onChangeText={setTyped}
        error={error?.issues[0]?.message}
      />
    </Sheet>
  );
}
