import { strToU8, zipSync } from 'fflate';

const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_OWN_FORMAT = 164;

const escaped = (text) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/**
 * The entries of a workbook's zip. `sheets` has each sheet's rows by its name, or its XML. A cell
 * is a text, a number, null, or `{ value, format }` with a pattern or a built-in format's number.
 */
export function workbookEntries(sheets, { epoch1904 = false, hidden = [] } = {}) {
  const texts = [];
  const formats = [0];

  function cellXml(cell, address) {
    if (cell === null) return '';
    if (typeof cell === 'string') {
      return `<c r="${address}" t="s"><v>${texts.push(cell) - 1}</v></c>`;
    }
    const style = cell.format ? formats.push(cell.format) - 1 : 0;
    return `<c r="${address}" s="${style}"><v>${cell.value ?? cell}</v></c>`;
  }
  function rowXml(cells, at) {
    const addressOf = (column) => `${String.fromCharCode(65 + column)}${at + 1}`;
    const inside = cells.map((cell, column) => cellXml(cell, addressOf(column)));
    return `<row r="${at + 1}">${inside.join('')}</row>`;
  }
  const sheetXml = (rows) =>
    typeof rows === 'string' ? rows : `<sheetData>${rows.map(rowXml).join('')}</sheetData>`;
  const each = (list, toXml) => list.map(toXml).join('');
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${TYPES}/${type}" Target="${target}"/>`;
  const isOwn = (format) => typeof format === 'string';
  const idOf = (format, at) => (isOwn(format) ? FIRST_OWN_FORMAT + at : format);

  const names = Object.keys(sheets);
  const parts = Object.fromEntries(
    names.map((name, at) => [
      `xl/worksheets/sheet${at + 1}.xml`,
      `<worksheet>${sheetXml(sheets[name])}</worksheet>`,
    ]),
  );
  parts['xl/workbook.xml'] = `<workbook><workbookPr date1904="${Number(epoch1904)}"/><sheets>
    ${each(names, (name, at) => {
      const state = hidden.includes(name) ? 'hidden' : 'visible';
      return `<sheet name="${escaped(name)}" state="${state}" r:id="sheet${at}"/>`;
    })}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>
    ${each(names, (_, at) => link(`sheet${at}`, 'worksheet', `worksheets/sheet${at + 1}.xml`))}
    ${link('texts', 'sharedStrings', 'sharedStrings.xml')}
    ${link('styles', 'styles', '/xl/styles.xml')}</Relationships>`;
  parts['xl/sharedStrings.xml'] =
    `<sst>${each(texts, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`;
  parts['xl/styles.xml'] = `<styleSheet><numFmts>${each(formats, (format, at) =>
    isOwn(format) ? `<numFmt numFmtId="${idOf(format, at)}" formatCode="${escaped(format)}"/>` : '',
  )}</numFmts><cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
    <cellXfs>${each(formats, (format, at) => `<xf numFmtId="${idOf(format, at)}"/>`)}</cellXfs>
    </styleSheet>`;
  return Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]));
}

export const buildWorkbook = (sheets, options) => zipSync(workbookEntries(sheets, options));
