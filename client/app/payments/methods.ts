import { paymentMethod } from '@roundbrush/core/records/schemas';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Ticket from 'lucide-react-native/icons/ticket';

export const methodNames = paymentMethod.options;

export const methods = {
  cash: { label: 'Cash', icon: Banknote },
  card: { label: 'Card', icon: CreditCard },
  transfer: { label: 'Transfer', icon: Landmark },
  other: { label: 'Other', icon: Ticket },
};
