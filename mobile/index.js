import { registerRootComponent } from 'expo';
import App from './App';
import './src/services/backgroundTasks';
import { startCrashReports } from './src/services/platform/crashReports';

startCrashReports();
registerRootComponent(App);
