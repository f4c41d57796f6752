import { createStore } from '@/store/store';
import { thisDevice } from '@/store/this-device';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { usePrivateMessages } from './sync/use-private-messages';
import { StoreContext } from './use-store';

export function StoreProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore(thisDevice));
  useEffect(() => {
    const stop = store.start();
    return () => void stop();
  }, [store]);
  usePrivateMessages(store);

  return (
    <StoreContext value={store}>
      <Provider store={store.state}>{children}</Provider>
    </StoreContext>
  );
}
