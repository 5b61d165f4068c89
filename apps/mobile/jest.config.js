const UNCOMPILED_PACKAGES = [
  '(@[^/]+/)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map(platform => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/test/phone'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  })),
};
