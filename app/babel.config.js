module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.VANCLERK_SERVER_URL ?? '');
  if (api.env('production') && URL.parse(serverUrl)?.protocol !== 'https:') {
    throw new Error("Set VANCLERK_SERVER_URL to your server's https:// address for a release.");
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // React Native's preset lacks `export * as`, which zod and core use.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['VANCLERK_SERVER_URL'] }],
    ],
  };
};
