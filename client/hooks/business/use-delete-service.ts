import type { Service } from '@roundbrush/core/records/types';
import { confirm, showSaved } from '../feedback';
import { useDiary } from '../use-records';
import { remove, update, useSave } from '../use-save';
import { useComplete } from '../use-sync-state';

/** Asks, then deletes the service, or deactivates it if a visit used it. */
export function useDeleteService() {
  const diary = useDiary();
  const save = useSave();
  const complete = useComplete();

  return async function deleteService({ id, name }: Service) {
    if (!complete)
      throw new Error('Your diary is still loading. Try again in a moment.');
    const used = diary
      .rows('appointments')
      .some((visit) => visit.services.some((line) => line.serviceId === id));
    const verb = used ? 'Deactivate' : 'Delete';
    const agreed = await confirm({
      title: `${verb} ${name}?`,
      text: used
        ? 'It is on visits in your diary, which stay as they are. It will no longer be offered when you book.'
        : 'No visit has used it.',
      confirmLabel: verb,
      danger: true,
    });
    if (!agreed) return false;
    await save([
      used ? update('services', id, { active: false }) : remove('services', id),
    ]);
    showSaved({ text: `${name} ${used ? 'deactivated' : 'deleted'}` });
    return true;
  };
}
