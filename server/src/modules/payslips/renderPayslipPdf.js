import Big from 'big.js';
import PDFDocument from 'pdfkit';
import {formatCalendarDate} from '../../dates.js';
import {getFontPath, isCoveredByDejaVu} from './fonts.js';

const DATE_PATTERN = 'd MMMM yyyy';
const MARGIN = 56;
const CONTENT_WIDTH = 483;
const LABEL_WIDTH = 300;
const MAX_ROW_HEIGHT = 36;
const COLORS = {text: '#111827', muted: '#4B5563', rule: '#D1D5DB', draft: '#B45309'};

/** Uses the currency's code where the font lacks its sign. */
function createMoneyFormatter({currency, currencyDecimals, currencySymbol}) {
  const numberFormat = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    currencyDisplay: isCoveredByDejaVu(currencySymbol, 'bold') ? 'narrowSymbol' : 'code',
    minimumFractionDigits: currencyDecimals,
    maximumFractionDigits: currencyDecimals,
  });
  return amount => numberFormat.format(amount);
}

function writeText(
  pdf,
  text,
  {weight = 'regular', size = 10.5, color = COLORS.text, x = MARGIN, y = pdf.y, ...options} = {},
) {
  const line = text.replace(/\p{Cc}+/gu, ' ');
  // With `features`, pdfkit shapes a line as a whole, which keeps right-to-left words in order.
  pdf
    .font(getFontPath(line, weight))
    .fontSize(size)
    .fillColor(color)
    .text(line, x, y, {width: CONTENT_WIDTH, features: [], ...options});
}

function writeRow(pdf, label, value, style) {
  if (pdf.y + MAX_ROW_HEIGHT > pdf.page.height - MARGIN) {
    pdf.addPage();
  }
  const y = pdf.y + 8;
  writeText(pdf, value, {...style, y, align: 'right'});
  writeText(pdf, label, {...style, y, width: LABEL_WIDTH});
  pdf.y += 8;
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke(COLORS.rule);
}

function writeSection(pdf, heading, rows) {
  writeText(pdf, heading, {weight: 'bold', color: COLORS.muted, y: pdf.y + 24});
  for (const [label, value] of rows.filter(Boolean)) {
    writeRow(pdf, label, value);
  }
}

function writeHeader(pdf, payslip, tenant) {
  writeText(pdf, tenant.name, {weight: 'bold', size: 18});
  writeText(
    pdf,
    `Payslip for ${formatCalendarDate(payslip.periodStart, DATE_PATTERN)} to ${formatCalendarDate(payslip.periodEnd, DATE_PATTERN)}`,
    {
      color: COLORS.muted,
      y: pdf.y + 4,
    },
  );
  if (payslip.status === 'draft') {
    writeText(pdf, 'Draft: these figures may still change', {
      weight: 'bold',
      color: COLORS.draft,
      y: pdf.y + 4,
    });
  }
  writeText(pdf, payslip.employeeName, {weight: 'bold', size: 14, y: pdf.y + 24});
  for (const detail of [payslip.employeeTitle, payslip.employeeDepartment].filter(Boolean)) {
    writeText(pdf, detail, {color: COLORS.muted, y: pdf.y + 3});
  }
}

/** Returns the payslip's PDF as a readable stream. */
export function renderPayslipPdf(payslip, tenant) {
  const {workingDays, notEmployedDays, unpaidLeaveDays} = payslip;
  const formatMoney = createMoneyFormatter(tenant);
  const formatReduction = amount => `${new Big(amount).gt(0) ? '−' : ''}${formatMoney(amount)}`;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'en-GB',
    info: {Title: `Payslip: ${payslip.employeeName}`},
  });

  writeHeader(pdf, payslip, tenant);
  writeSection(pdf, 'Days', [
    ['Working days', String(workingDays)],
    payslip.hireDate && ['Joined', formatCalendarDate(payslip.hireDate, DATE_PATTERN)],
    payslip.terminationDate && ['Left', formatCalendarDate(payslip.terminationDate, DATE_PATTERN)],
    ['Paid days', String(payslip.paidDays)],
  ]);
  writeSection(pdf, 'Earnings', [
    ['Base salary', formatMoney(payslip.base)],
    notEmployedDays > 0 && [
      `Not employed, ${notEmployedDays} of ${workingDays} days`,
      formatReduction(payslip.notEmployedAmount),
    ],
    unpaidLeaveDays > 0 && [
      `Unpaid leave, ${unpaidLeaveDays} of ${workingDays} days`,
      formatReduction(payslip.unpaidLeaveAmount),
    ],
    ['Allowances', formatMoney(payslip.allowances)],
  ]);
  writeSection(pdf, 'Deductions', [
    ['Deductions', formatReduction(payslip.deductions)],
    new Big(payslip.uncollectedDeductions).gt(0) && [
      'Not deducted, as pay is too low',
      formatMoney(payslip.uncollectedDeductions),
    ],
  ]);
  pdf.y += 16;
  writeRow(pdf, 'Net pay', formatMoney(payslip.net), {weight: 'bold', size: 14});
  writeText(pdf, `Amounts are in ${tenant.currency}. Tax is not calculated.`, {
    size: 9,
    color: COLORS.muted,
    y: pdf.y + 16,
  });
  pdf.end();
  return pdf;
}
