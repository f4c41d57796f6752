import { useFrontLayer } from '@/hooks/use-front-layer';
import { ConfirmDialog } from './confirm-dialog';
import { Toast } from './toast';

const ranks = { page: 0, footer: 1, sheet: 2 };

/**
 * A place where toasts and questions can show. Only the one in front does,
 * because iOS shows a dialog over a sheet only from inside that sheet.
 */
export const Messages = ({ rank }: { rank: keyof typeof ranks }) =>
  useFrontLayer(ranks[rank]) ? (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  ) : null;
