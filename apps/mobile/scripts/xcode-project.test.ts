import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { findTargetProblems } from './xcode-project';

const APP_DIRECTORY = path.resolve(__dirname, '..');

describe('findTargetProblems', () => {
  let copyDirectory;

  function findProblemsInCopy() {
    const projectPath = path.join(copyDirectory, 'ios/Twonook.xcodeproj/project.pbxproj');
    return findTargetProblems(projectPath, [path.join(copyDirectory, 'ios/Twonook')]);
  }

  beforeEach(() => {
    copyDirectory = mkdtempSync(path.join(tmpdir(), 'xcode-project-'));
    for (const directory of ['assets', 'ios/Twonook', 'ios/Twonook.xcodeproj']) {
      cpSync(path.join(APP_DIRECTORY, directory), path.join(copyDirectory, directory), {
        recursive: true,
      });
    }
  });

  afterEach(() => rmSync(copyDirectory, { recursive: true }));

  it('reports a Swift file that is not in the target', () => {
    writeFileSync(path.join(copyDirectory, 'ios/Twonook/Added.swift'), '');

    expect(findProblemsInCopy()).toEqual([expect.stringMatching(/Added.swift is not a member/)]);
  });

  it('reports a deleted translation that is still in the target', () => {
    rmSync(path.join(copyDirectory, 'ios/Twonook/de.lproj/InfoPlist.strings'));

    expect(findProblemsInCopy()).toEqual([expect.stringMatching(/de.lproj.* does not exist/)]);
  });
});

describe('the release settings build phase', () => {
  function runBuildPhase(settings) {
    return spawnSync(path.join(APP_DIRECTORY, 'ios/scripts/check-release-settings.sh'), {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: 'Release',
        TWONOOK_TERMS_URL: 'https://example.com/terms',
        TWONOOK_PRIVACY_URL: 'https://example.com/privacy',
        ...settings,
      },
    });
  }

  it('accepts HTTPS URLs', () => {
    expect(runBuildPhase({ TWONOOK_API_URL: 'https://api.example.com' }).status).toBe(0);
  });

  it.each([undefined, 'http://api.example.com', 'https:'])(
    'refuses the server address %s',
    (url) => {
      expect(runBuildPhase({ TWONOOK_API_URL: url })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('TWONOOK_API_URL'),
      });
    },
  );

  it('needs no server address in a debug build', () => {
    expect(runBuildPhase({ CONFIGURATION: 'Debug' }).status).toBe(0);
  });
});
