import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './services/crashReports';

startCrashReports();
registerRootComponent(App);
