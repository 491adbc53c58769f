import {ModuleResultsScreen} from './ModuleResultsScreen';
import {SearchScreen} from './SearchScreen';

export const SEARCH_SCREENS = [
  {name: 'Search', component: SearchScreen},
  {name: 'ModuleResults', component: ModuleResultsScreen},
];
