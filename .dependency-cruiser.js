const ROOT = '^(app|core|server)/src';
const SPEC = '\\.spec\\.ts$';

/** A layer may import those after it. Entry files, beside the folders, come before all. */
const LAYERS = ['services', 'guards', 'lib', 'utils', 'types'];

const importOrder = LAYERS.map((layer, index) => ({
  name: `${layer}-imports-upwards`,
  comment: `Imports run one way: entry files → ${LAYERS.join(' → ')}.`,
  severity: 'error',
  from: { path: `${ROOT}/${layer}/`, pathNot: SPEC },
  to: { path: ['^$1/src/[^/]+$', ...LAYERS.slice(0, index).map((above) => `${ROOT}/${above}/`)] },
}));

export default {
  forbidden: [
    ...importOrder,
    { name: 'cycle', severity: 'error', from: {}, to: { circular: true } },
    { name: 'unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
    {
      name: 'foreign-root',
      comment: 'The app and the server import core, never each other, and core imports neither.',
      severity: 'error',
      from: { path: '^(app|core|server)/', pathNot: SPEC },
      to: { path: '^(app|server|test|bench|scripts)/', pathNot: '^$1/' },
    },
    {
      name: 'node-outside-server',
      comment: 'Core does no I/O, and the app runs in a browser.',
      severity: 'error',
      from: { path: '^(app|core)/src/', pathNot: SPEC },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'io-in-core',
      comment: 'Core does no I/O, so it uses only libraries that calculate.',
      severity: 'error',
      from: { path: '^core/src/', pathNot: SPEC },
      to: {
        path: 'node_modules/',
        pathNot: 'node_modules/(@types/)?(@messageformat/runtime|zod|luxon|papaparse|entities|htmlparser2)/',
      },
    },
    {
      name: 'server-needs-dev-dependency',
      comment: 'An installed server has no development dependencies.',
      severity: 'error',
      from: { path: '^server/', pathNot: SPEC },
      to: { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'], pathNot: '/@types/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    preserveSymlinks: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
