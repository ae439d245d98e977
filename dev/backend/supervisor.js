// Runs the command in argv and interrupts it when the parent process disconnects. The IPC channel
// also closes when the parent receives SIGKILL, so the command never outlives the parent.
import { spawn } from 'node:child_process';

const [command, ...commandArguments] = process.argv.slice(2);
const child = spawn(command, commandArguments, { stdio: ['ignore', 'inherit', 'inherit'] });

child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
process.on('disconnect', () => child.kill('SIGINT'));
