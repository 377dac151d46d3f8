const DEVICE_MODULES = [
  'expo-(camera|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|linking)',
  'expo-(local-authentication|localization|location|notifications|print|screen-capture|secure-store|sharing|sqlite)',
  '@react-native-community/datetimepicker',
  'react-native-pdf-renderer',
];

const layer = (names) => `^src/features/[^/]+/(${names})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('ships-no-stand-in', {}, { path: '^(dev|test)/' }),
    forbid(
      'shared-code-knows-no-feature',
      { path: '^(components|src/(infrastructure|shared))/' },
      { path: '^src/features/' },
    ),
    forbid('only-the-entry-knows-the-app', { path: '^(components|src)/' }, { path: '^app/' }),
    forbid('domain-is-lowest', { path: layer('domain') }, { path: layer('data|application|presentation') }),
    forbid('data-is-below-application', { path: layer('data') }, { path: layer('application|presentation') }),
    forbid(
      'application-draws-nothing',
      { path: layer('data|application') },
      { path: `${layer('presentation')}|^components/` },
    ),
    forbid(
      'domain-is-pure',
      { path: `${layer('domain')}|^src/shared/` },
      { path: '^(components/|src/infrastructure/|node_modules/(@?react|@?expo))', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'only-adapters-touch-the-device',
      { pathNot: '^src/infrastructure/device/expo/' },
      { path: `^node_modules/(${DEVICE_MODULES.join('|')})/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
