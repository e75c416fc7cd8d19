/** Prints the byte count of each platform's Hermes bundle as JSON, for the benchmarks. */
import { exportHermesBundles } from './hermesBundles';

const byteCounts = exportHermesBundles().map(({ platform, byteCount }) => [platform, byteCount]);
console.log(JSON.stringify(Object.fromEntries(byteCounts)));
