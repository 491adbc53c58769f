import {UnsentChangesScreen} from './UnsentChangesScreen';

export const SYNC_SCREENS = [{name: 'UnsentChanges', getComponent: () => UnsentChangesScreen}];
