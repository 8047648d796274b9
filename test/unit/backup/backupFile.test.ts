import * as fc from 'fast-check';

import { formatBackup, parseBackup } from '@/domain/backup/backupFile';
import fixture from '@/test/fixtures/backup-v1.json';

import { createDamagedTextArbitrary } from './arbitraries';

const { format, version, createdAt, ...data } = fixture;
const TEXT = JSON.stringify(fixture);

function parseChangedFixture(changes) {
  return parseBackup(JSON.stringify({ ...fixture, ...changes }));
}

test('opens the frozen version 1 backup without losing a field', () => {
  expect(parseBackup(TEXT).backup).toEqual({ createdAt, ...data });
});

test('writes the version 1 format', () => {
  expect(JSON.parse(formatBackup(data, createdAt))).toEqual({
    format,
    version,
    createdAt,
    ...data,
  });
});

test('recognises a backup that is cut off at any character', () => {
  const codes = new Set();
  for (let length = 1; length < TEXT.length; length += 1) {
    codes.add(parseBackup(TEXT.slice(0, length)).error.code);
  }
  expect([...codes]).toEqual(['truncated']);
});

test('rejects an empty file', () => {
  expect(parseBackup('\n').error).toEqual({ code: 'empty' });
});

test.each(['Date,Weight', 'null', '[]', '{"version":1}', '{"format":"other","version":9}'])(
  'rejects %s as a foreign file',
  (text) => {
    expect(parseBackup(text).error).toEqual({ code: 'foreign' });
  },
);

test('rejects a newer version before checking its records', () => {
  expect(parseChangedFixture({ version: 2, entries: {} }).error).toEqual({ code: 'newerVersion' });
});

test.each([{ version: undefined }, { version: 0 }, { createdAt: 'yesterday' }])(
  'rejects a backup with %p as damaged',
  (changes) => {
    expect(parseChangedFixture(changes).error).toEqual({ code: 'damaged' });
  },
);

test('names an invalid record', () => {
  const entries = [data.entries[0], { ...data.entries[1], weightKg: 4000 }];
  expect(parseChangedFixture({ entries }).error).toEqual({
    code: 'invalidRecord',
    section: 'entries',
    recordNumber: 2,
  });
});

test('names a missing section', () => {
  expect(parseChangedFixture({ recipes: undefined }).error).toEqual({
    code: 'invalidRecord',
    section: 'recipes',
    recordNumber: null,
  });
});

test('a damaged file gives an error, or data that can be backed up and restored', () => {
  fc.assert(
    fc.property(createDamagedTextArbitrary(TEXT), (text) => {
      const { backup, error } = parseBackup(text);
      if (error)
        expect(error.code).toMatch(/^(foreign|truncated|newerVersion|damaged|invalidRecord)$/);
      else expect(parseBackup(formatBackup(backup, backup.createdAt)).error).toBeNull();
    }),
  );
});
