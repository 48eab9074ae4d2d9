// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { APP_DIRECTORY, runReactNative } from './react-native-cli';
import { findTargetProblems } from './xcode-project';

const CODEGEN_DIRECTORY = path.join(APP_DIRECTORY, 'build/codegen');

const GENERATED_SPEC_PATHS = [
  'build/generated/ios/ReactCodegen/TwonookSpec/TwonookSpec.h',
  'android/app/build/generated/source/codegen/jni/TwonookSpec.h',
];

const cliConfigSchema = z.object({
  project: z.object({
    ios: z.object({ xcodeProject: z.object({ name: z.string().startsWith('Twonook.') }) }),
    android: z.object({ applicationId: z.literal('app.twonook') }),
  }),
});

function findCliConfigProblems(): string[] {
  const result = cliConfigSchema.safeParse(JSON.parse(runReactNative(['config'])));
  return result.success ? [] : [`react-native config:\n${z.prettifyError(result.error)}`];
}

function findCodegenProblems(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNative(['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);
  return GENERATED_SPEC_PATHS.filter(
    (specPath) => !existsSync(path.join(CODEGEN_DIRECTORY, specPath)),
  ).map((specPath) => `react-native codegen did not write ${specPath}`);
}

const problems = [
  ...findCliConfigProblems(),
  ...findCodegenProblems(),
  ...findTargetProblems(path.join(APP_DIRECTORY, 'ios/Twonook.xcodeproj/project.pbxproj'), [
    path.join(APP_DIRECTORY, 'ios/Twonook'),
    path.join(APP_DIRECTORY, 'assets'),
  ]),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The CLI configuration, codegen and the Xcode target are consistent.');
}
