import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { localDeadline } from '../../utils/countdown';

const POLL_MS = 1000;

const withDeadline = (invitation, earlier) => ({
  ...invitation,
  deadline: localDeadline(invitation, Date.now(), earlier?.deadline),
});

// Opens the host's invitation, or takes up the one already open, and follows it until it ends.
export function useInvitation() {
  const isFocused = useIsFocused();
  const opening = useMutation({ mutationFn: async () => withDeadline(await api.openInvitation()) });
  const { data: opened, mutate: open } = opening;

  useEffect(() => open(), [open]);

  const following = useQuery({
    queryKey: ['invitation', opened?.id],
    queryFn: async ({ client, queryKey }) =>
      withDeadline(await api.getInvitation(opened.id), client.getQueryData(queryKey) ?? opened),
    enabled: Boolean(opened) && isFocused,
    refetchInterval: ({ state }) => (state.data?.status ?? 'open') === 'open' && POLL_MS,
    gcTime: 0,
  });

  return {
    invitation: following.data ?? opened,
    openError: opening.error,
    isOutOfTouch: following.isError,
    open: () => open(),
    refresh: following.refetch,
  };
}
