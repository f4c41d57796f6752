import { links } from '@/services/links';

/** Call, text, e-mail and directions. Each rejects with a message to show. */
export const useLinks = () => links;
