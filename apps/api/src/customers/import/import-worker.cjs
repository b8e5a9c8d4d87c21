// Starts the worker when the server runs from source. The build puts the compiled worker here.
require('tsx/cjs');
require('./worker.ts');
