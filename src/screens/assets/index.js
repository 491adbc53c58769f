import {AssetDetailScreen} from './AssetDetailScreen';
import {AssetFormScreen} from './AssetFormScreen';
import {AssetListScreen} from './AssetListScreen';

export const ASSET_SCREENS = [
  {name: 'Assets', component: AssetListScreen, permission: 'assets:view'},
  {name: 'AssetDetail', component: AssetDetailScreen, permission: 'assets:view'},
  {name: 'AssetForm', component: AssetFormScreen, permission: 'assets:view'},
];
