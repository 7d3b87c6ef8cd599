import { createLocalLocks } from '../common/localLocks';
import type { Instances } from '../storage';

const channel = new BroadcastChannel('vanclerk');

export const tabs: Instances = {
  // Plain HTTP has no Web Locks. Two tabs may then send one write, which the server applies once.
  exclusively: window.isSecureContext
    ? async (name, work) => navigator.locks.request(name, () => work())
    : createLocalLocks(),

  announce: topic => channel.postMessage(topic),

  listen(topic, listener) {
    const onMessage = ({ data }: MessageEvent) => {
      if (data === topic) listener();
    };
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
