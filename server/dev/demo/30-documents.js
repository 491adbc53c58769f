import {buffer} from 'node:stream/consumers';
import {crc32, deflateSync} from 'node:zlib';
import PDFDocument from 'pdfkit';
import {readBody} from '../scriptedServer.js';
import {shiftDate} from './dates.js';

const CERTIFICATES = [
  {fullName: 'Rita Silva', title: 'Site safety certificate', expiresInDays: 18},
  {fullName: 'Jon Kim', title: 'First aid certificate', expiresInDays: 410},
  {fullName: 'Dan Walsh', title: 'Site safety certificate', expiresInDays: -9},
  {fullName: 'Ravi Menon', title: 'Electrical inspection certificate', expiresInDays: 27},
  {fullName: 'Eddie Marsh', title: 'Forklift certificate', expiresInDays: 150},
];

const PASS_WIDTH = 640;
const PASS_HEIGHT = 400;
const INDIGO = [79, 70, 229];
const GREY = [190, 196, 208];
const WHITE = [255, 255, 255];
// Each is [left, top, right, bottom, colour]: the header, the portrait and three lines of text.
const PASS_RECTANGLES = [
  [0, 0, 640, 90, INDIGO],
  [40, 130, 220, 360, GREY],
  [260, 140, 560, 170, INDIGO],
  [260, 200, 500, 218, GREY],
  [260, 240, 440, 258, GREY],
];

function drawLetter(title, paragraphs) {
  const pdf = new PDFDocument({size: 'A4', margin: 72});
  pdf.font('Helvetica-Bold').fontSize(12).fillColor(INDIGO).text('Harbour Studio').moveDown(2);
  pdf.fontSize(22).fillColor('black').text(title).moveDown();
  pdf.font('Helvetica').fontSize(12).text(paragraphs.join('\n\n'), {lineGap: 4});
  pdf.end();
  return buffer(pdf);
}

function encodePngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function drawPassRow(y) {
  // The leading zero is the row's PNG filter type.
  const row = Buffer.alloc(1 + PASS_WIDTH * 3).fill(Buffer.from(WHITE), 1);
  for (const [left, top, right, bottom, colour] of PASS_RECTANGLES) {
    if (y >= top && y < bottom) {
      row.fill(Buffer.from(colour), 1 + left * 3, 1 + right * 3);
    }
  }
  return row;
}

function drawPass() {
  // Width, height, then 8-bit RGB without interlacing.
  const header = Buffer.concat([Buffer.alloc(8), Buffer.from([8, 2, 0, 0, 0])]);
  header.writeUInt32BE(PASS_WIDTH, 0);
  header.writeUInt32BE(PASS_HEIGHT, 4);
  const rows = Array.from({length: PASS_HEIGHT}, (_, y) => drawPassRow(y));
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

export async function seedData({clients, employees, employeesByLogin, today}) {
  function uploadDocument(employee, fileName, content, fields) {
    return readBody(
      clients.hrManager.upload('/documents', {
        fields: {employeeId: employee.id, ...fields},
        fileName,
        content,
      }),
    );
  }

  for (const employee of Object.values(employeesByLogin)) {
    const content = await drawLetter('Contract of employment', [
      `Harbour Studio employs ${employee.fullName} as ${employee.title}.`,
      'The working week is Monday to Friday. Salary is paid monthly, on the last working day.',
      'Either side may end this contract with one month’s written notice.',
    ]);
    await uploadDocument(employee, 'Contract of employment.pdf', content, {category: 'Contract'});
  }

  for (const {fullName, title, expiresInDays} of CERTIFICATES) {
    const employee = employees.find(candidate => candidate.fullName === fullName);
    const content = await drawLetter(title, [
      `${fullName} has completed the course and passed its assessment.`,
    ]);
    await uploadDocument(employee, `${title}.pdf`, content, {
      category: 'Certificate',
      expiresOn: shiftDate(today, expiresInDays),
    });
  }

  await uploadDocument(employeesByLogin.employee, 'Site pass.png', drawPass(), {
    category: 'Identification',
    expiresOn: shiftDate(today, 240),
  });
}
