// Makes what each phone's release build would ship, with no SDK: Metro's bundle as Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(import.meta.url);
const folderOf = name => path.dirname(resolve(`${name}/package.json`));

const app = path.dirname(import.meta.dirname);
const output = path.join(app, 'build');
// Only the native projects make an app to install, so this check can do with any address.
const env = { VANCLERK_SERVER_URL: 'https://vanclerk.example', ...process.env };
const run = (command, args) => execFileSync(command, args, { cwd: app, env, stdio: 'inherit' });

function makeBundle(platform, bundle) {
  run(process.execPath, [
    path.join(folderOf('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
}

function refuseStandIns(bundle) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const standIns = sources
    .map(source => path.relative(path.dirname(app), source))
    .filter(source => ['dev', 'test'].includes(source.split(path.sep)[0]));
  if (standIns.length > 0) throw new Error(`${bundle} holds ${standIns.join(', ')}`);
}

function compile(bundle, bytecode) {
  const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
}

mkdirSync(output, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = path.join(output, `${platform}.jsbundle`);
  const bytecode = path.join(output, `${platform}.hbc`);
  makeBundle(platform, bundle);
  refuseStandIns(bundle);
  compile(bundle, bytecode);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
