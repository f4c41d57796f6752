// NetInfo ignores these two events in browsers that have navigator.connection.
const events = ['online', 'offline'];

export function watchConnection(listener: (connected: boolean) => void) {
  const tell = () => listener(navigator.onLine);
  tell();
  for (const event of events) window.addEventListener(event, tell);
  return () => {
    for (const event of events) window.removeEventListener(event, tell);
  };
}
