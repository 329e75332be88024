import type { PostType } from '@machiakari/core/api/posts';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { PostGlyph } from '@/components/art/PostGlyph';
import { Tile } from '@/components/ui/Tile';
import { usePhotoProps } from '@/hooks/use-photo-props';
import { useTheme } from '@/hooks/use-theme';
import type { AnyPhoto } from '@/types/posts';

function Thumbnail({ photo }: { photo: AnyPhoto }) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Image {...usePhotoProps(photo, 'thumbnail')} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The icon of a post's type on a tile, which its photo covers once that has loaded. */
export function PostEmblem({ type, photo }: { type: PostType; photo?: AnyPhoto | null }) {
  const { brandText } = useTheme();
  return (
    <Tile colour={brandText}>
      <PostGlyph type={type} size={24} color={brandText} />
      {photo && <Thumbnail photo={photo} />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...StyleSheet.absoluteFillObject, borderRadius: 13, overflow: 'hidden' },
});
