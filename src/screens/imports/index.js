import {ImportScreen} from './ImportScreen';

export const IMPORT_SCREENS = [{name: 'Import', getComponent: () => ImportScreen}];
