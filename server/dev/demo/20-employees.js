import {readBody} from '../scriptedServer.js';
import {TEST_LOGINS} from '../testLogins.js';
import {shiftDate} from './dates.js';

// Each person is [fullName, title, baseSalary]. The first heads the department, and the rest report to them.
const DEPARTMENTS = {
  Leadership: [
    ['Maya Okafor', 'Managing director', 7800],
    ['Helen Brandt', 'Executive assistant', 3100],
  ],
  People: [
    ['Priya Shah', 'HR manager', 4600],
    ['Owen Pritchard', 'Recruiter', 3000],
    ['Farah Qureshi', 'People coordinator', 2550],
    ['Niamh Doyle', 'Office manager', 2850],
  ],
  Projects: [
    ['Jon Kim', 'Head of projects', 5400],
    ['Rita Silva', 'Project designer', 3000],
    ['Dan Walsh', 'Site coordinator', 2900],
    ['Leo Martin', 'Project manager', 4050],
    ['Zoë Lambert', 'Project manager', 4100],
    ['Kwame Asante', 'Quantity surveyor', 3900],
    ['Isla McGregor', 'Project coordinator', 2700],
    ['Tomasz Wójcik', 'Site manager', 3850],
    ['Hana Sato', 'Planner', 3300],
    ['Marcus Bell', 'Site manager', 3800],
  ],
  Finance: [
    ['Amir Bashir', 'Accountant', 4400],
    ['Grace Whitfield', 'Bookkeeper', 2750],
    ['Sunil Rao', 'Credit controller', 2650],
    ['Elena Popescu', 'Buyer', 3050],
  ],
  Design: [
    ['Clara Jensen', 'Design director', 6100],
    ['Mateo Álvarez', 'Senior interior designer', 4300],
    ['Yasmin Farouk', 'Senior interior designer', 4350],
    ['Theo Nakamura', 'Architect', 4500],
    ['Freya Lindqvist', 'Interior designer', 3250],
    ['Callum Reid', 'Interior designer', 3200],
    ['Adaeze Nwosu', 'Lighting designer', 3550],
    ['Luca Romano', 'Furniture designer', 3400],
    ['Mei Chen', 'Visualiser', 3150],
    ['Oscar Hale', 'CAD technician', 2800],
    ['Inès Moreau', 'Graphic designer', 2950],
    ['Bilal Hussain', 'CAD technician', 2750],
    ['Poppy Ashworth', 'Junior designer', 2300],
    ['Sam Adeyemi', 'Junior designer', 2300],
  ],
  Workshop: [
    ['Gareth Lloyd', 'Workshop manager', 4200],
    ['Stefan Novak', 'Senior joiner', 3450],
    ['Bridget Keane', 'Joiner', 3000],
    ['Andre Campbell', 'Joiner', 3000],
    ['Yusuf Demir', 'Metalworker', 3100],
    ['Carys Morgan', 'Upholsterer', 2850],
    ['Pavel Horák', 'CNC operator', 2900],
    ['Jade Thompson', 'Finisher', 2650],
    ['Ravi Menon', 'Electrician', 3500],
    ['Connor Boyle', 'Installer', 2700],
    ['Lina Saleh', 'Installer', 2700],
    ['Eddie Marsh', 'Driver', 2400],
    ['Tilly Osborne', 'Apprentice joiner', 1750],
    ['Victor Mensah', 'Storekeeper', 2350],
  ],
  Sales: [
    ['Sofia Marino', 'Commercial director', 5900],
    ['Hugo Bennett', 'Account manager', 3700],
    ['Anika Verma', 'Account manager', 3750],
    ['Ewan Fraser', 'Estimator', 3400],
    ['Chloe Dubois', 'Marketing manager', 3800],
    ['Idris Cole', 'Bid writer', 3100],
    ['Nadia Petrova', 'Client support', 2500],
    ['Ben Tran', 'Client support', 2450],
    ['Martha Ellis', 'Showroom assistant', 2200],
  ],
};

const HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '12-24': 'Christmas Eve',
  '12-25': 'Christmas Day',
  '12-26': 'Boxing Day',
};

function buildEmail(fullName) {
  const [firstName] = fullName.split(' ');
  return `${firstName.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase()}@harbour.example`;
}

function buildExceptions(today) {
  return {
    'Rita Silva': {recurringAllowance: '150', recurringDeduction: '120'},
    'Eddie Marsh': {recurringAllowance: '90'},
    'Hugo Bennett': {recurringAllowance: '250'},
    'Oscar Hale': {recurringDeduction: '45'},
    'Freya Lindqvist': {status: 'onLeave'},
    'Sam Adeyemi': {hireDate: shiftDate(today, -24)},
    'Martha Ellis': {status: 'terminated', terminationDate: shiftDate(today, -130)},
  };
}

async function seedHolidays({clients, today}) {
  const year = Number(today.slice(0, 4));
  for (const holidayYear of [year - 1, year]) {
    for (const [monthAndDay, name] of Object.entries(HOLIDAYS)) {
      await readBody(
        clients.admin.post('/holidays', {date: `${holidayYear}-${monthAndDay}`, name}),
      );
    }
  }
}

/** Adds `demo.employees`, and the employee of each key of `demo.clients` as `demo.employeesByLogin`. */
export async function seedData(demo) {
  const {clients, today} = demo;
  const exceptions = buildExceptions(today);
  const employees = [];

  async function createEmployee(department, [fullName, title, baseSalary], manager) {
    const employee = await readBody(
      clients.hrManager.post('/employees', {
        fullName,
        email: buildEmail(fullName),
        department,
        title,
        managerId: manager?.id,
        hireDate: shiftDate(today, manager ? -200 - ((employees.length * 397) % 2400) : -3000),
        baseSalary: String(baseSalary),
        leaveBalance: {annual: 15 + (employees.length % 11), sick: 10},
        ...exceptions[fullName],
      }),
    );
    employees.push(employee);
    return employee;
  }

  for (const [department, [head, ...reports]] of Object.entries(DEPARTMENTS)) {
    const [managingDirector] = employees;
    const manager = await createEmployee(department, head, managingDirector);
    for (const report of reports) {
      await createEmployee(department, report, manager);
    }
  }
  await seedHolidays(demo);

  const employeesByLogin = Object.fromEntries(
    Object.keys(clients).map(loginName => [
      loginName,
      employees.find(employee => employee.email === TEST_LOGINS[loginName].email),
    ]),
  );
  Object.assign(demo, {employees, employeesByLogin});
}
