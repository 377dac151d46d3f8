const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `nonInlinedRequires` replaces Metro's default list.
const METRO_NON_INLINED_MODULES = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-compiler-runtime',
  'react-native',
];

// A module is evaluated when one of its names is first used, so that launch pays only for the lock screen.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // When inlined, one of RTK Query's imports resolves to the CommonJS build, which adds a second copy of Redux.
    nonInlinedRequires: [...METRO_NON_INLINED_MODULES, '@reduxjs/toolkit'],
  },
});

module.exports = config;
