import { LANGUAGES } from '@vanclerk/core';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const app = path.join(__dirname, '../../app');

describe("a release's server address", () => {
  // In a process of its own, because Jest compiles this file with the very config under test.
  function compileWith(address: string) {
    const script = `require('@babel/core').transformSync(
      'fetch(process.env.VANCLERK_SERVER_URL)', { filename: 'index.js' }).code`;
    const env = { BABEL_ENV: 'production', VANCLERK_SERVER_URL: address };
    return String(execFileSync(process.execPath, ['-p', script], { cwd: app, env, stdio: 'pipe' }));
  }

  it('is written into the code', () => {
    expect(compileWith('https://office.example')).toContain('"https://office.example"');
  });

  it.each(['', 'office.example', 'http://office.example'])('cannot be "%s"', address => {
    expect(() => compileWith(address)).toThrow('Set VANCLERK_SERVER_URL');
  });
});

it.each(LANGUAGES)('explains every iOS permission in %s', language => {
  const permissionsIn = (file: string) =>
    readFileSync(path.join(app, 'ios/Vanclerk', file), 'utf8')
      .match(/NS\w+UsageDescription/g)!
      .sort();
  expect(permissionsIn(`${language}.lproj/InfoPlist.strings`)).toEqual(permissionsIn('Info.plist'));
});
