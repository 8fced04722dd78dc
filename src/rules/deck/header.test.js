import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeColumnName, findTableStart } from './header.js';

const startsWithHeader = (cells) => findTableStart([{ cells }, { cells: ['cane', 'dog'] }]).header;

test('languages are known by their names in each other, by code, and beside a role', () => {
  for (const cells of [
    ['Italiano', 'Inglese'],
    ['IT', 'EN'],
    ['Italian word', 'English meaning'],
  ]) {
    assert.ok(startsWithHeader(cells), `${cells}`);
    assert.deepEqual(
      cells.map((cell) => describeColumnName(cell).language),
      ['it', 'en'],
    );
  }
});

test('items that name a language stay items', () => {
  for (const cells of [
    ['tedesco', 'German'],
    ['es', 'it'],
    ['parola inglese', 'English word'],
    ['French toast', 'German bread'],
  ]) {
    assert.ok(!startsWithHeader(cells), `${cells}`);
  }
});
