import type { PhotoSource } from '@/types/photos';

export const browserPhotos: PhotoSource = {};
