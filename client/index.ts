import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { config } from 'zod/v4/core';
import { App } from './app/app';
import { keepPageOffline } from './services/offline-page';

// The web build's security policy forbids the eval that zod would try.
config({ jitless: true });
void preventAutoHideAsync();
registerRootComponent(App);
keepPageOffline();
