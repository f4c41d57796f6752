import { useEffect } from 'react';
import { dismissNotice } from '@/services/notices';
import type { Store } from '@/store/store';
import { useQuestion } from '../use-question';

/** A toast or a question may name a client, so neither outlasts the diary. */
export function usePrivateMessages({ state }: Store) {
  const question = useQuestion();
  useEffect(() => {
    let { stage } = state.getState().account;
    return state.subscribe(() => {
      const wasReady = stage === 'ready';
      ({ stage } = state.getState().account);
      if (!wasReady || stage === 'ready') return;
      dismissNotice();
      question?.answer(null);
    });
  }, [state, question]);
}
