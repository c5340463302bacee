import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface TestServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Starts a module of backend/tests/servers, which prints its URL and stops at end of input. */
export async function startTestServer(moduleName: string): Promise<TestServer> {
  const server = spawn('poetry', ['run', 'python', '-m', `tests.servers.${moduleName}`], {
    cwd: path.join(__dirname, '..', 'backend'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  for await (const url of createInterface(server.stdout)) {
    return {
      url,
      async stopServer() {
        server.stdin.end();
        await exit;
      },
    };
  }
  throw new Error(`moduleName=${moduleName} exited before printing its URL.`);
}
