import Mail from 'lucide-react-native/icons/mail';

export const emailInput = {
  name: 'email',
  label: 'E-mail',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
