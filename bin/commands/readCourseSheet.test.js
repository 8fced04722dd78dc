import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCourseSheet } from './readCourseSheet.js';

const read = (text, options = {}) => readCourseSheet('sheet.csv', { kind: 'text', text }, options);

async function firstItemOf(text, options) {
  const [{ id, prompt, answer }] = (await read(text, options)).items;
  return `${id}: ${prompt} → ${answer}`;
}

test('the header is the row that names the ids, whatever stands above or beside it', async () => {
  for (const text of [
    'id,Country,Capital\npe,Peru,Lima',
    'Country,Capital,ID\nPeru,Lima,pe',
    'Course:,Capitals,\nTerm:,Autumn,\nid,Country,Capital\npe,Peru,Lima',
    'id,Lesson,Country,Capital\npe,4,Peru,Lima',
    'id,Topic,Answer,Question\npe,Andes,Lima,Peru',
  ]) {
    assert.equal(await firstItemOf(text), 'pe: Peru → Lima', text);
  }
});

test('sides that the names leave open are asked for, and an option settles them', async () => {
  for (const text of [
    'id,Range,Country,Capital\npe,Andes,Peru,Lima',
    'id,Range,Question,Seat\npe,Andes,Peru,Lima',
    'id,Spanish,English,Definition\npe,Perú,Peru,Lima',
  ]) {
    await assert.rejects(read(text), /add --prompt-column/, text);
    assert.equal(await firstItemOf(text, { promptColumn: 2, answerColumn: 3 }), 'pe: Peru → Lima');
  }
  await assert.rejects(read('id,Italian\nowl,il gufo'), /add --prompt-column/);
});

test('the columns that are not read are named', async () => {
  assert.equal(
    (await read('id,Italian,English,Wrong 1,Wrnog 2\nowl,il gufo,the owl,the duck,the swan'))
      .columns,
    'Prompts: Italian. Answers: English. Wrong answers: Wrong 1. Not read: Wrnog 2.',
  );
});

test('a language comes from a column’s name, and never from its script', async () => {
  const [{ promptLang, answerLang }] = (await read('id,Prompt,English\nwater,水,water')).items;
  assert.deepEqual([promptLang, answerLang], [undefined, 'en']);
});
