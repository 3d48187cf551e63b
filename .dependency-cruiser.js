/** The layers of src/ that each layer may import. Types from `ports` are allowed separately. */
const ALLOWED_IMPORTS = {
  ledger: [],
  ports: ['ledger'],
  charts: ['ledger'],
  backup: ['ledger'],
  bank: ['ledger'],
  documents: ['ledger', 'charts'],
  store: ['ledger'],
  device: ['ledger'],
  tasks: ['ledger', 'charts', 'backup', 'bank', 'documents', 'store'],
  ui: ['ledger', 'charts'],
  state: ['ledger', 'store', 'tasks'],
  screens: ['ledger', 'charts', 'ui', 'state'],
  app: ['ui', 'tasks', 'state', 'screens'],
};
const LAYERS_WITH_ANY_TYPE_IMPORT = ['screens', 'app'];
const LAYERS_WITHOUT_REACT = ['ledger', 'charts', 'backup', 'bank', 'documents', 'store', 'tasks'];

const matchLayers = (layers) => `^src/(${layers.join('|')})/`;
const matchPackages = (patterns) => `node_modules/(${patterns.join('|')})/`;

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `layer-${layer}`,
  from: { path: matchLayers([layer]) },
  to: {
    path: '^src/',
    pathNot: matchLayers([layer, ...allowedLayers, 'ports']),
    ...(LAYERS_WITH_ANY_TYPE_IMPORT.includes(layer) && { dependencyTypesNot: ['type-only'] }),
  },
}));

const rules = [
  ...layerRules,
  {
    name: 'unknown-layer',
    from: {},
    to: { path: '^src/', pathNot: matchLayers(Object.keys(ALLOWED_IMPORTS)) },
  },
  {
    name: 'ledger-is-self-contained',
    from: { path: '^src/ledger/' },
    to: {
      pathNot: [
        '^src/ledger/',
        matchPackages(['arktype', 'luxon', '@types/luxon', '@standard-schema']),
      ],
    },
  },
  {
    name: 'ports-import-only-types',
    from: { path: '^src/ports/' },
    to: { dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'ports-export-only-types',
    from: {},
    to: { path: '^src/ports/', dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-react-below-state',
    from: { path: matchLayers(LAYERS_WITHOUT_REACT) },
    to: { path: matchPackages(['@?react[^/]*', '@types/react', 'valtio']) },
  },
  {
    name: 'native-modules-only-in-device',
    from: { path: '^src/', pathNot: '^src/device/' },
    to: {
      path: matchPackages(['expo[^/]*', '@react-native-community', '@dr.pogodin']),
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'no-development-code-in-release',
    from: { path: '^(src/|index\\.ts$)' },
    to: { path: '^(dev|test|e2e|bench|scripts|config)/' },
  },
  {
    name: 'only-dependencies-in-release',
    from: { path: '^(src/|index\\.ts$)' },
    to: { dependencyTypes: ['core', 'npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
  },
  { name: 'no-unresolved', from: {}, to: { couldNotResolve: true } },
  {
    name: 'no-circular',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
