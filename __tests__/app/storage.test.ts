import { screen } from '@testing-library/react-native';
// Frozen: what version 1 of the format stored. It must open whole in every release.
import VERSION_1 from '../fixtures/stored-v1.json';
import { listen } from '../support/listenerCases';
import { launch } from '../support/phone/launch';
import { memoryStorage } from '../support/phone/phone';

const [PREFERENCES, SCHEDULE] = Object.keys(VERSION_1);
const STORED = ['Dark', 'Sunset', 'Low (64 kbps)'];
const DEFAULTS = ['System', 'Classic', 'High (128 kbps)'];

const withField = (key, field, json) => ({
  [key]: JSON.stringify({ ...JSON.parse(VERSION_1[key]), [field]: json }),
});
const open = (changes = {}) =>
  launch({
    storage: memoryStorage({ ...VERSION_1, ...changes }),
    listing: 500,
  });

async function choices(app) {
  await app.tap('Settings');
  return app.chosen();
}

test('version 1 opens whole, and is written back unchanged', async () => {
  const app = await open();
  for (const text of ['Kept Safe', 'DJ One, DJ Two', '660 min remaining']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(await choices(app)).toEqual(STORED);
  expect(app.storage.saved).toEqual(VERSION_1);
});

test('the streams that play are the station file’s, not the snapshot’s', async () => {
  const app = await open();
  const opened = jest.spyOn(app.radio, 'open');
  await listen(app);
  expect(opened.mock.calls.map(([url]) => url)).toEqual([
    'http://127.0.0.1:9/lo',
  ]);
});

test('only preferences and the snapshot are stored, so a new launch is silent and masked', async () => {
  const first = await launch();
  await listen(first);
  await first.tap('Settings');
  await first.tap('Mono', 'radio');
  await first.tap('Tap to reveal contact');
  await first.quit();
  expect(
    Object.entries(first.storage.saved)
      .map(([key, json]) => [key, Object.keys(JSON.parse(json))])
      .sort(),
  ).toEqual([
    [
      PREFERENCES,
      ['themeMode', 'colorTheme', 'streamSourceId', 'updatedAt', '_persist'],
    ],
    [SCHEDULE, ['snapshot', '_persist']],
  ]);
  const app = await launch({ storage: first.storage });
  expect(await choices(app)).toEqual(['System', 'Mono', 'High (128 kbps)']);
  expect(screen.getByText('Tap to reveal contact')).toBeVisible();
  expect(app.radio.connections).toHaveLength(0);
});

test.each([
  ['cut-off preferences', { [PREFERENCES]: '{"themeMode' }, DEFAULTS],
  ['null preferences', { [PREFERENCES]: 'null' }, DEFAULTS],
  [
    'an unknown theme',
    withField(PREFERENCES, 'colorTheme', '"plaid"'),
    ['Dark', 'Classic', STORED[2]],
  ],
  [
    'one unreadable field',
    withField(PREFERENCES, 'themeMode', '"da'),
    ['System', 'Sunset', STORED[2]],
  ],
  [
    'a stream that is gone',
    withField(PREFERENCES, 'streamSourceId', '"med"'),
    ['Dark', 'Sunset', DEFAULTS[2]],
  ],
  [
    'a damaged version mark',
    withField(PREFERENCES, '_persist', 'null'),
    STORED,
  ],
])('%s costs nothing else', async (_damage, changes, expected) => {
  const app = await open(changes);
  expect(screen.getByText('Kept Safe')).toBeVisible();
  expect(await choices(app)).toEqual(expected);
});

test.each([
  ['cut off', { [SCHEDULE]: VERSION_1[SCHEDULE].slice(0, 200) }],
  [
    'of the wrong shape',
    withField(SCHEDULE, 'snapshot', '{"shows":[null],"slots":7}'),
  ],
  [
    'dated with nonsense',
    { [SCHEDULE]: VERSION_1[SCHEDULE].replace('2027-01-04T19', 'soon') },
  ],
])(
  'a snapshot that is %s is fetched again, and the preferences stay',
  async (_damage, changes) => {
    const app = await open(changes);
    expect(app.fetch).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/^Schedule not loaded yet/)).toBeVisible();
    expect(await choices(app)).toEqual(STORED);
  },
);

test('slow storage holds nothing up, and is not overwritten', async () => {
  const storage = memoryStorage({ ...VERSION_1 });
  storage.getItem = key =>
    new Promise(resolve => setTimeout(() => resolve(VERSION_1[key]), 60_000));
  const app = await launch({ storage });
  await listen(app);
  expect(screen.getByText('Basement Tapes Club')).toBeVisible();
  await app.wait(60_000);
  expect(screen.getByText('Basement Tapes Club')).toBeVisible();
  expect(await choices(app)).toEqual(STORED);
  expect(storage.saved[PREFERENCES]).toBe(VERSION_1[PREFERENCES]);
});

test('a failed save is shown, and the change still applies', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await open();
  await app.tap('Settings');
  app.storage.setItem = () => Promise.reject(new Error('Disk full'));
  await app.tap('Ocean', 'radio');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ocean' })).toBeChecked();
  logged.mockRestore();
});

test('a snapshot that has genres shows them in the row and as tags', async () => {
  const snapshot = JSON.parse(JSON.parse(VERSION_1[SCHEDULE]).snapshot);
  snapshot.shows[0].genres = ['Dub', 'Drone'];
  const app = await open(
    withField(SCHEDULE, 'snapshot', JSON.stringify(snapshot)),
  );
  await app.tap('Schedule');
  expect(screen.getByText('Dub · Drone')).toBeVisible();
  await app.tap(/Kept Safe/);
  expect(screen.getByText('Drone')).toBeVisible();
});
