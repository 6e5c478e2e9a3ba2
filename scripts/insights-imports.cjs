/** dependency-cruiser rules that restrict which packages the Insights feature can reach. */

const INSIGHTS = '^src/features/insights/';
const DRAWING = '^src/features/insights/screens/chart/Drawing\\.tsx$';

/** The only packages that receive record values. SQLCipher and the cipher do too, through ports. */
const TRUSTED_PACKAGES = ['react', 'react-native', 'drizzle-orm'];

/** First-party modules that handle record values on the way to a screen, the database or an export. */
const VALUE_HANDLING_PATHS = [
  INSIGHTS,
  '^src/(base|shell|ui)/',
  '^src/storage/(database|outbox|sealed-columns|space|schema/insights)\\.ts$',
];

/** Every other reachable package: its inputs, and which value-handling modules may import it. */
const RESTRICTED_PACKAGES = {
  'react-native-svg': {
    inputs: 'coordinates and colours',
    importers: [DRAWING, '^src/shell/QrCode\\.tsx$'],
  },
  'lucide-react-native': {
    inputs: 'a size and a colour',
    importers: ['/screens/', '^src/(shell|ui)/'],
  },
  'react-native-safe-area-context': { inputs: 'opaque React children', importers: ['^src/ui/'] },
  '@react-navigation/native': {
    inputs: 'route names, ids and the selected tab',
    importers: ['^src/ui/Header\\.tsx$', '^src/shell/'],
  },
  '@react-navigation/native-stack': {
    inputs: 'type parameters',
    importers: ['^src/shell/routes\\.ts$'],
  },
  '@10play/tentap-editor': { inputs: 'nothing: the Device type refers to it', importers: [] },
  zustand: { inputs: 'job progress and one flag', importers: ['^src/shell/session\\.ts$'] },
  uuid: { inputs: 'random bytes', importers: ['^src/storage/space\\.ts$'] },
  '@scure/base': { inputs: 'keys and ids to encode', importers: ['^src/storage/database\\.ts$'] },
  valibot: { inputs: 'key slots and the active profile id', importers: [] },
  'range-parser': { inputs: 'Range headers of loopback requests', importers: [] },
};

const toPackagePattern = (names) => `^node_modules/(@types/)?(${names.join('|')})/`;

module.exports = [
  {
    name: 'insights-reach-only-listed-packages',
    comment:
      'Remove the import, or list the package and its inputs in scripts/insights-imports.cjs.',
    from: { path: INSIGHTS },
    to: {
      path: '^node_modules/',
      pathNot: toPackagePattern([...TRUSTED_PACKAGES, ...Object.keys(RESTRICTED_PACKAGES)]),
      reachable: true,
    },
  },
  {
    name: 'insights-reach-no-index-engine-or-feature',
    comment: 'Insights never enter the search index, a web view or a prompt.',
    from: { path: INSIGHTS },
    to: {
      path: '^(src/(storage/search|engines|features)|pages)/',
      pathNot: INSIGHTS,
      reachable: true,
    },
  },
  ...Object.entries(RESTRICTED_PACKAGES).map(([name, { inputs, importers }]) => ({
    name: 'insights-pass-no-value-to-a-package',
    comment: `${name} may receive only ${inputs}.`,
    from: { path: VALUE_HANDLING_PATHS, ...(importers.length > 0 && { pathNot: importers }) },
    to: { path: toPackagePattern([name]) },
  })),
].map((rule) => ({ ...rule, severity: 'error' }));
