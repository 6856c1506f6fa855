import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createEar, EAR_RATE, type Ear } from './ear';
import { findProgram, sharedFolder, startProgram, until } from './programs';

export const hasPulse = (): boolean =>
  ['pulseaudio', 'parec'].every(findProgram);

export interface Speaker {
  ear: Ear;
  /** Sends a program's sound here. */
  env: NodeJS.ProcessEnv;
  close(): Promise<void>;
}

/** A private PulseAudio server, whose one output is recorded. */
export async function startSpeaker(): Promise<Speaker> {
  const folder = sharedFolder('pulse-');
  const socket = path.join(folder, 'socket');
  const home = {
    HOME: folder,
    XDG_RUNTIME_DIR: folder,
    PULSE_RUNTIME_PATH: path.join(folder, 'run'),
  };
  const env = { ...process.env, ...home, PULSE_SERVER: `unix:${socket}` };
  const modules = [
    'module-null-sink',
    `module-native-protocol-unix auth-anonymous=1 socket=${socket}`,
  ];
  const server = startProgram(
    'pulseaudio',
    [
      '-n',
      '--exit-idle-time=-1',
      '--use-pid-file=no',
      '--disable-shm',
      ...modules.map(each => `--load=${each}`),
    ],
    { env },
  );
  await until('PulseAudio', () => existsSync(socket));

  const ear = createEar();
  const format = [
    '--format=s16le',
    '--channels=1',
    `--rate=${EAR_RATE}`,
    '--latency-msec=10',
  ];
  const recorder = startProgram('parec', ['--device=null.monitor', ...format], {
    env,
  });
  recorder.child.stdout.on('data', ear.feed);
  await until('the recorder', () => ear.tally(0).silence > 500);

  return {
    ear,
    env,
    async close() {
      await Promise.all([recorder.stop(), server.stop()]);
      rmSync(folder, { recursive: true });
    },
  };
}
