import { runPython } from './commands';

// Without the pool, a missing database is reported at once instead of after a timeout.
process.env.DATABASE_POOL_SIZE = '0';
runPython('manage.py', ...process.argv.slice(2));
