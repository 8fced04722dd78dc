import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeLanguage, languageNamed, LANGUAGES, searchLanguages } from './languages.js';
import { languageTag } from '../validation.js';

const tagsOf = (languages) => languages.map((language) => language.tag);

test('lists at least 40 languages that can be saved, the five main ones first', () => {
  const tags = tagsOf(LANGUAGES);
  assert.deepEqual(tags.slice(0, 5), ['en', 'it', 'es', 'fr', 'de']);
  assert.ok(new Set(tags.map((tag) => tag.split('-')[0])).size >= 40);
  assert.equal(new Set(tags).size, tags.length);
  tags.forEach((tag) => languageTag.parse(tag));
});

test('searches English and native names, without regard to case or accents', () => {
  assert.deepEqual(searchLanguages(''), LANGUAGES);
  assert.deepEqual(tagsOf(searchLanguages(' FRANCAIS')), ['fr', 'fr-CA', 'fr-FR']);
  assert.deepEqual(tagsOf(searchLanguages('日本')), ['ja']);
  assert.deepEqual(tagsOf(searchLanguages('brazil')), ['pt-BR']);
  assert.equal(searchLanguages('ge')[0].tag, 'de');
  assert.deepEqual(searchLanguages('klingon'), []);
});

test('describes any tag', () => {
  const names = ['it', 'de-AT', 'tlh'].map((tag) => describeLanguage(tag).name);
  assert.deepEqual(names, ['Italian', 'German (AT)', 'tlh']);
});

test('knows a language by its name, and not by a tag or a part of one', () => {
  const headers = [' italiano ', 'Espanol', 'Chinese', 'ID', 'No', 'Ital', ''];
  assert.deepEqual(headers.map(languageNamed), ['it', 'es', 'zh-CN', null, null, null, null]);
});
