import { useAccountUpkeep } from '@/hooks/use-account-upkeep';
import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { usePostSending } from '@/hooks/use-post-sending';

/** What goes on whichever screen is open, wherever member features exist. */
export function BackgroundWork() {
  useAccountUpkeep();
  useAlertDelivery();
  usePostSending();
  return null;
}
