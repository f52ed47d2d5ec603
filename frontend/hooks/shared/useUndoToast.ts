import { useSingleFlight } from './useSingleFlight';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../services/feedback';

/** Returns a function that shows `message` with an Undo button, which runs the queued write `undoWrite`. */
export function useUndoToast(): (message: string, undoWrite: () => Promise<unknown>) => void {
  const runWrite = useSingleFlight();
  return (message, undoWrite) =>
    showToast(message, { label: i18n.t('undo'), onPress: () => runWrite(undoWrite) });
}
