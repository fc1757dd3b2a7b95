module.exports = (api) => {
  if (api.env('production') && !/^https:\/\/[^/\s]/.test(process.env.API_URL ?? '')) {
    throw new Error(
      `A release build needs an https address in the environment variable API_URL, got "${process.env.API_URL ?? ''}"`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { allowlist: ['API_URL'], allowUndefined: false, quiet: true }],
      // Must be the last plugin.
      'react-native-worklets/plugin',
    ],
  };
};
