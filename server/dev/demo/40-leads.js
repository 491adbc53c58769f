import {readBody} from '../scriptedServer.js';
import {getTimeHoursAgo, shiftOptionalDate} from './dates.js';

// Name, company, source, value, status, and the days until the follow-up. Oldest first.
const LEADS = [
  ['Ben Carter', 'Atlas Print', 'Referral', '18500', 'converted'],
  ['Lia Novak', 'Pine Lane Bakery', 'Website', '7400', 'converted'],
  ['Owen Price', 'Ridgeway Motors', 'Trade show', '32000', 'lost'],
  ['Nadia Haddad', 'Fern & Co', 'Referral', '6200', 'qualified', 4],
  ['Sam Adeyemi', 'Crest Hotels', 'Website', '15000', 'qualified'],
  ['Aiko Mori', 'Lumen Clinics', 'Website', '8900', 'qualified', -2],
  ['Tom Becker', 'Vantage Rail', 'Referral', '41500', 'qualified'],
  ['Elena Rossi', 'Marlow Foods', 'Trade show', '24000', 'qualified', 0],
  ['Grace Lindqvist', 'Northlight Gallery', 'Instagram', '11200', 'contacted', 2],
  ['Hugo Martin', 'Cobble Yard Coffee', 'Website', '5600', 'contacted', -1],
  ['Imani Walker', 'Saltmarsh Legal', 'Referral', '27500', 'contacted', 7],
  ['Karl Fischer', 'Tern Cycles', 'Trade show', '9300', 'contacted'],
  ['Mei Tan', 'Orchard Nursery', 'Website', '13800', 'contacted', 10],
  ['Rhys Morgan', 'Quayside Gym', 'Phone call', '16400', 'contacted'],
  ['Sofia Alvarez', 'Juniper Books', 'Instagram', '4800', 'new', 1],
  ['Daniel Osei', 'Halcyon Travel', 'Website', '12000', 'new'],
  ['Freya Dunn', 'Wren Veterinary', 'Referral', '21000', 'new', 3],
  ['Marco Bellini', 'Trattoria Bellini', 'Phone call', null, 'new'],
  ['Anika Rao', 'Brightwell Labs', 'Trade show', '36000', 'new', 5],
  ['Callum Reid', 'Foundry Works', 'Website', '7900', 'new'],
  ['Yasmin Noor', 'Amber Opticians', 'Website', null, 'new'],
];

const STATUS_STEPS = {
  new: [],
  contacted: ['contacted'],
  qualified: ['contacted', 'qualified'],
  converted: ['contacted', 'qualified'],
  lost: ['contacted', 'lost'],
};

const NOTES = {
  'Elena Rossi': 'Wants a quote for two sites',
  'Tom Becker': 'The board signs off the budget this month',
  'Aiko Mori': 'Work has to happen outside surgery hours',
  'Owen Price': 'Chose a firm closer to their showroom',
};

function buildEmail(name, company) {
  const [firstName] = name.split(' ');
  const [domain] = company.split(' ');
  return `${firstName}@${domain}.example`;
}

/** Adds the leads by name as `demo.leads`. */
export async function seedData(demo) {
  const {clients, server, today} = demo;
  demo.leads = {};
  for (const [index, [name, company, source, value, status, followUpInDays]] of LEADS.entries()) {
    const owner = index % 2 === 0 ? clients.manager : clients.admin;
    const ageInHours = (LEADS.length - index) * 26;
    server.clock.setTime(getTimeHoursAgo(ageInHours));
    let lead = await readBody(
      owner.post('/leads', {
        name,
        company,
        source,
        value,
        email: buildEmail(name, company),
        phone: `020 7946 0${100 + index * 7}`,
        followUpDate: shiftOptionalDate(today, followUpInDays),
      }),
    );
    for (const [stepIndex, nextStatus] of STATUS_STEPS[status].entries()) {
      server.clock.setTime(getTimeHoursAgo(ageInHours - (stepIndex + 1) * 49));
      lead = await readBody(owner.patch(`/leads/${lead.id}`, {status: nextStatus}));
    }
    server.clock.setTime(getTimeHoursAgo(ageInHours / 4));
    if (NOTES[name]) {
      await readBody(owner.post(`/leads/${lead.id}/notes`, {text: NOTES[name]}));
    }
    if (status === 'converted') {
      lead = await readBody(owner.post(`/leads/${lead.id}/convert`));
    }
    demo.leads[name] = lead;
  }
}
