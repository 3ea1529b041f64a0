import { registerRootComponent } from 'expo';
import App from './App';
import './src/services/backgroundTasks';
import { startCrashReports } from './src/services/platform/crashReports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
