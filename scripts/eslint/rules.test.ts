import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: tseslint.configs.disableTypeChecked });

async function findViolatedRules(sourcePath, source) {
  const [result] = await eslint.lintText(source, { filePath: `apps/mobile/src/${sourcePath}` });
  return result.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['screens/Example.tsx', "import '../../dev/test-logins';", 'import-x/no-restricted-paths'],
  ['screens/Example.tsx', "import '../native/clock';", 'import-x/no-restricted-paths'],
  ['messaging/example.ts', "import '../components';", 'import-x/no-restricted-paths'],
  ['api/example.ts', "import '../messaging/conversation';", 'import-x/no-restricted-paths'],
  ['messaging/example.ts', "export { View } from 'react-native';", 'no-restricted-imports'],
  ['screens/Example.tsx', "import 'react-native-keychain';", 'no-restricted-imports'],
  ['screens/Example.tsx', "export { Alert } from 'react-native';", 'no-restricted-imports'],
  ['utils/example.ts', "Buffer.from('');", 'no-restricted-globals'],
  ['utils/example.ts', 'new Intl.Segmenter();', 'no-restricted-properties'],
  ['screens/Example.tsx', 'export const view = <Text>Hello</Text>;', 'i18next/no-literal-string'],
  ['screens/Example.tsx', 'export const view = <Button label="Send" />;', 'no-restricted-syntax'],
  ['screens/Example.tsx', "showToast('Saved');", 'no-restricted-syntax'],
])('%s may not contain %s', async (sourcePath, source, expectedRule) => {
  expect(await findViolatedRules(sourcePath, source)).toEqual([expectedRule]);
});

test('a phone adapter may import a device library', async () => {
  expect(await findViolatedRules('native/example.ts', "import 'react-native-keychain';")).toEqual(
    [],
  );
});
