import { useDevice } from '../../device';
import { useToast } from '../../ui';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenLink() {
  const { links } = useDevice();
  const toast = useToast();

  return (url: string, failureMessage: string) =>
    links.openUrl(url).catch(() => toast.showErrorMessage(failureMessage));
}
