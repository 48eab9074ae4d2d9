import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXVariantGroup, XcodeProject } from '@bacons/xcode';

/** Xcode compiles or copies these files only when they are members of the target. */
const MEMBER_FILE_PATTERN = /\.(m|mm|swift|storyboard|strings|xcassets|xcprivacy|ttf|mp3)$/;

function getReferencePaths(reference: unknown): string[] {
  if (PBXFileReference.is(reference)) return [reference.getRealPath()];
  if (!PBXVariantGroup.is(reference)) return [];
  // A variant group holds one localized file per language, relative to the app's directory.
  const appDirectory = path.join(reference.getXcodeProject().getProjectRoot(), 'Twonook');
  return reference.props.children.map((child) => path.join(appDirectory, child.props.path ?? ''));
}

function listMemberPaths(projectPath: string): string[] {
  const target = XcodeProject.open(projectPath).rootObject.getMainAppTarget('ios');
  if (!target) throw new Error(`${projectPath} has no app target`);
  return target.props.buildPhases
    .flatMap((buildPhase) => buildPhase.props.files)
    .flatMap((buildFile) => getReferencePaths(buildFile.props.fileRef))
    .filter((filePath) => MEMBER_FILE_PATTERN.test(filePath));
}

function listMemberCandidates(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => MEMBER_FILE_PATTERN.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Compares the app target's members with the files in `sourceDirectories`. */
export function findTargetProblems(projectPath: string, sourceDirectories: string[]): string[] {
  const memberPaths = listMemberPaths(projectPath);
  return [
    ...sourceDirectories
      .flatMap(listMemberCandidates)
      .filter((filePath) => !memberPaths.includes(filePath))
      .map((filePath) => `${filePath} is not a member of the Xcode target`),
    ...memberPaths
      .filter((filePath) => !existsSync(filePath))
      .map((filePath) => `${filePath} is a member of the Xcode target but does not exist`),
  ];
}
