import { ExportScreen } from '../screens/dataTransfer/ExportScreen';
import { ImportScreen } from '../screens/dataTransfer/ImportScreen';

export const dataTransferScreens = { Export: ExportScreen, Import: ImportScreen };
