import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState } from '@/components/empty-state';
import { Progress } from '@/components/progress';
import { Screen } from '@/components/screen';
import { hasMends, hasUnsavedWork, useImport } from '@/hooks/import/use-import';
import { useJob } from '@/hooks/import/use-job';
import { useUndoImport } from '@/hooks/import/use-undo-import';
import { confirmDiscard, useDiscardGuard } from '@/hooks/use-discard-guard';
import { ColumnChooser } from './column-chooser';
import { ImportDone } from './import-done';
import { ImportPreview } from './import-preview';
import { ImportStart } from './import-start';
import { TickContacts } from './tick-contacts';

export function ImportClients() {
  const { progress, run } = useJob();
  const flow = useImport(run);
  const undo = useUndoImport(run);
  const { step, goTo } = flow;

  useDiscardGuard(hasUnsavedWork(step));

  const preview = 'preview' in step ? step.preview : undefined;
  const mayDiscard = async () =>
    !(preview ? hasMends(preview) : hasUnsavedWork(step)) || confirmDiscard();
  const restart = () => goTo({ name: 'start' });

  if (progress) {
    return (
      <Screen title="Import clients" onBack={null}>
        <EmptyState icon={UsersRound} title="One moment">
          <Progress key={progress.label} {...progress} />
        </EmptyState>
      </Screen>
    );
  }

  switch (step.name) {
    case 'start':
      return <ImportStart {...flow} trouble={step} onUndo={undo} />;
    case 'ticking':
      return (
        <TickContacts
          {...step}
          onTick={(ticked) => goTo({ ...step, ticked })}
          onContinue={() => flow.withTicked(step)}
          onBack={async () => (await mayDiscard()) && restart()}
        />
      );
    case 'columns':
      return (
        <ColumnChooser
          table={step.table}
          onChosen={async (table) =>
            (await mayDiscard()) && flow.withColumns(step.title, table)
          }
          onBack={preview ? () => goTo({ name: 'preview', preview }) : restart}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          preview={step.preview}
          onLeaveOut={(leftOut) =>
            goTo({ ...step, preview: { ...step.preview, leftOut } })
          }
          onMend={(entries) => flow.review({ ...step.preview, entries })}
          onColumns={(table) =>
            goTo({ ...step, name: 'columns', title: step.preview.title, table })
          }
          onAdd={() => flow.add(step.preview)}
          onBack={async () =>
            (await mayDiscard()) &&
            goTo(step.preview.ticking ?? { name: 'start' })
          }
        />
      );
    case 'done':
      return (
        <ImportDone
          preview={step.preview}
          onReview={() => flow.review(step.preview)}
          onUndo={async () => (await undo(step.importId)) && restart()}
        />
      );
  }
}
