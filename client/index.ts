import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './App';
import { startCrashReports } from './services/crashReports';

// The web page's security policy forbids the generated code that zod would try, and Hermes gains nothing from it.
z.config({ jitless: true });
startCrashReports();
registerRootComponent(App);
