import {FileViewerScreen} from './FileViewerScreen';

export const DOCUMENT_SCREENS = [{name: 'FileViewer', component: FileViewerScreen}];
