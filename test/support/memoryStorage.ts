import { Mutex } from 'async-mutex';

/** A device's storage, in memory. It outlives each `launch`, as a disk outlives the app. */
export function createMemoryStorage({ readFile = async (file): Promise<any> => file.uri } = {}) {
  const areas = new Map<string, Map<string, any>>();
  const area = name => areas.get(name) ?? areas.set(name, new Map()).get(name);
  const listeners = new Set<any>();
  let locks = new Map<string, Mutex>();
  let life = 0;

  const disk = {
    area,
    isFull: false,
    /** From here on, nothing that the running copies do reaches the storage. */
    killApp() {
      life++;
      locks = new Map();
      listeners.clear();
    },
    launch,
  };

  function launch() {
    const born = life;
    const whileAlive = methods =>
      Object.fromEntries(
        Object.entries<any>(methods).map(([name, method]) => [
          name,
          async (...given) => (born === life ? method(...given) : new Promise(() => {})),
        ]),
      );
    const write = (name, entries) => {
      if (disk.isFull) {
        throw new Error('QuotaExceededError');
      }
      Object.entries(entries).forEach(([key, value]) => area(name).set(key, value));
    };

    const device: any = {
      secrets: whileAlive({
        read: () => area('secrets').get('secret') ?? null,
        write: secret => write('secrets', { secret }),
        clear: () => area('secrets').clear(),
      }),
      openStore: name =>
        whileAlive({
          getItem: key => area(name).get(key) ?? null,
          getMany: keys => Object.fromEntries(keys.map(key => [key, area(name).get(key) ?? null])),
          getAllKeys: () => [...area(name).keys()],
          setItem: (key, value) => write(name, { [key]: value }),
          setMany: entries => write(name, entries),
          removeMany: keys => keys.forEach(key => area(name).delete(key)),
          clear: () => area(name).clear(),
        }),
      openFolder: name =>
        whileAlive({
          keep: async (key, file) => write(name, { [key]: await readFile(file) }),
          download: (key, url) => write(name, { [key]: url }),
          uriOf: key => (area(name).has(key) ? `memory://${name}/${key}` : null),
          open: ({ key, ...file }) =>
            area(name).has(key) ? { ...file, uri: `memory://${name}/${key}`, size: 1 } : null,
          appendTo: (form, field, file) =>
            area(name).has(file.key)
              ? form.append(field, new Blob([area(name).get(file.key)]), file.name)
              : Promise.reject(new Error('No such file')),
          remove: key => area(name).delete(key),
          clear: () => area(name).clear(),
        }),
      instances: {
        ...whileAlive({
          exclusively: (name, work) =>
            (locks.get(name) ?? locks.set(name, new Mutex()).get(name)).runExclusive(work),
        }),
        announce: topic =>
          listeners.forEach(
            other => other.topic === topic && other.device !== device && setTimeout(other.listener),
          ),
        listen(topic, listener) {
          const entry = { topic, listener, device };
          listeners.add(entry);
          return () => listeners.delete(entry);
        },
      },
    };
    return device;
  }

  return disk;
}
