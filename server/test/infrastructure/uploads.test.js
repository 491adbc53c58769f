import fs from 'node:fs';
import path from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createTenant, listFieldValues, readBody} from '../support/factories.js';
import {startInstance, createInstanceClient} from '../support/instances.js';

/** Makes every file stream open its file and then fail to write, as on a full disk. */
function simulateFullDisk() {
  const {createWriteStream, open, close} = fs;
  const error = Object.assign(new Error('no space left'), {code: 'ENOSPC', syscall: 'write'});
  const write = (...parameters) => parameters.at(-1)(error);
  const spy = vi
    .spyOn(fs, 'createWriteStream')
    .mockImplementation(filePath => createWriteStream(filePath, {fs: {open, close, write}}));
  onTestFinished(() => spy.mockRestore());
}

test.each([100, 2_000_000])(
  'a full disk refuses an upload of %i bytes and keeps nothing',
  async sizeBytes => {
    const instance = await startInstance();
    const admin = createInstanceClient(instance, (await createTenant()).admin);
    const employee = await readBody(
      admin.post('/employees', {fullName: 'Ann Example', hireDate: '2026-01-05'}),
    );
    simulateFullDisk();

    const response = await admin.upload('/documents', {
      fields: {employeeId: employee.id, category: 'Contract'},
      fileName: 'contract.pdf',
      content: Buffer.from('%PDF-1.4'.padEnd(sizeBytes)),
    });

    expect(response).toMatchObject({status: 507, body: {code: 'storage_full'}});
    expect(fs.readdirSync(path.join(instance.settings.DOCUMENT_DIRECTORY, 'incoming'))).toEqual([]);
    expect(await listFieldValues(admin, '/documents', 'id')).toEqual([]);
  },
);
