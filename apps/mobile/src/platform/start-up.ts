// A phone needs nothing before the app's own modules load.
export {};
