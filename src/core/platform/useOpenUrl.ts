import { useToast } from '../../ui/components/Toast';
import { usePlatformServices } from './platformServices.context';

/** URLs come from the store's data, so other schemes must not launch other apps. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

export function useOpenUrl(): (url: string) => void {
  const { links } = usePlatformServices();
  const showToast = useToast();

  function showFailure(): void {
    showToast('No app on this phone can open that', 'alert-circle');
  }

  return url => {
    if (ALLOWED_SCHEME_PATTERN.test(url)) {
      links.openUrl(url).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
