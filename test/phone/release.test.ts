import { transformSync } from '@babel/core';
import { LANGUAGES } from '@vanclerk/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const app = path.join(__dirname, '../../app');

describe("a release's server address", () => {
  function compileWith(address: string) {
    process.env.VANCLERK_SERVER_URL = address;
    const options = { cwd: app, filename: 'index.js', envName: 'production' };
    return transformSync('fetch(process.env.VANCLERK_SERVER_URL)', options).code;
  }

  it('is written into the code', () => {
    expect(compileWith('https://office.example')).toContain('"https://office.example"');
  });

  it.each(['', 'office.example', 'http://office.example'])('cannot be "%s"', address => {
    expect(() => compileWith(address)).toThrow('VANCLERK_SERVER_URL');
  });
});

it.each(LANGUAGES)('explains every iOS permission in %s', language => {
  const permissionsIn = (file: string) =>
    readFileSync(path.join(app, 'ios/Vanclerk', file), 'utf8')
      .match(/NS\w+UsageDescription/g)!
      .sort();
  expect(permissionsIn(`${language}.lproj/InfoPlist.strings`)).toEqual(permissionsIn('Info.plist'));
});
