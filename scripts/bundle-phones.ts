import { exportApp } from './expo';

// Catches imports that only the browser accepts. Hermes's compiler is missing on Arm hosts.
exportApp(
  '.cache/phone-bundles',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--no-bytecode',
  '--no-minify',
);
