import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one moves the clock.
const { env } = runInThisContext('process');
const original = env.TZ;

export function setPhoneZone(zone) {
  env.TZ = zone;
}

afterEach(() =>
  original === undefined ? delete env.TZ : setPhoneZone(original),
);
