import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];
const WORKSPACES = [
  'notation',
  'calculator',
  'questions',
  'algebra',
  'stories',
  'reader',
  'api',
  'client',
  'server',
];
const PURE_MESSAGE = 'The maths packages have no I/O, clock or chance, and run on Hermes.';

/** Imports go one way: a folder may use only the workspaces named for it. */
function mayImport(folder, allowed, alsoBanned = []) {
  const banned = WORKSPACES.filter((name) => !allowed.includes(name)).map(
    (name) => `@algebra-photo-solver/${name}`,
  );
  const group = [...banned, '@algebra-photo-solver/api/fake', '**/packages/*/src/**', ...alsoBanned];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

const ENGINE = 'packages/algebra/src';
const ENGINE_USES = ['notation', 'calculator', 'questions'];
const TOPICS = readdirSync(new URL(`${ENGINE}/topics`, import.meta.url)).filter(
  (name) => !name.includes('.'),
);
/** What the toolkit is made of. */
const BASE_TOPICS = ['expressions', 'equations', 'inequalities', 'systems'];

/** Topics do not import each other. Any may hand a question on as a drill, and drills stand on the base topics. */
function topicImports(topic) {
  const isBase = BASE_TOPICS.includes(topic);
  const open = isBase ? [] : topic === 'drills' ? BASE_TOPICS : ['drills'];
  const closed = TOPICS.filter((other) => other !== topic && !open.includes(other));
  const banned = closed.flatMap((other) => [`../${other}`, `../../topics/${other}`]);
  return mayImport(`${ENGINE}/topics/${topic}`, ENGINE_USES, [
    ...IMPURE,
    ...banned,
    ...(isBase ? ['**/toolkit'] : []),
  ]);
}

const IMPURE = ['node:*', 'react', 'react-*', 'expo', 'expo-*', '@expo/*'];

export default defineConfig(
  globalIgnores(['dist', '.cache', '.data', 'test-results', 'client/{.expo,android,ios}']),
  { files: ['client/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['client/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // tsc checks imports, far faster.
  { files: ['client/**'], rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' } },
  mayImport('packages/notation/src', [], IMPURE),
  mayImport('packages/calculator/src', ['notation'], IMPURE),
  mayImport('packages/questions/src', ['notation'], IMPURE),
  mayImport(ENGINE, ENGINE_USES, IMPURE),
  mayImport(`${ENGINE}/{core,simplifying,factoring,solving}`, ENGINE_USES, [...IMPURE, '**/topics/**']),
  mayImport(`${ENGINE}/check`, ENGINE_USES, [...IMPURE, '**/topics/**', '**/simplifying/**', '**/toolkit']),
  TOPICS.map(topicImports),
  mayImport('packages/stories/src', ['notation', 'calculator', 'questions', 'algebra']),
  mayImport('packages/reader/src', ['notation']),
  mayImport('packages/api/src', []),
  mayImport('client', ['notation', 'calculator', 'questions', 'algebra', 'api']),
  mayImport('server/src', ['notation', 'calculator', 'questions', 'algebra', 'stories', 'reader', 'api']),
  {
    files: ['packages/{notation,calculator,questions,algebra}/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Date', 'Intl', 'performance', 'fetch'].map((name) => ({ name, message: PURE_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: PURE_MESSAGE },
        ...['toSorted', 'toReversed', 'toSpliced', 'findLast', 'findLastIndex'].map((property) => ({
          property,
          message: PURE_MESSAGE,
        })),
      ],
    },
  },
);
