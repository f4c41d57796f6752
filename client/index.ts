import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app/app';
import { keepPageOffline } from './services/offline-page';

void preventAutoHideAsync();
registerRootComponent(App);
keepPageOffline();
