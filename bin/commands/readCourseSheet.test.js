import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCourseSheet } from './readCourseSheet.js';

const read = (text, options = {}) => readCourseSheet('sheet.csv', text, options);

function firstItemOf(text, options) {
  const [{ id, prompt, answer }] = read(text, options).items;
  return `${id}: ${prompt} → ${answer}`;
}

test('the header is the row that names the ids, whatever stands above or beside it', () => {
  for (const text of [
    'id,Country,Capital\npe,Peru,Lima',
    'Country,Capital,ID\nPeru,Lima,pe',
    'Course:,Capitals,\nTerm:,Autumn,\nid,Country,Capital\npe,Peru,Lima',
    'id,Lesson,Country,Capital\npe,4,Peru,Lima',
    'id,Topic,Answer,Question\npe,Andes,Lima,Peru',
  ]) {
    assert.equal(firstItemOf(text), 'pe: Peru → Lima', text);
  }
});

test('sides that the names leave open are asked for, and an option settles them', () => {
  for (const text of [
    'id,Topic,Country,Capital\npe,Andes,Peru,Lima',
    'id,Topic,Question,Correct\npe,Andes,Peru,Lima',
    'id,Spanish,English,Definition\npe,Perú,Peru,Lima',
  ]) {
    assert.throws(() => read(text), /add --prompt-column/, text);
    assert.equal(firstItemOf(text, { promptColumn: 2, answerColumn: 3 }), 'pe: Peru → Lima');
  }
  assert.throws(() => read('id,Italian\nowl,il gufo'), /add --prompt-column/);
});

test('the columns that are not read are named', () => {
  assert.equal(
    read('id,Italian,English,Wrong 1,Wrnog 2\nowl,il gufo,the owl,the duck,the swan').columns,
    'Prompts: Italian. Answers: English. Wrong answers: Wrong 1. Not read: Wrnog 2.',
  );
});

test('a language comes from a column’s name, and never from its script', () => {
  const [{ promptLang, answerLang }] = read('id,Prompt,English\nwater,水,water').items;
  assert.deepEqual([promptLang, answerLang], [undefined, 'en']);
});
