import { FileImportScreen } from '../../screens/fileImport/FileImportScreen';
import { ImportPreviewScreen } from '../../screens/fileImport/ImportPreviewScreen';

export const FILE_IMPORT_ROUTES = [
  // { profileId }
  { name: 'FileImport', component: FileImportScreen },
  // { profileId, document }; document comes from services.documentPicker.
  { name: 'ImportPreview', component: ImportPreviewScreen },
];
