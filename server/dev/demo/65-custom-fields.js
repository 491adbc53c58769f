import {readBody} from '../scriptedServer.js';

// `values` go to the collection's first records. A choice is given by its label.
const FIELDS = [
  {
    collection: 'employees',
    label: 'First aider',
    type: 'boolean',
    values: [true, false, false, true, false, true],
  },
  {
    collection: 'leads',
    label: 'Property type',
    type: 'choice',
    choiceLabels: ['Office', 'Shop', 'Restaurant', 'Clinic', 'Home'],
    values: ['Office', 'Restaurant', 'Shop', 'Office', 'Clinic', 'Home'],
  },
  {collection: 'leads', label: 'Floor area (m²)', type: 'number', values: [420, 135, 88.5, 960]},
  {
    collection: 'accounts',
    label: 'Billing reference',
    type: 'text',
    values: ['BR-1042', 'BR-1057', 'BR-1063'],
  },
  {
    collection: 'assets',
    label: 'Warranty ends',
    type: 'date',
    values: ['2028-03-31', '2027-11-15', '2029-06-30'],
  },
];

export async function seedData({clients: {admin}}) {
  for (const {choiceLabels = [], values, ...definition} of FIELDS) {
    const choices = choiceLabels.map(label => ({label}));
    const field = await readBody(admin.post('/custom-fields', {...definition, choices}));
    const {items: records} = await readBody(
      admin.get(`/${field.collection}`, {limit: values.length}),
    );
    for (const [index, record] of records.entries()) {
      const value =
        field.choices.find(choice => choice.label === values[index])?.id ?? values[index];
      await readBody(
        admin.patch(`/${field.collection}/${record.id}`, {customFields: {[field.id]: value}}),
      );
    }
  }
}
