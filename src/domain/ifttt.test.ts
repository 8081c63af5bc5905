import { iftttInputSchema } from './ifttt';

const INPUT = { key: '', startEvent: 'start', endEvent: 'end', enabled: true };

test.each([
  ' aB3_x-9\n',
  'https://maker.ifttt.com/use/aB3_x-9',
  'maker.ifttt.com/use/aB3_x-9/',
  'https://maker.ifttt.com/trigger/{event}/json/with/key/aB3_x-9',
])('extracts the key from %p', (key) => {
  expect(iftttInputSchema.parse({ ...INPUT, key }).key).toBe('aB3_x-9');
});

test.each([{ key: 'https://ifttt.com/maker_webhooks' }, { startEvent: 'wake up' }])(
  'rejects %p',
  (changes) => {
    expect(iftttInputSchema.safeParse({ ...INPUT, ...changes }).success).toBe(false);
  },
);
