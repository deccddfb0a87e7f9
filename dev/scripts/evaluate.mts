import { buildGoCommand, runServerCommand } from './goCommands.mts';

// npm runs scripts in the project directory; INIT_CWD is where relative arguments were typed.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

runServerCommand(buildGoCommand('./cmd/evaluate'), process.argv.slice(2), WORKING_DIRECTORY);
