import {ModuleResultsScreen} from './ModuleResultsScreen';
import {SearchScreen} from './SearchScreen';

export const SEARCH_SCREENS = [
  {name: 'Search', getComponent: () => SearchScreen},
  {name: 'ModuleResults', getComponent: () => ModuleResultsScreen},
];
