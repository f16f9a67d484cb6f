/** Broodbook's mark, an open book in a comb's cell: one even-odd path in a square of 100. */
export const MARK_PATH = [
  'M45.5 3.6a9 9 0 0 1 9 0l33.4 19.3a9 9 0 0 1 4.5 7.8v38.6a9 9 0 0 1-4.5 7.8L54.5 96.4',
  'a9 9 0 0 1-9 0L12.1 77.1a9 9 0 0 1-4.5-7.8V30.7a9 9 0 0 1 4.5-7.8z',
  'M47.5 39.5C42 34.5 35 32 27 31.5a2 2 0 0 0-2 2v28.5a2 2 0 0 0 2 2c8 .5 15 3 20.5 8z',
  'M52.5 39.5C58 34.5 65 32 73 31.5a2 2 0 0 1 2 2v28.5a2 2 0 0 1-2 2c-8 .5-15 3-20.5 8z',
].join('')
