/** Runs the Python module that the arguments name, after building the files that it seeds from. */
import { runPython } from './commands';
import { buildDemoFiles } from './setup';

buildDemoFiles();
runPython('-m', ...process.argv.slice(2));
