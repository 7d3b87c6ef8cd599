export const pid = () => process.pid;

export const settings = () => ({ ...process.env });

export const crash = () => process.kill(process.pid, 'SIGKILL');

export function block(milliseconds: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
  return 'done';
}

const hoarded: Uint8Array[] = [];

export function hoard(megabytes: number) {
  hoarded.push(new Uint8Array(megabytes * 2 ** 20).fill(1));
  return process.pid;
}

export const litter = (megabytes: number) => new Uint8Array(megabytes * 2 ** 20).fill(1).length;
