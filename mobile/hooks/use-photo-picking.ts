import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMemberParts } from '@/context/PartsContext';
import type { Jpeg, PhotoOrigin } from '@/types/photos';

export interface PhotoPicking {
  pick: (origin: PhotoOrigin) => void;
  busy: boolean;
  trouble: 'denied' | 'failed' | null;
}

export function usePhotoPicking(onPicked: (jpeg: Jpeg) => void): PhotoPicking {
  const { photos } = useMemberParts();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (origin: PhotoOrigin) => photos.pick(origin),
    onSuccess: (picked) => typeof picked === 'object' && onPicked(picked.jpeg),
  });

  const { mutate: recover } = useMutation({
    mutationFn: () => photos.recover(),
    onSuccess: (jpeg) => jpeg && onPicked(jpeg),
  });
  useEffect(() => recover(), [recover]);

  return { pick: mutate, busy: isPending, trouble: isError ? 'failed' : data === 'denied' ? data : null };
}
