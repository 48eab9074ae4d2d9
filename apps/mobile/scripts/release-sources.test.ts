import { describe, expect, it } from 'vitest';
import { findDevelopmentSources } from './release-sources';

describe('findDevelopmentSources', () => {
  it.each(['dev/stand-ins/billing.ts', 'test/support/device.ts', 'src/native/clock.jest.ts'])(
    'reports %s',
    (relativePath) => {
      expect(findDevelopmentSources('/app', [`/app/${relativePath}`])).toEqual([relativePath]);
    },
  );

  it('accepts a checkout inside a directory named dev', () => {
    expect(findDevelopmentSources('/home/dev/app', ['/home/dev/app/src/App.tsx'])).toEqual([]);
  });

  it("accepts a library's own dev directory", () => {
    expect(findDevelopmentSources('/app', ['/node_modules/library/dev/index.js'])).toEqual([]);
  });
});
