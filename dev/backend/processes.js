import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a script's `main(signal)` and exits with its result. `signal` aborts on Ctrl-C, SIGTERM
 * and SIGHUP, and when `main` throws.
 */
export async function runMain(main) {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  try {
    process.exit(await main(controller.signal));
  } catch (error) {
    console.error(error.message);
    controller.abort();
    process.exit(1);
  }
}

/** Runs a command on this terminal and resolves to its exit code. `signal` terminates it. */
export async function runCommand([command, ...commandArguments], { environment, signal }) {
  if (signal.aborted) return 1;
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  signal.addEventListener('abort', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
