import type { Fields } from '@roundbrush/core/records/tables';
import {
  type FieldErrors,
  validateFields,
} from '@roundbrush/core/records/validate';
import { useState } from 'react';
import { showSaved } from '../feedback';
import { useDiscardGuard } from '../use-discard-guard';
import { useProfile } from '../use-records';
import { update, useSave } from '../use-save';

type Changes = Partial<Fields<'business-profiles'>>;

/** Edits part of the profile. Only what was touched is saved. */
export function useProfileDraft() {
  const profile = useProfile();
  const save = useSave();
  const [changes, setChanges] = useState<Changes>({});
  const [errors, setErrors] = useState<FieldErrors>({});
  const draft = { ...profile, ...changes };
  const leave = useDiscardGuard(
    (Object.keys(changes) as (keyof Changes)[]).some(
      (field) => draft[field] !== profile[field],
    ),
  );

  return {
    draft,
    errors,
    change(part: Changes) {
      setChanges((before) => ({ ...before, ...part }));
      setErrors({});
    },
    async submit() {
      const checked = validateFields('business-profiles', draft);
      if (!checked.ok) return setErrors(checked.errors);
      await save([update('business-profiles', profile.id, changes)]);
      showSaved({ text: 'Saved' });
      leave();
    },
  };
}
