import {readBody} from './factories.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n');

/** Returns the response. `fields` holds `employeeId` and any other form field. */
export function uploadDocument(
  client,
  {content = PDF_CONTENT, partName = 'contract.pdf', ...fields},
  headers,
) {
  return client.upload(
    '/documents',
    {fields: {category: 'Contract', ...fields}, fileName: partName, content},
    headers,
  );
}

export function createDocument(client, fields) {
  return readBody(uploadDocument(client, fields));
}
