import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import shipped from '../../station.json';
import { readStation } from '../../tools/station/read';

const folder = mkdtempSync(path.join(tmpdir(), 'station-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readText(text) {
  process.env.STATION = path.join(folder, 'station.json');
  writeFileSync(process.env.STATION, text);
  return readStation();
}
const readWith = changes =>
  readText(JSON.stringify({ ...shipped, ...changes }));
const [stream] = shipped.streams;
const streamWith = changes => ({ streams: [{ ...stream, ...changes }] });

test('the shipped file is good, also as Windows saves it', () => {
  expect(
    readText(
      `\uFEFF${JSON.stringify(shipped, null, 2).replaceAll('\n', '\r\n')}`,
    ),
  ).toEqual(shipped);
});

test.each([
  'http://127.0.0.1:8000/a',
  'http://localhost/a',
  'http://[::1]:8000/a',
])('%s is allowed, being loopback', url => {
  expect(readWith(streamWith({ url })).streams[0].url).toBe(url);
});

test.each(Object.keys(shipped))('a missing %s is named', key => {
  expect(() => readWith({ [key]: undefined })).toThrow(`  ${key}: Missing`);
});

test.each([
  [{ name: ' ' }, 'name: Expected some text'],
  [{ timezone: 'Boston' }, 'timezone: Expected a time zone'],
  [
    { listingUrl: 'http://example.org/x' },
    'listingUrl: Expected an https:// URL',
  ],
  [{ supportUrl: 'example.org' }, 'supportUrl: Expected an https:// URL'],
  [{ contactAddress: 'nobody' }, 'contactAddress: Expected an email address'],
  [{ streams: [] }, 'streams: Expected exactly one stream with isDefault'],
  [{ streams: [null] }, 'streams.0: Expected an object'],
  [
    { streams: [stream, { ...stream, id: 'lo' }] },
    'streams: Expected exactly one',
  ],
  [
    { streams: [stream, { ...stream, isDefault: false }] },
    'streams: Expected a different id',
  ],
  [streamWith({ url: 'http://127.0.0.1.example.org/' }), 'streams.0.url:'],
  [streamWith({ format: 'ogg' }), 'streams.0.format:'],
  [streamWith({ bitrateKbps: '128' }), 'streams.0.bitrateKbps:'],
])('%j is refused with "%s"', (changes, message) => {
  expect(() => readWith(changes)).toThrow(message);
});

test('a file that is not JSON is named', () => {
  expect(() => readText('{ "name": ')).toThrow(
    /Cannot read the station file .*station\.json: .*JSON/,
  );
});

test('a bad file stops the browser build', () => {
  expect(() => readWith({ frequency: 88.1 })).toThrow();
  const args = [
    'run',
    '-s',
    'build:web',
    '--',
    '--outDir',
    path.join(folder, 'out'),
  ];
  const { status, stderr } = spawnSync('npm', args, {
    env: process.env,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining('frequency: Expected a string'),
  ]);
});
