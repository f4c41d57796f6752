import { watchForeground } from './foreground';
import { showNotice } from './notices';

async function register(workers: ServiceWorkerContainer) {
  const registration = await workers.register('/service-worker.js');
  // Browsers look for a new version on each load, but a tab may stay open for weeks.
  watchForeground(
    (inView) => inView && void registration.update().catch(() => {}),
  );
}

/** Lets the page open with no connection, and tells when a new version is in. */
export function keepPageOffline() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let installed = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (installed) {
      showNotice({
        text: 'A new version of Roundbrush is ready.',
        action: { label: 'Reload', onPress: () => window.location.reload() },
      });
    }
    installed = true;
  });
  // The page works without it, and the next load tries again.
  register(workers).catch(() => {});
}
