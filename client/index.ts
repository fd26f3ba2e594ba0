import { registerRootComponent } from 'expo';
import { v4 } from 'uuid';
import { z } from 'zod';
import { App } from './App';
import { startCrashReports } from './services/crashReports';

// The web page's security policy forbids the generated code that zod would try, and Hermes gains nothing from it.
z.config({ jitless: true });

// A browser withholds this from a page sent over plain HTTP, as on a home or school network.
if (globalThis.crypto) crypto.randomUUID ??= () => v4({}) as ReturnType<Crypto['randomUUID']>;

startCrashReports();
registerRootComponent(App);
