import {AssetDetailScreen} from './AssetDetailScreen';
import {AssetFormScreen} from './AssetFormScreen';
import {AssetListScreen} from './AssetListScreen';

export const ASSET_SCREENS = [
  {name: 'Assets', getComponent: () => AssetListScreen, permission: 'assets:view'},
  {name: 'AssetDetail', getComponent: () => AssetDetailScreen, permission: 'assets:view'},
  {name: 'AssetForm', getComponent: () => AssetFormScreen, permission: 'assets:view'},
];
