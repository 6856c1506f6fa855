import { runCommand } from '../runCommand';
import { inspectStation } from '../station/inspect';
import { readStation } from '../station/read';

runCommand(async () => {
  const findings = await inspectStation(readStation());
  findings.forEach(({ level, text }) =>
    console.log(`${level.padEnd(8)}${text}`),
  );
  process.exitCode = findings.some(({ level }) => level === 'problem') ? 1 : 0;
});
