import { runGo } from './goCommands.mts';

runGo(process.argv.slice(2));
