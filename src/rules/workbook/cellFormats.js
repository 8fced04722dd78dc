import { dateToSerial, format, getFormatFromId, listLocales } from 'numfmt';

const DAYS_FROM_1900_TO_1904 = 1462;
const SECONDS_A_DAY = 86_400;

/** numfmt reads any English that it does not list as American, the one with the month first. */
function nearestLocale(tag) {
  const [language, region] = [tag.split('-')[0], tag.match(/-[A-Z]{2}\b/)?.[0] ?? ''];
  if (listLocales().includes(language + region)) return language + region;
  return language === 'en' ? 'en-GB' : language;
}

/** Strict workbooks hold `2024-03-15`, `12:30:00` or both, where others count days. */
function serialOf(text, epoch1904) {
  const day = text
    .match(/^(\d+)-(\d+)-(\d+)/)
    ?.slice(1)
    .map(Number);
  const [, hours = 0, minutes = 0, seconds = 0] = text.match(/(\d+):(\d+):?([\d.]+)?/) ?? [];
  const days = day ? dateToSerial(day) - (epoch1904 ? DAYS_FROM_1900_TO_1904 : 0) : 0;
  return days + (hours * 3600 + minutes * 60 + Number(seconds)) / SECONDS_A_DAY;
}

/**
 * Gives `show(cell)`: the cell's `value` as a spreadsheet program set to `locale` shows it.
 * `formatIds` has each style's format, and `patterns` those that the workbook spells out.
 */
export function createCellFormatter({ formatIds, patterns }, { epoch1904, locale: tag }) {
  const locale = nearestLocale(tag);
  const stylePatterns = formatIds.map((id) => {
    const pattern = patterns.get(id) ?? getFormatFromId(id, locale);
    return /^(general|@|)$/i.test(pattern) ? null : pattern;
  });

  function showNumber(number, pattern) {
    // General would turn a bar code or a phone number into 4.00638E+12.
    const plain = Number.isSafeInteger(number)
      ? `${number}`
      : format('General', number, { locale });
    if (!pattern) return plain;
    const text = format(pattern, number, { locale, epoch1904, throws: false, invalid: plain });
    // Spaces in a number only line it up with those above and below.
    return text.replace(/ +/g, ' ').trim();
  }

  return ({ type, style, value }) => {
    if (type === 'b' && value) return format('General', /^(1|true)$/i.test(value), { locale });
    const isDate = type === 'd' && stylePatterns[style];
    if (!value.trim() || (type !== 'n' && !isDate)) return value;
    const number = isDate ? serialOf(value, epoch1904) : Number(value);
    return Number.isFinite(number) ? showNumber(number, stylePatterns[style]) : value;
  };
}
