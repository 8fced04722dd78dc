import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBytes } from '../archive/testing/openBytes.js';
import { buildWorkbook } from './testing/buildWorkbook.js';

async function cellsOf(rows, { locale = 'en-US', ...options } = {}) {
  const { sheets } = await openBytes(buildWorkbook({ Words: rows }, options), { locale });
  return sheets[0].rows.map(({ cells }) => cells);
}

const inRow = (cells) => `<sheetData><row>${cells}</row></sheetData>`;

test('numbers, dates and percentages read as the sheet shows them', async () => {
  const cases = [
    [1492, undefined, '1492'],
    [0.1 + 0.2, undefined, '0.3'],
    [4006381333931, undefined, '4006381333931'],
    [0.25, 9, '25%'],
    [0.125, '0.0%', '12.5%'],
    [3.14159, 2, '3.14'],
    [501, '00000', '00501'],
    [1234.5, '_("$"* #,##0.00_)', '$1,234.50'],
    [0.75, 12, '3/4'],
    [45366, 14, '3/15/2024'],
    [45366, 'yyyy\\-mm\\-dd', '2024-03-15'],
    [45366, '[$-407]d. mmmm yyyy', '15. März 2024'],
    [0.375, 20, '9:00'],
    [7, '"unclosed', '7'],
  ];
  const [cells] = await cellsOf([cases.map(([value, format]) => ({ value, format }))]);
  assert.deepEqual(
    cells,
    cases.map(([, , shown]) => shown),
  );
});

test('a plain date and a decimal follow the device’s language', async () => {
  const row = [{ value: 45366, format: 14 }, 2.5];
  assert.deepEqual(await cellsOf([row], { locale: 'de-AT' }), [['15.03.2024', '2,5']]);
  assert.deepEqual(await cellsOf([row], { locale: 'en-IN' }), [['15/03/2024', '2.5']]);
  assert.deepEqual(await cellsOf([row], { epoch1904: true }), [['3/16/2028', '2.5']]);
});

test('a formula gives its result, and one without a result is refused', async () => {
  const results = `<c><f>6*7</f><v>42</v></c><c t="str"><f>""</f><v></v></c>
    <c t="str"><f>UPPER("a")</f><v>A</v></c><c t="b"><f>1=1</f><v>1</v></c>
    <c t="e"><f>1/0</f><v>#DIV/0!</v></c>`;
  assert.deepEqual(await cellsOf(inRow(results)), [['42', '', 'A', 'TRUE', '#DIV/0!']]);
  await assert.rejects(cellsOf(inRow('<c><f>6*7</f><v/></c>')), {
    code: 'workbookUncalculated',
    details: { sheet: 'Words', line: 1 },
  });
});

test('text in runs keeps what is raised or lowered, and loses its phonetic guide', async () => {
  const run = (text, shift) =>
    `<x:r><x:rPr><x:vertAlign val="${shift}"/></x:rPr><x:t>${text}</x:t></x:r>`;
  const cells = [
    run('10', 'baseline') + run('3', 'superscript'),
    `<r><t>H</t></r>${run('2', 'subscript')}<r><t>O</t></r>`,
    '<t>猫</t><rPh><t>ネコ</t></rPh>',
    '<t>a &amp; b_x000A_c _x005F_x0041_</t>',
  ].map((inside) => `<x:c t="inlineStr"><x:is>${inside}</x:is></x:c>`);
  assert.deepEqual(await cellsOf(inRow(cells.join(''))), [
    ['10³', 'H₂O', '猫', 'a & b\nc _x0041_'],
  ]);
});

test('a cell merged down the sheet stands in each of its rows', async () => {
  const xml = `<sheetData><row r="1"><c r="A1"><v>1</v></c><c r="B1"><v>10</v></c></row>
    <row r="2"><c r="B2"><v>20</v></c></row><row r="3"><c r="B3"><v>30</v></c></row></sheetData>
    <mergeCells><mergeCell ref="A1:A2"/></mergeCells>`;
  assert.deepEqual(await cellsOf(xml), [
    ['1', '10'],
    ['1', '20'],
    ['', '30'],
  ]);
});

test('sheets with rows are listed, hidden ones and covers last, and rows keep their numbers', async () => {
  const book = {
    Cover: [['Read me']],
    Old: [['a', 'b']],
    Empty: [[' ']],
    Words: [[], [null, 'cane', 'dog']],
  };
  assert.deepEqual(await openBytes(buildWorkbook(book, { hidden: ['Old'] })), {
    kind: 'workbook',
    sheets: [
      { name: 'Words', rows: [{ line: 2, cells: ['', 'cane', 'dog'] }] },
      { name: 'Old', rows: [{ line: 1, cells: ['a', 'b'] }] },
      { name: 'Cover', rows: [{ line: 1, cells: ['Read me'] }] },
    ],
  });
});
