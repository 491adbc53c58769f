export const ASSET_MESSAGES = {
  asset_assigned: 'Somebody holds this asset. It has to be returned first.',
  asset_holder_changed: "Somebody else holds this asset now, so the return wasn't recorded.",
  asset_not_assigned: 'This asset has already been returned.',
  asset_retired: "A retired asset can't be assigned.",
  asset_tag_taken: 'Another asset already has this tag.',
  employee_terminated: 'This employee has left the organisation.',
};
