import { createReadStream, existsSync } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';

const MOST_ROWS_ABOVE_HEADER = 20;

/** A fault in the folder, which its message explains in full. */
export class ReplayError extends Error {
  name = 'ReplayError';
}

const delimiterOfHeader = (text) => text.match(/^.*site_no.*$/im)?.[0].match(/[,;\t|]/)?.[0] ?? ',';

/** The file's text in pieces, with every kind of line end as \n. */
async function* textOf(path) {
  const file = createReadStream(path);
  const bytes = path.endsWith('.gz') ? pipeline(file, createGunzip({ chunkSize: 65_536 }), () => {}) : file;
  let previous = '';
  for await (const piece of bytes.setEncoding('utf8')) {
    const endsSplitLineEnd = previous.endsWith('\r') && piece.startsWith('\n');
    yield piece.slice(endsSplitLineEnd ? 1 : 0).replace(/\r\n?/g, '\n');
    previous = piece;
  }
}

function forEachRow(path, onRow) {
  return new Promise((resolve, reject) => {
    const text = Readable.from(textOf(path));
    Papa.parse(text, {
      delimiter: delimiterOfHeader,
      newline: '\n',
      beforeFirstChunk: (chunk) => chunk.replace(/^\uFEFF/, ''),
      chunk: ({ data }) => data.forEach(onRow),
      complete: resolve,
      error(error) {
        text.destroy();
        reject(error);
      },
    });
  });
}

/**
 * Streams a CSV file, gzipped or not, to `onRecord`. `fields` maps each column to a function that reads
 * its text or throws what it expected. Columns named in `optional` may be left out of the file.
 * With `wantedIds`, other sites' rows are passed over unread.
 */
export async function readTable(path, { fields, optional = [], wantedIds }, onRecord) {
  if (!existsSync(path)) throw new ReplayError(`${path} is missing.`);
  const required = Object.keys(fields).filter((name) => !optional.includes(name));
  const noHeader = new ReplayError(`${path} needs a header row with the columns ${required.join(', ')}.`);
  let header = null;
  let row = 0;

  function readHeader(cells) {
    const names = cells.map((cell) => cell.trim().toLowerCase());
    if (row > MOST_ROWS_ABOVE_HEADER) throw noHeader;
    if (!required.every((name) => names.includes(name))) return null;
    const columns = Object.entries(fields).map(([name, read]) => ({ name, read, at: names.indexOf(name) }));
    return { columns, width: names.findLastIndex(Boolean) + 1 };
  }

  function readRecord(cells) {
    if (cells.length < header.width || cells.slice(header.width).some(Boolean)) {
      throw new ReplayError(`${path}, row ${row}: found ${cells.length} values for ${header.width} columns.`);
    }
    const record = {};
    for (const { name, read, at } of header.columns) {
      const text = at < 0 ? '' : cells[at].trim();
      try {
        record[name] = read(text);
      } catch (error) {
        throw new ReplayError(`${path}, row ${row}: ${name} is "${text.slice(0, 60)}". ${error.message}`);
      }
      if (name === 'site_no' && wantedIds?.has(record.site_no) === false) return;
    }
    onRecord(record);
  }

  try {
    await forEachRow(path, (cells) => {
      row++;
      if (cells.every((cell) => cell.trim() === '')) return;
      if (header) readRecord(cells);
      else header = readHeader(cells);
    });
  } catch (error) {
    throw error instanceof ReplayError ? error : new ReplayError(`${path} cannot be read: ${error.message}.`);
  }
  if (!header) throw noHeader;
}
