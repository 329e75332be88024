import { useLocalSearchParams } from 'expo-router';
import { PostSheet } from '@/components/posts/PostSheet';

export default function PostRoute() {
  return <PostSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
