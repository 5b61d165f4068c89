module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must come first.
    'babel-plugin-react-compiler',
    [
      'transform-inline-environment-variables',
      { include: ['WINGLINE_API_URL', 'WINGLINE_AI_PROVIDER'] },
    ],
    // For zod.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
