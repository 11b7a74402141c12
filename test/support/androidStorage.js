// AsyncStorage as it behaves on Android, in memory, with switches that make writes fail.
const MEGABYTE = 1024 * 1024;
const READABLE_BYTES = 2 * MEGABYTE;

const bytesOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

export function createAndroidStorage({ entries = {}, capacityBytes = 6 * MEGABYTE } = {}) {
  const items = new Map();
  let usedBytes = 0;
  let writeCount = 0;
  let fault = null;

  function read(key) {
    const value = items.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
    }
    return value;
  }

  /** One transaction. An undefined value removes its key. */
  function apply(pairs) {
    const changes = new Map(pairs);
    let bytes = usedBytes;
    for (const [key, value] of changes) bytes += bytesOf(key, value) - bytesOf(key, items.get(key));
    if (bytes > capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of changes) {
      if (value === undefined) items.delete(key);
      else items.set(key, value);
    }
    usedBytes = bytes;
  }

  function write(pairs) {
    const turn = writeCount++;
    if (!fault || turn < fault.from || turn >= fault.from + fault.times) return apply(pairs);
    if (fault.halfway && turn === fault.from) apply(pairs.slice(0, Math.floor(pairs.length / 2)));
    throw new Error('disk I/O error (code 778 SQLITE_IOERR_WRITE)');
  }

  function save(pairs) {
    if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('Values must be strings');
    write(pairs);
  }

  // The library's calls for several keys reject with a list of errors.
  async function rejectingWithList(work) {
    try {
      return work();
    } catch (error) {
      return Promise.reject([error]);
    }
  }

  apply(Object.entries(entries));

  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => read(key),
    setItem: async (key, value) => save([[key, value]]),
    removeItem: async (key) => write([[key]]),
    multiGet: (keys) => rejectingWithList(() => keys.map((key) => [key, read(key)])),
    multiSet: (pairs) => rejectingWithList(() => save(pairs)),
    multiRemove: (keys) => rejectingWithList(() => write(keys.map((key) => [key]))),

    snapshot: () => Object.fromEntries(items),
    usedBytes: () => usedBytes,
    writeCount: () => writeCount,
    /** Lets `after` more writes through, then fails `times` of them, changing nothing. */
    failWrites({ after = 0, times = Infinity } = {}) {
      fault = { from: writeCount + after, times };
    },
    /** The app dies after `after` more writes. The next keeps half of its keys, as iOS can; none follows. */
    cutOff({ after = 0 } = {}) {
      fault = { from: writeCount + after, times: Infinity, halfway: true };
    },
    recover() {
      fault = null;
    },
  };
}
