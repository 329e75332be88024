import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemberParts } from '@/context/PartsContext';

const queryKey = ['notification-permission'];

/** Read again whenever the app comes to the front, since it is changed in the system's Settings. */
export function useNotificationPermission() {
  const { notifications } = useMemberParts();
  const queries = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => notifications.permission(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (answer) => queries.setQueryData(queryKey, answer),
  });
  return { permission, request: () => mutate() };
}
