export const pid = () => process.pid;

export const settings = () => ({ ...process.env });

export const crash = () => process.kill(process.pid, 'SIGKILL');

export function block(milliseconds: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
  return 'done';
}
