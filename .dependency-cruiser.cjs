/** Each folder of `src/`, and the folders that it may import besides itself. */
const LAYERS = {
  device: [],
  base: ['device'],
  crypto: ['base', 'device'],
  engines: ['base', 'device'],
  ui: ['base', 'device'],
  phone: ['base', 'device'],
  http: ['crypto', 'base', 'device'],
  storage: ['crypto', 'base', 'device'],
  session: ['storage', 'http', 'crypto', 'base', 'device'],
  shell: ['session', 'storage', 'http', 'engines', 'ui', 'crypto', 'base', 'device'],
  features: ['shell', 'session', 'storage', 'http', 'engines', 'ui', 'crypto', 'base', 'device'],
};

const DEVICE_LIBRARIES =
  '^node_modules/(expo|llama\\.rn|@react-native-community|react-native-(nitro|quick|tcp|vision|webview))|^modules/';
const SCREENS = '^src/features/[^/]+/screens/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('no-missing-modules', {}, { couldNotResolve: true }),
    forbid('nothing-from-dev-or-test', {}, { path: '^(dev|test|bench|scripts)/' }),
    forbid('no-node-modules', {}, { dependencyTypes: ['core'] }),
    ...Object.entries(LAYERS).map(([layer, below]) =>
      forbid(
        `${layer}-imports-downward`,
        { path: `^src/${layer}/` },
        { path: '^(src|pages)/', pathNot: `^src/(${[layer, ...below].join('|')})/` },
      ),
    ),
    forbid('only-the-entry-imports-the-phone', { path: '^src/app/' }, { path: '^src/phone/' }),
    forbid(
      'only-adapters-import-device-libraries',
      { path: '^src/', pathNot: '^src/phone/' },
      { path: DEVICE_LIBRARIES },
    ),
    forbid(
      'only-the-model-download-imports-fetch',
      { pathNot: '^src/phone/index\\.ts$' },
      { path: '^node_modules/expo/.*fetch' },
    ),
    forbid(
      'only-the-socket-adapter-imports-tcp',
      { pathNot: '^src/phone/sockets?\\.ts$' },
      { path: '^node_modules/react-native-tcp-socket/' },
    ),
    forbid(
      'only-loopback-and-transfer-start-a-server',
      { pathNot: '^src/(http/loopback|features/transfer/server)\\.ts$' },
      { path: '^src/http/server\\.ts$' },
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: ['^src/features/$1/', '^src/features/[^/]+/index\\.ts$'] },
    ),
    forbid(
      'rules-load-in-plain-node',
      { path: '^src/(features|session|storage|http|engines|crypto|base)/', pathNot: SCREENS },
      { path: [SCREENS, '^src/(shell|ui)/', '^node_modules/(react|@react-navigation|lucide)'] },
    ),
    forbid(
      'pages-import-only-formats-and-messages',
      { path: '^pages/' },
      { path: '^src/', pathNot: '^src/(crypto|engines|base|device)/' },
    ),
    forbid(
      'figures-import-no-package-or-model',
      { path: '^src/features/assistant/figures/' },
      { path: ['^node_modules/', '^src/features/assistant/(chat|model|tasks)/'] },
    ),
    forbid(
      'prompts-import-no-insights',
      { path: '^src/features/assistant/(chat|model|tasks)/' },
      { path: '^src/features/insights/' },
    ),
    ...require('./scripts/insights-imports.cjs'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
