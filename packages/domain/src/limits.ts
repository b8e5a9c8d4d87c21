export const LIMITS = {
  bodyBytes: 1024 * 1024,
  freeText: 5000,
  name: 80,
  address: 300,
  search: 200,
  title: { min: 3, max: 100 },
  resolutionNoteMin: 5,
  password: { min: 8, max: 200 },
  phoneDigits: { min: 7, max: 15 },
  page: { default: 50, max: 200 },
  pingsPerRequest: 500,
  history: { default: 20, max: 1000 },
} as const;
