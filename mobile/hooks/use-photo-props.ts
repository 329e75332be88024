import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import type { AnyPhoto } from '@/types/posts';

/**
 * How an `Image` gets a post's photo. The token lets authors and moderators see one that is off the map, and
 * nothing is cached, so that a photo is gone from the phone once it is hidden or deleted.
 */
export function usePhotoProps(
  photo: AnyPhoto,
  size?: 'thumbnail',
): Pick<ImageProps, 'source' | 'cachePolicy'> {
  const { apiUrl } = useParts();
  const session = useSession();
  const token = 'path' in photo ? session.token : undefined;
  const uri =
    'path' in photo
      ? `${apiUrl}${photo.path}${size ? `?size=${size}` : ''}`
      : `data:image/jpeg;base64,${photo.jpeg}`;
  // In a browser, expo-image fetches a source with headers again whenever it is a new object.
  const source = useMemo(
    () => (token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri }),
    [uri, token],
  );
  return { source, cachePolicy: 'none' };
}
