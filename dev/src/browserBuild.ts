import { createRequire } from 'node:module';
import webpack from 'webpack';

const createConfig: (...given: object[]) => webpack.Configuration = createRequire(import.meta.url)(
  '@vanclerk/app/webpack.config.js',
);

/** Builds the browser app into a folder, and again on every change. Resolves after the first build. */
export function watchBrowserApp(outputPath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    webpack(
      { ...createConfig({ outputPath }, { mode: 'development' }), watch: true },
      (error, stats) => {
        if (error) {
          return reject(error);
        }
        if (stats?.hasErrors()) {
          console.error(stats.toString('errors-only'));
        }
        resolve();
      },
    );
  });
}
