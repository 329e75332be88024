import type { PhotoSource } from '@/types/photos';

export const devicePhotos: PhotoSource = {};
