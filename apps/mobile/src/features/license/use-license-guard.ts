import { useLicense, useSession } from '../../data';

/** Returns a function that starts a new document, or opens the license prompt before anything is typed. */
export function useLicenseGuard(): (startDocument: () => void) => void {
  const isExpired = useLicense().status === 'expired';
  const setPromptOpen = useSession((session) => session.setLicensePromptOpen);
  return (startDocument) => (isExpired ? setPromptOpen(true) : startDocument());
}
