import type { AddressInfo, Socket } from 'node:net';
import { SECOND } from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';

const GRACE_MS = 8 * SECOND;
const SWEEP_MS = 50;

/** Returns the port, which the system chooses when the setting is 0. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  try {
    // A whole fleet reconnects at once after a restart.
    await app.listen({ host, port, backlog: 4096 });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is already in use on ${host}: stop that program or set another PORT`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${reasonOf(error)}`,
    );
  }
}

/** Returns a close that lets requests in progress finish, and waits for nothing else. */
export function gracefulClose(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep(): void {
    app.server.closeIdleConnections();
    // Browsers open spare connections, and Node does not count an unused one as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const sweeping = setInterval(sweep, SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(sweeping);
    clearTimeout(deadline);
  };
}
