import { registerRootComponent } from 'expo';
import { App } from '@/app';
import { startCrashReports } from '@/platform/crash-reports';

void startCrashReports();
registerRootComponent(App);
