import { runPython } from './commands';

runPython('manage.py', ...process.argv.slice(2));
