import type { PushChannel } from '@/types/push';

export function phonePush(): PushChannel {
  return {};
}
