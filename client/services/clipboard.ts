import { getStringAsync } from 'expo-clipboard';

/** Empty where reading is refused: the text can still be pasted by hand. */
export const copiedText = () => getStringAsync().catch(() => '');
