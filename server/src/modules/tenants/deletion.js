import {rm} from 'node:fs/promises';
import path from 'node:path';
import {InvalidFieldError} from '../../errors.js';

const nameCollator = new Intl.Collator('en', {sensitivity: 'accent'});

/** Ignores case, which a phone's keyboard changes by itself. */
export function assertNameMatches(tenant, typedName) {
  if (nameCollator.compare(tenant.name, typedName) !== 0) {
    throw new InvalidFieldError(
      'name',
      'name_mismatch',
      `name "${typedName}" is not the name of tenant ${tenant.id}`,
    );
  }
}

/** Runs after the commit, so a failure is logged for the operator and does not fail the request. */
export async function deleteDocumentFiles({settings, logger}, tenantId) {
  try {
    await rm(path.join(settings.DOCUMENT_DIRECTORY, tenantId), {recursive: true, force: true});
  } catch (error) {
    logger.error({tenantId, reason: error.message}, 'deleting the files of a tenant failed');
  }
}
