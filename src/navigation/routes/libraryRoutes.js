import { ExportScreen } from '../../screens/Export/ExportScreen.js';
import { LibraryPickerScreen } from '../../screens/LibraryPicker/LibraryPickerScreen.js';

export const libraryRoutes = {
  LibraryPicker: {
    component: LibraryPickerScreen,
    options: { animation: 'slide_from_bottom', freezeOnBlur: true },
  },
  Export: { component: ExportScreen },
};
