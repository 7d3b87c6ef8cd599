// Reading takes every core, and must not keep requests or the database waiting. Import this first:
// on Linux only the threads that start afterwards get the lower priority.
import { constants, getPriority, setPriority } from 'node:os';

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
