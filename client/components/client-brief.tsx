import { balanceCents } from '@roundbrush/core/money/balance';
import { formulaLine } from '@roundbrush/core/visits/formula';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFormat } from '@/hooks/use-format';
import { useLastFormula } from '@/hooks/use-last-formula';
import { useLedger } from '@/hooks/use-ledger';
import { useRow } from '@/hooks/use-records';
import { useComplete } from '@/hooks/use-sync-state';
import { Card } from './card';
import { Fact } from './fact';

interface Props {
  clientId: string;
  /** What the client asked for this time. */
  needs?: string | null;
  /** For a screen that shows the money itself. */
  hideBalance?: boolean;
}

/** What to remember about a client. Draws nothing if there is nothing. */
export function ClientBrief({ clientId, needs, hideBalance }: Props) {
  const format = useFormat();
  const preferences = useRow('clients', clientId)?.preferences;
  const formula = useLastFormula(clientId);
  const ledger = useLedger(clientId);
  // Visits arrive before their payments, which would look like a debt.
  const balance = useComplete() && !hideBalance ? balanceCents(ledger) : 0;

  if (!needs && !preferences && !formula && balance === 0) return null;
  return (
    <Card>
      {!!needs && (
        <Fact icon={MessageSquareText} label="Client’s needs" text={needs} />
      )}
      {!!preferences && (
        <Fact icon={Heart} label="Preferences" text={preferences} />
      )}
      {formula && (
        <Fact
          icon={FlaskConical}
          label={`Last formula, ${format.shortDate(formula.date)}`}
          text={formulaLine(formula)}
        />
      )}
      {balance !== 0 && (
        <Fact
          icon={Wallet}
          label={balance > 0 ? 'Balance due' : 'Credit'}
          text={format.money(Math.abs(balance))}
          color={balance > 0 ? 'warning' : 'accent'}
        />
      )}
    </Card>
  );
}
