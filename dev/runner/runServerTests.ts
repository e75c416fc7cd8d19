import { runPython } from './commands';

runPython('-m', 'pytest', '--numprocesses=auto', ...process.argv.slice(2));
