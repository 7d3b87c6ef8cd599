import type { DeviceStorage, Instances } from '../device/storage';

/** One member's corner of the device. Whoever else signs in there opens their own. */
export function memberStorage(device: DeviceStorage, memberId: string) {
  const own = (name: string) => `${name}-${memberId}`;
  const instances: Instances = {
    exclusively: (name, work) => device.instances.exclusively(own(name), work),
    announce: topic => device.instances.announce(own(topic)),
    listen: (topic, listener) => device.instances.listen(own(topic), listener),
  };
  return {
    instances,
    /** Unsent work, of which there is no other copy. */
    queue: device.openStore(own('queue')),
    heldPages: device.openStore(own('pages')),
    unsentFiles: device.openFolder(own('unsent')),
    /** Copies of what the server has. */
    cache: device.openStore(own('cache')),
    viewedFiles: device.openFolder(own('viewed')),
    preferences: device.openStore(own('preferences')),
  };
}

export type MemberStorage = ReturnType<typeof memberStorage>;

/** Removes a business's records from the device. Unsent work stays, and waits for its owner. */
export async function forgetRecords({ instances, cache, viewedFiles, preferences }: MemberStorage) {
  await instances.exclusively('cache', () =>
    Promise.all([cache.clear(), viewedFiles.clear(), preferences.clear()]),
  );
}
