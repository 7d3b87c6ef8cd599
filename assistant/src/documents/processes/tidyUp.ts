export interface ProcessMemory {
  pid: number;
  residentMegabytes: number;
  /** Since the process started. */
  peakMegabytes: number;
}

/** What each child runs after a task. Left to itself, the collector lets pixels pile up. */
export function tidyUp(): ProcessMemory {
  globalThis.gc?.();
  return {
    pid: process.pid,
    residentMegabytes: process.memoryUsage.rss() / 2 ** 20,
    peakMegabytes: process.resourceUsage().maxRSS / 2 ** 10,
  };
}
