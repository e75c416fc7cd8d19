import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { PYTHON, SERVER_DIRECTORY } from './commands';

export type ProcessDefinition = Exclude<ConcurrentlyCommandInput, string> & { name: string };

export function defineApiProcess(options: string): ProcessDefinition {
  return {
    name: 'api',
    cwd: SERVER_DIRECTORY,
    command: `"${PYTHON}" -m uvicorn config.asgi:application --no-access-log --timeout-graceful-shutdown 2 ${options}`,
  };
}

export function defineWorkerProcess(): ProcessDefinition {
  const schedulePath = `${process.env.DATA_DIRECTORY ?? 'data'}/celerybeat-schedule`;
  return {
    name: 'worker',
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_POOL_SIZE: '0', C_FORCE_ROOT: '1' },
    command: `"${PYTHON}" -m celery --quiet --app config worker --beat --schedule ${schedulePath} --concurrency 1 --loglevel warning`,
  };
}

/** Run `processes` until Ctrl-C, or until one of them exits, and then stop them all. */
export function runProcesses(processes: ProcessDefinition[]): void {
  const { result } = concurrently(processes, {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
    padPrefix: true,
  });
  result.catch(() => (process.exitCode = 1));
}
