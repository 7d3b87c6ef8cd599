// In JavaScript, because on Node 20 a thread doesn't inherit its process's TypeScript loader.
import { require } from 'tsx/cjs/api';

export const { recognise } = require('./characters.ts', import.meta.url);
