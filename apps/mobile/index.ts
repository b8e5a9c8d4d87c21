import '@/platform/start-up';
import { registerRootComponent } from 'expo';
import { App } from '@/app';
import { startCrashReports } from '@/platform/crash-reports';
import { defineBackgroundWork } from '@/runtime/background';

void startCrashReports();
// The system may start the app for these alone, with no screen.
defineBackgroundWork();
registerRootComponent(App);
