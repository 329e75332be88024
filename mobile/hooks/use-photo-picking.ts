import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMemberParts, useParts } from '@/context/PartsContext';
import type { Jpeg, PhotoOrigin } from '@/types/photos';

export interface PhotoPicking {
  pick: (origin: PhotoOrigin) => void;
  busy: boolean;
  trouble: 'denied' | 'failed' | null;
}

export function usePhotoPicking(onPicked: (jpeg: Jpeg) => void): PhotoPicking {
  const { photos } = useMemberParts();
  const { reportError } = useParts();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (origin: PhotoOrigin) => photos.pick(origin),
    onSuccess: (picked) => typeof picked === 'object' && onPicked(picked.jpeg),
  });

  const takeRecovered = useEffectEvent((jpeg: Jpeg | null) => jpeg && onPicked(jpeg));
  useEffect(() => {
    photos.recover().then((jpeg) => takeRecovered(jpeg), reportError);
  }, [photos, reportError]);

  return { pick: mutate, busy: isPending, trouble: isError ? 'failed' : data === 'denied' ? data : null };
}
