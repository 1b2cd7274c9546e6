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

/** Matches a relative import that leaves the feature from `depth` directories below its root. */
function createOutsideFeaturePattern(depth) {
  return {
    regex: `^(\\.\\./){${depth + 1}}`,
    message: 'Use a path alias to import from outside the feature.',
  };
}

function createFeatureConfigs(feature, layerIndex) {
  const layerPattern = {
    regex: `^@features/(${FEATURE_LAYERS.slice(layerIndex).flat().join('|')})(/|$)`,
    message: `${feature} is in layer ${layerIndex} and imports only from lower layers.`,
  };
  const listPatterns = (depth) => [
    FEATURE_INTERNALS_PATTERN,
    layerPattern,
    createOutsideFeaturePattern(depth),
  ];
  const root = `src/features/${feature}`;
  return [
    restrictImports([`${root}/*.{ts,tsx}`], listPatterns(0)),
    restrictImports([`${root}/*/*.{ts,tsx}`], listPatterns(1)),
    restrictImports([`${root}/*/*/**/*.{ts,tsx}`], listPatterns(2)),
    restrictImports([`${root}/domain/*.ts`], [...listPatterns(1), DOMAIN_PATTERN]),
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
