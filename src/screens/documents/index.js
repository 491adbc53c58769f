import {DocumentDetailScreen} from './DocumentDetailScreen';
import {DocumentFormScreen} from './DocumentFormScreen';
import {DocumentListScreen} from './DocumentListScreen';
import {FileViewerScreen} from './FileViewerScreen';

export const DOCUMENT_SCREENS = [
  {name: 'Documents', component: DocumentListScreen, permission: 'documents:view'},
  {name: 'DocumentDetail', component: DocumentDetailScreen, permission: 'documents:view'},
  {name: 'DocumentForm', component: DocumentFormScreen, permission: 'documents:view'},
  {name: 'FileViewer', component: FileViewerScreen},
];
