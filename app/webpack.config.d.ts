import type { Configuration } from 'webpack';

declare function createConfig(
  env: { outputPath?: string },
  options: { mode: 'development' | 'production' },
): Configuration;

export = createConfig;
