import {readBody} from '../scriptedServer.js';
import {getTimeHoursAgo} from './dates.js';

// Each asset is [tag, name, category, holders, condition]. Every holder but the last has returned
// it, and a last holder of null leaves it unassigned.
const ASSETS = [
  ['HS-001', 'MacBook Pro 14″', 'Laptops', ['Maya Okafor']],
  ['HS-002', 'MacBook Pro 16″', 'Laptops', ['Mei Chen', 'Rita Silva']],
  ['HS-003', 'ThinkPad X1 Carbon', 'Laptops', ['Jon Kim']],
  ['HS-004', 'ThinkPad T14', 'Laptops', ['Amir Bashir']],
  ['HS-005', 'MacBook Air 13″', 'Laptops', ['Priya Shah']],
  ['HS-006', 'ThinkPad T14', 'Laptops', ['Owen Pritchard', null]],
  ['HS-007', 'Dell Latitude 5490', 'Laptops', ['Oscar Hale', null], 'retired'],
  ['HS-021', 'iPhone 15', 'Phones and tablets', ['Hugo Bennett']],
  ['HS-022', 'iPad Pro with Pencil', 'Phones and tablets', ['Rita Silva']],
  ['HS-023', 'Pixel 8', 'Phones and tablets', ['Dan Walsh'], 'repair'],
  ['HS-041', 'Laser distance meter', 'Tools', ['Marcus Bell', 'Leo Martin', 'Dan Walsh']],
  ['HS-042', 'Plunge saw and guide rail', 'Tools', ['Stefan Novak']],
  ['HS-043', 'Cordless drill set', 'Tools', ['Connor Boyle', null], 'repair'],
  ['HS-061', 'Ford Transit van', 'Vehicles', ['Eddie Marsh']],
  ['HS-081', 'A1 plotter', 'Office equipment', []],
  ['HS-082', 'Meeting room projector', 'Office equipment', []],
];

export async function seedData({server, clients: {manager}, employees}) {
  for (const [index, [tag, name, category, holders, condition]] of ASSETS.entries()) {
    const setDaysAgo = dayCount => server.clock.setTime(getTimeHoursAgo((dayCount + index) * 24));
    setDaysAgo(180);
    const asset = await readBody(
      manager.post('/assets', {tag, name, category, serialNumber: `SN${48210 + index * 7319}`}),
    );
    const assetPath = `/assets/${asset.id}`;

    for (const [holderIndex, fullName] of holders.entries()) {
      setDaysAgo(170 - holderIndex * 60);
      if (holderIndex > 0) {
        await readBody(manager.post(`${assetPath}/return`));
      }
      if (fullName) {
        const holder = employees.find(employee => employee.fullName === fullName);
        await readBody(manager.post(`${assetPath}/assign`, {employeeId: holder.id}));
      }
    }
    if (condition) {
      setDaysAgo(2);
      await readBody(manager.patch(assetPath, {condition}));
    }
  }
}
