import {DocumentDetailScreen} from './DocumentDetailScreen';
import {DocumentFormScreen} from './DocumentFormScreen';
import {DocumentListScreen} from './DocumentListScreen';
import {FileViewerScreen} from './FileViewerScreen';

export const DOCUMENT_SCREENS = [
  {name: 'Documents', getComponent: () => DocumentListScreen, permission: 'documents:view'},
  {name: 'DocumentDetail', getComponent: () => DocumentDetailScreen, permission: 'documents:view'},
  {name: 'DocumentForm', getComponent: () => DocumentFormScreen, permission: 'documents:view'},
  {name: 'FileViewer', getComponent: () => FileViewerScreen},
];
