import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports run one way: each folder names the others that it may import. */
const MAY_IMPORT = {
  core: ['assets'],
  constants: ['core'],
  utils: ['core'],
  styles: ['constants', 'assets'],
  i18n: ['core'],
  services: ['core', 'constants', 'utils'],
  store: ['services', 'core', 'utils'],
  hooks: ['store', 'services', 'core', 'i18n', 'styles', 'constants', 'utils'],
  components: [
    'hooks',
    'services',
    'core',
    'i18n',
    'styles',
    'constants',
    'utils',
  ],
  src: [
    'navigation',
    'components',
    'hooks',
    'store',
    'services',
    'core',
    'i18n',
    'styles',
    'constants',
    'utils',
    'assets',
  ],
  navigation: [
    'src',
    'components',
    'hooks',
    'store',
    'core',
    'styles',
    'constants',
  ],
  functions: ['core'],
};
const ROOT_FOLDERS = [
  ...Object.keys(MAY_IMPORT),
  'assets',
  'dev',
  'test',
  'tools',
];

const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by its path: the root adds 1.5 MB of bytecode.',
};

function restrictImports(files, forbidden) {
  const patterns = [
    {
      regex: `^(${forbidden.join('|')})/`,
      message: 'Imports run one way; see docs/architecture.md.',
    },
    {
      regex: '^\\.\\./',
      message: 'Import from the root, as in core/pinyin/syllable.',
    },
  ];
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [LUCIDE_ROOT], patterns },
      ],
    },
  };
}

/** A feature reaches its own files by `./`, so `src/` always means another feature. */
const layers = Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
  restrictImports(
    [`${folder}/**`],
    ROOT_FOLDERS.filter(
      other =>
        !allowed.includes(other) && (other !== folder || folder === 'src'),
    ),
  ),
);

export default typescript.config(
  { ignores: ['**/lib/', 'build/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  { ...reactHooks.configs.flat.recommended, ignores: ['test/**'] },
  ...layers,
  restrictImports(
    ['App.tsx', 'index.js'],
    ['dev', 'test', 'tools', 'functions'],
  ),
  {
    files: ['test/**', '**/*.{js,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
