import { requireUnpackedSize } from '../archive/archiveFaults.js';
import { isFullRow } from '../deck/rows.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import { createCellFormatter } from './cellFormats.js';
import { createSheetReader, createTextReader } from './sheetCells.js';

const BOOK = 'xl/workbook.xml';
const LINKS = 'xl/_rels/workbook.xml.rels';

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/** Gives `parse(part, { open, text, close })`, which streams one XML file of the workbook. */
function createPartParser(zip, Parser, onStep) {
  const total = [...zip.sizes.values()].reduce((sum, size) => sum + size);
  requireUnpackedSize(total);
  let done = 0;
  return async (part, { open, text, close }) => {
    const handler = {
      onopentag: (name, attributes) => open(withoutPrefix(name), attributes),
      ontext: text,
      onclosetag: (name) => close?.(withoutPrefix(name)),
    };
    const parser = new Parser(handler, { xmlMode: true });
    const decoder = new TextDecoder();
    await zip.stream(part, (chunk) => {
      parser.write(decoder.decode(chunk, { stream: true }));
      return onStep((done += chunk.length) / total);
    });
    parser.end();
  };
}

/** The workbook's parts, as `{ id, type, part }`. */
async function readLinks(parse) {
  const links = [];
  await parse(LINKS, {
    open(name, { Id: id, Type = '', Target = '' }) {
      const part = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      links.push({ id, type: Type.split('/').pop(), part });
    },
  });
  return links;
}

async function readBook(parse, links) {
  const parts = new Map(links.map((link) => [link.id, link]));
  // By part, so that none is read twice.
  const sheets = new Map();
  let epoch1904 = false;
  await parse(BOOK, {
    open(name, attributes) {
      if (name === 'workbookPr') epoch1904 ||= /^(1|true)$/.test(attributes.date1904);
      if (name !== 'sheet') return;
      const link = parts.get(attributes[Object.keys(attributes).find((key) => /:id$/.test(key))]);
      if (!link?.id) throw new Refusal('fileDamaged');
      if (link.type !== 'worksheet') return;
      const isHidden = /hidden/i.test(attributes.state);
      sheets.set(link.part, { name: attributes.name ?? '', part: link.part, isHidden });
    },
  });
  return { epoch1904, sheets: [...sheets.values()].sort((a, b) => a.isHidden - b.isHidden) };
}

async function readStyles(parse, part) {
  const styles = { formatIds: [], patterns: new Map() };
  if (!part) return styles;
  let list;
  await parse(part, {
    open(name, { numFmtId = 0, formatCode }) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) list = name;
      if (list === 'cellXfs' && name === 'xf') styles.formatIds.push(Number(numFmtId));
      if (list === 'numFmts' && name === 'numFmt')
        styles.patterns.set(Number(numFmtId), formatCode);
    },
  });
  return styles;
}

async function readSharedTexts(parse, part, textReader) {
  const texts = [];
  if (!part) return texts;
  const close = (name) => (name === 'si' ? texts.push(textReader.take()) : textReader.close(name));
  await parse(part, { ...textReader, close });
  return texts;
}

/** The sheets of an .xlsx file that have any text, hidden ones last, with cells as they show. */
export async function openWorkbook(zip, { locale, onStep }) {
  const { Parser, ...shifts } = await import('../deck/readHtml.js');
  const parse = createPartParser(zip, Parser, onStep);
  const links = await readLinks(parse);
  const partOf = (wanted) => links.find(({ type }) => type === wanted)?.part;
  const { sheets: listed, epoch1904 } = await readBook(parse, links);
  const styles = await readStyles(parse, partOf('styles'));
  // Some programs name this part even when they write none.
  const textPart = zip.sizes.has(partOf('sharedStrings')) && partOf('sharedStrings');
  const texts = await readSharedTexts(parse, textPart, createTextReader(shifts));

  const format = createCellFormatter(styles, { epoch1904, locale });
  function show(cell) {
    const text = cell.type === 's' && cell.value ? texts[Number(cell.value)] : format(cell);
    if (text === undefined) throw new Refusal('fileDamaged');
    return text;
  }
  // A long text that many cells share would otherwise outgrow any text file.
  let characters = 0;
  const spend = (count) => requireUnpackedSize((characters += count), LIMITS.importBytes);

  const sheets = [];
  for (const { name, part } of listed) {
    const textReader = createTextReader(shifts);
    const reader = createSheetReader({ sheetName: name, textReader, show, spend });
    await parse(part, reader);
    sheets.push({ name, rows: reader.rows() });
  }
  // A cover sheet has no pairs, and must not be the one that is read first.
  const hasPairs = ({ rows }) => rows.some(isFullRow);
  sheets.sort((a, b) => hasPairs(b) - hasPairs(a));
  return { kind: 'workbook', sheets: sheets.filter(({ rows }) => rows.length > 0) };
}
