/** Features by layer, lowest first. A feature imports only from lower layers. */
const FEATURE_LAYERS = [
  ['settings', 'account'],
  ['strikes', 'voices', 'subscription', 'reminders'],
  ['playback', 'history'],
  ['combinations', 'achievements'],
  ['workouts'],
  ['finishes', 'generator', 'camp'],
  ['session'],
  ['train', 'profile', 'onboarding'],
];

const PRODUCTION_PATTERNS = [
  {
    regex: '^(@|(\\.\\.?/)+)(dev|tests)/',
    message: 'Production code cannot import dev/ or tests/.',
  },
  {
    regex: '^(lodash|lucide-react-native|date-fns|zod|@hookform/resolvers/zod)$',
    allowTypeImports: true,
    message:
      'This import enlarges the bundle. Use a subpath (zod/v3 with the standard-schema resolver).',
  },
];
const FEATURE_INTERNALS_PATTERN = {
  regex: '^@features/[^/]+/(?!domain$)',
  message: 'Import a feature through its index.ts or domain/index.ts.',
};
const DOMAIN_PATTERN = {
  regex: '^(react|expo|@react|@tanstack|@shared/(components|hooks)|@features/[^/]+$)',
  message: 'domain/ must load in Node: import no React Native code, and only domain/ of a feature.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...PRODUCTION_PATTERNS, ...patterns] }],
    },
  };
}

function createFeatureConfigs(feature, layerIndex) {
  const patterns = [
    FEATURE_INTERNALS_PATTERN,
    { regex: '^\\.\\./\\.\\./', message: 'Use a path alias to import from outside the feature.' },
    {
      regex: `^@features/(${FEATURE_LAYERS.slice(layerIndex).flat().join('|')})(/|$)`,
      message: `${feature} is in layer ${layerIndex} and imports only from lower layers.`,
    },
  ];
  return [
    restrictImports([`src/features/${feature}/**/*.{ts,tsx}`], patterns),
    restrictImports([`src/features/${feature}/domain/*.ts`], [...patterns, DOMAIN_PATTERN]),
  ];
}

exports.importBoundaryConfigs = [
  restrictImports(['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], [FEATURE_INTERNALS_PATTERN]),
  restrictImports(
    ['src/core/**/*.{ts,tsx}'],
    [{ regex: '^@(shared|features)/', message: 'core cannot import shared or features.' }],
  ),
  restrictImports(
    ['src/shared/**/*.{ts,tsx}'],
    [{ regex: '^@features/', message: 'shared cannot import features.' }],
  ),
  ...FEATURE_LAYERS.flatMap((features, layerIndex) =>
    features.flatMap((feature) => createFeatureConfigs(feature, layerIndex)),
  ),
];
