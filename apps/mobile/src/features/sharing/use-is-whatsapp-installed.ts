import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';

/** True until the phone has answered. */
export function useIsWhatsAppInstalled(): boolean {
  const { messenger } = useServices();
  return useQuery({ queryKey: ['isWhatsAppInstalled'], queryFn: () => messenger.isWhatsAppInstalled() }).data ?? true;
}
