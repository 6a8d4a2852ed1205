import { spawnSync } from 'node:child_process';

function lintSource(filePath, source) {
  const { stdout } = spawnSync(`npx eslint --format json --stdin --stdin-filename ${filePath}`, {
    input: source,
    encoding: 'utf8',
    shell: true,
  });
  return JSON.parse(stdout)[0].messages.filter(({ ruleId }) => ruleId.includes('no-restricted'));
}

test('ESLint reports each banned construct in domain code', () => {
  const lines = [
    "import '@/services/store/Store';",
    "import '../../dev/demo/random';",
    "import 'react-native';",
    "fetch('/');",
    '[2, 1].toSorted();',
    'new Set().values().map(String);',
    "new Intl.PluralRules('sv');",
    'Date.now();',
  ];
  const reportedLines = lintSource('src/domain/example.ts', lines.join('\n')).map(
    ({ line }) => lines[line - 1],
  );
  expect(reportedLines).toEqual(lines);
});
