import { useToast } from '../../ui/components/Toast';
import { usePlatformServices } from './platformServices.context';

/** Returns a function that copies `text` and confirms it with "<description> copied". */
export function useCopyText(): (text: string, description: string) => void {
  const { clipboard } = usePlatformServices();
  const showToast = useToast();

  return (text, description) => {
    clipboard.setText(text);
    showToast(`${description} copied`);
  };
}
