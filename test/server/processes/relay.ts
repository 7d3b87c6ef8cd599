import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = 5432;

/** Stands between a server and one of its services. It can pass on, hold or refuse connections. */
export async function relayTo(address: string) {
  const target = new URL(address);
  const sockets = new Set<Socket>();
  const listener = createServer(socket => {
    sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
    if (relay.mode === 'pass') {
      const onward = connect(Number(target.port || POSTGRES_PORT), target.hostname);
      pipeline(socket, onward.setNoDelay(), socket.setNoDelay(), () => {});
    } else if (relay.mode === 'refuse') {
      socket.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const relay = {
    url: Object.assign(new URL(address), { host }).href,
    mode: 'pass' as 'pass' | 'hold' | 'refuse',
    isInUse: () => sockets.size > 0,
    cut() {
      relay.mode = 'refuse';
      sockets.forEach(socket => socket.destroy());
    },
  };
  onTestFinished(() => {
    relay.cut();
    listener.close();
  });
  return relay;
}
