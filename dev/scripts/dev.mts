import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { build, createServer, preview, type InlineConfig } from 'vite';
import {
  DATA_DIRECTORY,
  exitWithMessage,
  getServerEnvironment,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment.mts';
import { buildGoCommand } from './goCommands.mts';

const LOOPBACK_ADDRESS = '127.0.0.1';
const READINESS_POLL_INTERVAL_MS = 100;

const parseOptions = () => {
  try {
    return parseArgs({ options: { host: { type: 'string' }, build: { type: 'boolean' } } }).values;
  } catch {
    return exitWithMessage('Usage: npm run dev -- [--host ADDRESS] [--build]');
  }
};

const options = parseOptions();
const apiHost = options.host ?? LOOPBACK_ADDRESS;
const apiPort = Number(process.env.API_PORT ?? 8080);
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = `http://${apiHost}:${apiPort}`;
const previewUrl = `http://${LOOPBACK_ADDRESS}:${previewPort}`;

const checkPortIsFree = async (host: string, port: number, settingName: string) => {
  try {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    exitWithMessage(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop its process, or set ${settingName}.`
        : `Cannot listen on ${host}:${port}: check ${settingName}, and that --host is an address of this computer.`,
    );
  }
};

const startApiServer = (executablePath: string) => {
  const server = spawn(executablePath, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: {
      DEV_DATA_DIRECTORY: path.join(DATA_DIRECTORY, 'server'),
      ...getServerEnvironment(),
      PORT: String(apiPort),
      DEV_HOST: options.host,
      CORS_ALLOWED_ORIGINS: `${previewUrl},http://localhost:${previewPort}`,
    },
  });
  // The preview runs in this process, so it ends with the API server.
  server.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => server.kill());
  }
};

const waitUntilApiIsReady = async () => {
  while (!(await fetch(`${apiUrl}/health/ready`).catch(() => null))?.ok) {
    await delay(READINESS_POLL_INTERVAL_MS);
  }
};

const startPreview = async () => {
  process.env.VITE_API_URL = apiUrl;
  process.env.VITE_DEV_ROUTES = options.host ? 'off' : 'on';
  const config: InlineConfig = {
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'warn',
    server: { port: previewPort },
    preview: { port: previewPort },
    build: { outDir: path.join(DATA_DIRECTORY, `preview-${previewPort}`) },
  };
  if (options.build) {
    await build(config);
    await preview(config);
  } else {
    await (await createServer(config)).listen();
  }
};

await checkPortIsFree(apiHost, apiPort, 'API_PORT');
await checkPortIsFree(LOOPBACK_ADDRESS, previewPort, 'PREVIEW_PORT');
console.log('Compiling the server. The first build takes a few minutes.');
startApiServer(buildGoCommand('./dev'));
await waitUntilApiIsReady();
await startPreview();
console.log(
  `\nDogear is running. Ctrl-C stops it.\n  Preview  ${previewUrl}\n  API      ${apiUrl}\n`,
);
